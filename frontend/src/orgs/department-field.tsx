import { orgsApi } from '@pabal/contract/orgs';
import { useApi } from '@/src/api/queries';
import { fieldOf } from '@/src/components/inputs/fields';
import type { InputProps } from '@/src/components/inputs/labelled';
import { Select } from '@/src/components/inputs/select';

interface Props extends InputProps<string | null> {
  /** The label of the line that chooses null. */
  none: string;
  /** Leaves out this department and those under it. */
  outside?: string;
}

function DepartmentSelect({ value, onChange, outside = '', ...labels }: Props) {
  const tree = useApi(orgsApi.listDepartments, {}).data?.items ?? [];
  const names = new Map(tree.map(({ id, name }) => [id, name]));
  const options = tree
    .filter(({ lineage }) => !lineage.includes(outside))
    .map(({ id, lineage }) => ({ value: id, label: lineage.map((step) => names.get(step)).join(' › ') }));
  return (
    <Select
      {...labels}
      options={options}
      value={value ?? undefined}
      onChange={(id) => onChange(id ?? null)}
    />
  );
}

export const DepartmentField = fieldOf(DepartmentSelect);
