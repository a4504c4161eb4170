import { isKoreanBizNumber, type orgDetails } from '@pabal/contract/orgs';
import { orgKinds } from '@pabal/contract/people';
import { useState } from 'react';
import type { Path } from 'react-hook-form';
import type * as z from 'zod';
import { ChoiceField, fieldOf, TextField } from '@/src/components/inputs/fields';
import type { InputProps } from '@/src/components/inputs/labelled';
import { keypads, TextBox } from '@/src/components/inputs/text-box';
import { Banner } from '@/src/components/states';
import type { Form } from '@/src/hooks/use-form';
import { useStrings } from './strings';

type Details = z.input<typeof orgDetails>;

function BizNumberBox(box: InputProps<string>) {
  const t = useStrings();
  const [wasLeft, setWasLeft] = useState(false);
  const isFinished = wasLeft ? box.value !== '' : /(\d\D*){10}/.test(box.value);
  return (
    <>
      <TextBox {...box} {...keypads.verbatim} placeholder="000-00-00000" onBlur={() => setWasLeft(true)} />
      {isFinished && !isKoreanBizNumber(box.value) && <Banner text={t('bizNumberDoubt')} />}
    </>
  );
}

const BizNumberField = fieldOf(BizNumberBox);

export function OrgFields<Values extends Partial<Details>>({ form }: { form: Form<Values> }) {
  const t = useStrings();
  const field = (name: keyof Details) => ({ form, name: name as Path<Values>, label: t(name) });
  return (
    <>
      <TextField {...field('orgName')} autoComplete="organization" />
      <BizNumberField {...field('bizNumber')} />
      <ChoiceField {...field('kind')} options={orgKinds.map((value) => ({ value, label: t(value) }))} />
    </>
  );
}
