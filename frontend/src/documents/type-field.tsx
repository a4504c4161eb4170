import { fieldOf } from '@/src/components/inputs/fields';
import type { InputProps } from '@/src/components/inputs/labelled';
import { Select } from '@/src/components/inputs/select';
import { useTypeOptions } from './use-type-options';

function TypeInput(props: InputProps<string | undefined>) {
  return <Select {...props} options={useTypeOptions(props.value)} />;
}

export const TypeField = fieldOf(TypeInput);
