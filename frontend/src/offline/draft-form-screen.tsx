import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormScreen } from '@/src/components/screens/form-screen';
import type { DraftSlot } from './draft';
import { DraftBanner } from './draft-banner';
import { useStrings } from './strings';

type Props<Values extends FieldValues> = ComponentProps<typeof FormScreen<Values>> & { slot: DraftSlot };

export function DraftFormScreen<Values extends FieldValues>({ slot, children, ...screen }: Props<Values>) {
  const t = useStrings();
  return (
    <FormScreen second={t('savedHint')} {...screen}>
      <DraftBanner form={screen.form} slot={slot} />
      {children}
    </FormScreen>
  );
}
