import { documentsApi } from '@pabal/contract/documents';
import type { TextComparison } from '@pabal/contract/documents/records';
import { useApi } from '@/src/api/queries';
import { Card } from '@/src/components/card';
import { Select } from '@/src/components/inputs/select';
import { Column, Inline, layout } from '@/src/components/layout';
import { Screen } from '@/src/components/screens/screen';
import { Banner, EmptyState, Loaded } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { useUrlState } from '@/src/hooks/use-url-state';
import { MarkedText } from './marked-text';
import { numberAndTitle } from './naming';
import { useStrings } from './strings';

const whyNoPlaces = {
  compared: 'sameText',
  pending: 'stillReading',
  noText: 'noTextToCompare',
  tooLarge: 'tooLargeToCompare',
} as const;

function ChangedPlaces({ state, places, omitted }: TextComparison) {
  const t = useStrings();
  if (places.length === 0)
    return <EmptyState icon="git-compare-outline" title={t(whyNoPlaces[state])} hint={t('compareByEye')} />;
  return (
    <>
      <Inline>
        <Text variant="rowTitle" style={layout.grow}>
          {t('placeCount', { count: places.length + omitted })}
        </Text>
        <MarkedText runs={(['removed', 'added'] as const).map((kind) => ({ kind, text: t(kind) }))} />
      </Inline>
      {omitted > 0 && <Banner text={t('placesOmitted', { count: places.length })} />}
      {places.map((runs, index) => (
        <Card key={index}>
          <MarkedText runs={runs} />
        </Card>
      ))}
    </>
  );
}

export function CompareScreen() {
  const t = useStrings();
  const [id] = useUrlState('id');
  const [from, setFrom] = useUrlState('from');
  const [to, setTo] = useUrlState('to');
  const { data: document } = useApi(documentsApi.read, { id });
  const comparison = useApi(documentsApi.compare, { id, from: Number(from), to: Number(to) });
  const versions = Array.from({ length: document?.latestVersion ?? 0 }, (_, index) => ({
    value: String(index + 1),
    label: t('version', { version: index + 1 }),
  }));

  return (
    <Screen title={t('compare')} second={document && numberAndTitle(document)} back={`/documents/${id}`}>
      <Inline>
        <Column grow>
          <Select label={t('before')} options={versions} value={from} onChange={setFrom} />
        </Column>
        <Column grow>
          <Select label={t('after')} options={versions} value={to} onChange={setTo} />
        </Column>
      </Inline>
      <Loaded query={comparison}>{(compared) => <ChangedPlaces {...compared} />}</Loaded>
    </Screen>
  );
}
