import { driveApi } from '@pabal/contract/drive';
import type { Folder } from '@pabal/contract/drive/folders';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { call } from '@/src/api/client';
import { useApi } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';
import { Card, Section } from '@/src/components/card';
import { Choice } from '@/src/components/inputs/chips';
import { MultiPickerField, TextField, ToggleField } from '@/src/components/inputs/fields';
import { FormLoader, FormScreen } from '@/src/components/screens/form-screen';
import { goBack } from '@/src/components/screens/screen-head';
import { Text } from '@/src/components/text';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useUrlState } from '@/src/hooks/use-url-state';
import { useDirectory } from '@/src/orgs/use-directory';
import { areaPaths, folderPath } from '../places';
import { useStrings } from './strings';

const modes = ['apart', 'together'] as const;

function valuesOf(folder?: Folder) {
  const { companyWide = false, memberIds = [], departmentIds = [] } = folder?.host ?? {};
  const { name = '', partnersSeeAll = false } = folder ?? {};
  return { name, partnersSeeAll, companyWide, memberIds, departmentIds };
}

function FolderForm({ folder }: { folder?: Folder }) {
  const t = useStrings();
  const { member } = useIdentity();
  const { members, departments } = useDirectory();
  const owner = folder?.owner ?? member;
  const back = folder ? folderPath(folder) : areaPaths.webdrive;
  const defaultValues = valuesOf(folder);

  const form = useSchemaForm(
    driveApi.createFolder.input,
    async (values, idempotencyKey, editsOver) => {
      if (!folder) return call(driveApi.createFolder, values, { idempotencyKey });
      const { id } = folder;
      return call(driveApi.changeFolder, { ...editsOver(valuesOf(await call(driveApi.folder, { id }))), id });
    },
    {
      defaultValues,
      onDone: (saved) => (folder ? goBack(back) : router.replace(folderPath(saved))),
    },
  );
  const chosen = useWatch({ control: form.control });
  const mode = chosen.partnersSeeAll ? 'together' : 'apart';

  return (
    <FormScreen
      title={t(folder ? 'settings' : 'newFolder')}
      back={back}
      form={form}
      submitLabel={folder ? undefined : t('create')}
    >
      <Card>
        <TextField form={form} name="name" label={t('name')} autoFocus={!folder} />
      </Card>
      <Section title={t('inCompany')}>
        <Card>
          <ToggleField
            form={form}
            name="companyWide"
            label={t('companyWide')}
            hint={t('alwaysOpen', { name: owner.name })}
          />
          {!chosen.companyWide && (
            <>
              <MultiPickerField
                form={form}
                name="memberIds"
                label={t('colleagues')}
                options={members.filter(
                  (option) => option.value !== owner.id || defaultValues.memberIds.includes(owner.id),
                )}
              />
              <MultiPickerField
                form={form}
                name="departmentIds"
                label={t('departments')}
                options={departments}
              />
            </>
          )}
        </Card>
      </Section>
      <Section title={t('amongPartners')}>
        <Card>
          {!folder && (
            <Choice
              hideLabel
              label={t('amongPartners')}
              options={modes.map((value) => ({ value, label: t(value) }))}
              value={mode}
              onChange={(next) => form.setValue('partnersSeeAll', next === 'together', { shouldDirty: true })}
            />
          )}
          <Text variant="second">{`${t(`${mode}Hint`)} ${t('fixedLater')}`}</Text>
        </Card>
      </Section>
    </FormScreen>
  );
}

export const NewFolderScreen = () => <FolderForm />;

export function FolderSettingsScreen() {
  const t = useStrings();
  const [id] = useUrlState('id');
  return (
    <FormLoader title={t('settings')} back={areaPaths.webdrive} query={useApi(driveApi.folder, { id })}>
      {(folder) => <FolderForm folder={folder} />}
    </FormLoader>
  );
}
