import { documentsApi } from '@pabal/contract/documents';
import type { DocumentDetail } from '@pabal/contract/documents/records';
import { Dialog } from '@/src/components/overlays/dialog';
import { FormButtons } from '@/src/components/screens/form-screen';
import { useApiForm } from '@/src/hooks/use-form';
import { useCommon } from '@/src/i18n/common';
import { ReadersField } from './readers-field';
import { useStrings } from './strings';

export function ReadersDialog({ document, onClose }: { document: DocumentDetail; onClose: () => void }) {
  const t = useStrings();
  const common = useCommon();
  const { company, departments, members } = document.readers;
  const form = useApiForm(documentsApi.setReaders, {
    defaultValues: {
      id: document.id,
      readers: {
        company,
        departmentIds: departments.map(({ id }) => id),
        memberIds: members.map(({ id }) => id),
      },
    },
    asksBeforeLeaving: false,
    success: common('saved'),
    onDone: onClose,
  });
  return (
    <Dialog
      title={t('changeReaders')}
      onClose={onClose}
      footer={<FormButtons form={form} onCancel={onClose} />}
    >
      <ReadersField
        hideLabel
        form={form}
        name="readers"
        label={t('readers')}
        isReceived={Boolean(document.received)}
      />
    </Dialog>
  );
}
