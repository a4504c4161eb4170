import { contactsApi, type RosterReport } from '@pabal/contract/contacts';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/src/components/card';
import { TextField } from '@/src/components/inputs/fields';
import { keypads } from '@/src/components/inputs/text-box';
import { FormScreen } from '@/src/components/screens/form-screen';
import { goBack } from '@/src/components/screens/screen-head';
import { Banner } from '@/src/components/states';
import { FilesField } from '@/src/files/files-field';
import { useAction } from '@/src/hooks/use-action';
import { useApiForm } from '@/src/hooks/use-form';
import { useLeaveGuard } from '@/src/hooks/use-leave-guard';
import { RosterPreview } from './roster-preview';
import { useStrings } from './strings';

export function ImportScreen() {
  const t = useStrings();
  const [report, setReport] = useState<RosterReport>();
  // Submitting only previews, so the roster counts as unsaved until it is imported.
  const form = useApiForm(contactsApi.previewRoster, {
    defaultValues: { text: '', groupName: '' },
    asksBeforeLeaving: false,
    onDone: setReport,
  });
  const { fileId, text } = useWatch({ control: form.control });
  const { letGo } = useLeaveGuard(Boolean(fileId || text));
  const save = useAction(contactsApi.importRoster, {
    success: t('imported'),
    onDone() {
      setReport(undefined);
      letGo();
      goBack('/contacts');
    },
  });

  return (
    <FormScreen title={t('importRoster')} back="/contacts" form={form} submitLabel={t('preview')}>
      <Banner tone="blue" text={t('rosterHint')} />
      <Card>
        <FilesField single form={form} name="fileId" label={t('rosterFile')} />
        {!fileId && (
          <TextField
            multiline
            form={form}
            name="text"
            label={t('pastedRows')}
            placeholder={t('pasteExample')}
            {...keypads.verbatim}
          />
        )}
        <TextField form={form} name="groupName" label={t('importGroup')} hint={t('importGroupHint')} />
      </Card>
      {report && (
        <RosterPreview
          report={report}
          busy={save.isPending}
          onImport={() => save.run(form.getValues())}
          onClose={() => setReport(undefined)}
        />
      )}
    </FormScreen>
  );
}
