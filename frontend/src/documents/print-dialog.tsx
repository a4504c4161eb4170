import { documentsApi } from '@pabal/contract/documents';
import { exportName, type DocumentDetail } from '@pabal/contract/documents/records';
import { previewsApi } from '@pabal/contract/previews';
import { useState } from 'react';
import { useApi } from '@/src/api/queries';
import { Button } from '@/src/components/button';
import { Toggle } from '@/src/components/inputs/toggle';
import { Inline } from '@/src/components/layout';
import { Dialog } from '@/src/components/overlays/dialog';
import { Banner } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { printPdf } from '@/src/files/print';
import { saveDownload } from '@/src/files/save';
import { useLanguage } from '@/src/i18n';
import { dotted } from '@/src/i18n/format';
import { useStrings } from './strings';

export function PrintDialog({ document, onClose }: { document: DocumentDetail; onClose: () => void }) {
  const t = useStrings();
  const { id, version, file, isVoid, isSuperseded } = document;
  const [recordSheet, setRecordSheet] = useState(false);
  const [busyWith, setBusyWith] = useState<'savePdf' | 'print'>();
  const previewKind = useApi(previewsApi.details, { id: file.id }).data?.preview.kind;
  const input = { id, version, recordSheet, language: useLanguage() };

  const buttonFor = (name: 'savePdf' | 'print', deliver: typeof saveDownload) => ({
    label: t(name),
    busy: busyWith === name,
    async onPress() {
      setBusyWith(name);
      await deliver(documentsApi.exportPdf, input, exportName(document));
      onClose();
    },
  });

  return (
    <Dialog
      title={t('printOrExport')}
      onClose={onClose}
      footer={
        <Inline>
          <Button grow kind="outline" icon="download-outline" {...buttonFor('savePdf', saveDownload)} />
          <Button grow icon="print-outline" {...buttonFor('print', printPdf)} />
        </Inline>
      }
    >
      <Text variant="second">{dotted(file.name, t('version', { version }))}</Text>
      {previewKind === 'text' && <Banner text={t('printsText')} />}
      {previewKind === 'none' || isVoid || isSuperseded ? (
        <Banner text={t(previewKind === 'none' ? 'printsSheet' : 'printsWarning')} />
      ) : (
        <Toggle
          label={t('recordSheet')}
          hint={t('recordSheetHint')}
          value={recordSheet}
          onChange={setRecordSheet}
        />
      )}
    </Dialog>
  );
}
