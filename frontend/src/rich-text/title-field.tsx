import { TextField, type FieldProps } from '@/src/components/inputs/fields';

/** The line above a body. Enter submits only once there is a body, since what is sent cannot be taken back. */
export function TitleField<Values extends { body?: string }>(props: FieldProps<Values> & { label: string }) {
  const { getValues, submit } = props.form;
  return <TextField {...props} onSubmit={() => getValues().body && submit()} />;
}
