import { documentsApi } from '@pabal/contract/documents';
import { useState } from 'react';
import { call } from '@/src/api/client';
import { useApi } from '@/src/api/queries';
import { Card } from '@/src/components/card';
import { fieldOf } from '@/src/components/inputs/fields';
import type { InputProps } from '@/src/components/inputs/labelled';
import { TextBox } from '@/src/components/inputs/text-box';
import { FormLoader, FormScreen } from '@/src/components/screens/form-screen';
import { goBack } from '@/src/components/screens/screen-head';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useCommon } from '@/src/i18n/common';
import { useStrings } from './strings';

const tall = { minHeight: 320, lineHeight: 24 };

function LinesInput({ value, onChange, ...labels }: InputProps<string[]>) {
  const [typed, setTyped] = useState(value.join('\n'));
  function type(text: string) {
    setTyped(text);
    onChange(text.split('\n').filter((line) => line.trim()));
  }
  return <TextBox {...labels} multiline style={tall} value={typed} onChange={type} />;
}

const LinesField = fieldOf(LinesInput);

function TypesForm({ items }: { items: string[] }) {
  const t = useStrings();
  const common = useCommon();
  const form = useSchemaForm(
    documentsApi.setTypes.input,
    async (_values, _key, editsOver) =>
      call(documentsApi.setTypes, editsOver(await call(documentsApi.types, {}))),
    {
      defaultValues: { items },
      success: common('saved'),
      onDone: () => goBack('/documents'),
    },
  );
  return (
    <FormScreen title={t('types')} back="/documents" form={form}>
      <Card>
        <LinesField form={form} name="items" label={t('typesLabel')} hint={t('typesHint')} />
      </Card>
    </FormScreen>
  );
}

export function TypesScreen() {
  const t = useStrings();
  const query = useApi(documentsApi.types, {});
  return (
    <FormLoader title={t('types')} back="/documents" query={query}>
      {({ items }) => <TypesForm items={items} />}
    </FormLoader>
  );
}
