import type { ComponentType } from 'react';
import { get, useController, useWatch, type FieldValues, type Path } from 'react-hook-form';
import type { Form } from '@/src/hooks/use-form';
import { Choice } from './chips';
import { DateInput } from './date-input';
import { MultiPicker, Picker } from './picker';
import { Select } from './select';
import { TextBox } from './text-box';
import { Toggle } from './toggle';

export interface FieldProps<Values extends FieldValues> {
  form: Form<Values>;
  name: Path<Values>;
}

// A list's error may sit on one of its items.
function firstMessage(error: unknown): string | undefined {
  if (typeof error !== 'object' || error === null) return undefined;
  return 'message' in error && typeof error.message === 'string'
    ? error.message
    : Object.values(error).map(firstMessage).find(Boolean);
}

export function useField<Values extends FieldValues>({ form, name }: FieldProps<Values>) {
  const { field, fieldState } = useController({ control: form.control, name });
  // The controller would show the default again once a value is cleared to undefined.
  const { value } = useWatch({
    control: form.control,
    compute: (values) => ({ value: get<unknown>(values, name) }),
  });

  function onChange(next: unknown) {
    field.onChange(next);
    // A rule over two fields shows its error on one of them, and the other may just have mended it.
    const ruled = (Object.keys(form.getValues()) as Path<Values>[]).filter(
      (other) => other !== name && form.getFieldState(other).error?.type === 'custom',
    );
    if (ruled.length > 0) void form.trigger(ruled);
  }

  return { value, onChange, error: firstMessage(fieldState.error) };
}

/** Turns an input into a field that takes its value and its error from a form. */
export function fieldOf<Props extends object>(Input: ComponentType<Props>) {
  return function Field<Values extends FieldValues>({
    form,
    name,
    ...rest
  }: FieldProps<Values> & Omit<Props, 'value' | 'onChange' | 'name' | 'form'>) {
    const props = { onSubmit: form.submit, ...rest, ...useField({ form, name }) };
    return <Input {...(props as unknown as Props)} />;
  };
}

export const TextField = fieldOf(TextBox);
export const SelectField = fieldOf(Select);
export const ChoiceField = fieldOf(Choice<string>);
export const ToggleField = fieldOf(Toggle);
export const DateField = fieldOf(DateInput);
export const PickerField = fieldOf(Picker);
export const MultiPickerField = fieldOf(MultiPicker);
