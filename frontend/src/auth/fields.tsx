import { MIN_PASSWORD_LENGTH } from '@pabal/contract/auth';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type FieldProps } from '@/src/components/inputs/fields';
import { keypads } from '@/src/components/inputs/text-box';
import { useStrings } from './strings';

export function EmailField<Values extends FieldValues>(field: FieldProps<Values>) {
  const t = useStrings();
  return <TextField {...field} {...keypads.email} label={t('email')} autoComplete="email" />;
}

export function PasswordField<Values extends FieldValues>({
  label,
  isNew,
  ...field
}: FieldProps<Values> & { label?: string; isNew?: boolean }) {
  const t = useStrings();
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      {...field}
      {...keypads.verbatim}
      label={label ?? t(isNew ? 'newPassword' : 'password')}
      hint={isNew ? t('passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isShown}
      button={{
        icon: isShown ? 'eye-off-outline' : 'eye-outline',
        label: t(isShown ? 'hidePassword' : 'showPassword'),
        onPress: () => setIsShown(!isShown),
      }}
    />
  );
}
