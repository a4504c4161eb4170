import type { Readers } from '@pabal/contract/documents';
import { Choice } from '@/src/components/inputs/chips';
import { fieldOf } from '@/src/components/inputs/fields';
import type { InputProps } from '@/src/components/inputs/labelled';
import { MultiPicker } from '@/src/components/inputs/picker';
import { useDirectory } from '@/src/orgs/use-directory';
import { useStrings } from './strings';

export const startingReaders = ({ isPrivate = false } = {}): Readers => ({
  company: !isPrivate,
  departmentIds: [],
  memberIds: [],
});

function ReadersInput({
  value,
  onChange,
  isReceived,
  ...labels
}: InputProps<Readers> & { isReceived?: boolean }) {
  const t = useStrings();
  const { departments, members } = useDirectory();
  const who = t(isReceived ? 'handlersAndAdmins' : 'authorAndAdmins');
  return (
    <>
      <Choice
        {...labels}
        hint={value.company ? undefined : t('alwaysRead', { who })}
        options={[
          { value: 'company', label: t('company') },
          { value: 'chosen', label: t('chosenReaders') },
        ]}
        value={value.company ? 'company' : 'chosen'}
        onChange={(choice) => onChange({ ...value, company: choice === 'company' })}
      />
      {!value.company && departments.length > 0 && (
        <MultiPicker
          label={t('departments')}
          hint={t('departmentsHint')}
          options={departments}
          value={value.departmentIds}
          onChange={(departmentIds) => onChange({ ...value, departmentIds })}
        />
      )}
      {!value.company && (
        <MultiPicker
          label={t('people')}
          options={members}
          value={value.memberIds}
          onChange={(memberIds) => onChange({ ...value, memberIds })}
        />
      )}
    </>
  );
}

export const ReadersField = fieldOf(ReadersInput);
