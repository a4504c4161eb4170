import { documentsApi } from '@pabal/contract/documents';
import type { DocumentDetail } from '@pabal/contract/documents/records';
import { call } from '@/src/api/client';
import { Dialog } from '@/src/components/overlays/dialog';
import { FormButtons } from '@/src/components/screens/form-screen';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useCommon } from '@/src/i18n/common';
import { ReadersField } from './readers-field';
import { useStrings } from './strings';

const valuesOf = ({ id, readers: { company, departments, members } }: DocumentDetail) => ({
  id,
  readers: {
    company,
    departmentIds: departments.map(({ id }) => id),
    memberIds: members.map(({ id }) => id),
  },
});

export function ReadersDialog({ document, onClose }: { document: DocumentDetail; onClose: () => void }) {
  const t = useStrings();
  const common = useCommon();
  const form = useSchemaForm(
    documentsApi.setReaders.input,
    async ({ id, readers: { company } }, _key, editsOver) => {
      const { readers } = editsOver(valuesOf(await call(documentsApi.read, { id })));
      // A dialog that shows chosen people never saves the whole company.
      return call(documentsApi.setReaders, {
        id,
        readers: { ...readers, company: company && readers.company },
      });
    },
    {
      defaultValues: valuesOf(document),
      asksBeforeLeaving: false,
      success: common('saved'),
      onDone: onClose,
    },
  );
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
