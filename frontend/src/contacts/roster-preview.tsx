import type { RosterOutcome, RosterReport } from '@pabal/contract/contacts';
import { SectionList } from 'react-native';
import { Button } from '@/src/components/button';
import { Capsule } from '@/src/components/capsule';
import { Section } from '@/src/components/card';
import { Inline } from '@/src/components/layout';
import { Dialog } from '@/src/components/overlays/dialog';
import { Row } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { dotted } from '@/src/i18n/format';
import { space, type Tone } from '@/src/theme';
import { contactLine } from './contact-line';
import { useStrings } from './strings';

type GoodRow = RosterReport['rows'][number];
type BadRow = RosterReport['badRows'][number];

const outcomeTones: Record<RosterOutcome, Tone> = {
  new: 'green',
  changed: 'blue',
  known: 'grey',
  repeated: 'grey',
};

function GoodLine({ row }: { row: GoodRow }) {
  const t = useStrings();
  return (
    <Row
      title={row.company || row.person}
      second={dotted(contactLine(row), row.orgCode)}
      after={<Capsule tone={outcomeTones[row.outcome]} label={t(row.outcome)} />}
    />
  );
}

function BadLine({ row: { line, name, faults, isSkipped } }: { row: BadRow }) {
  const t = useStrings();
  const tone = isSkipped ? 'red' : 'amber';
  return (
    <Row icon="alert" tone={tone} title={dotted(t('line', { line }), name)}>
      {faults.map(({ column, value, message }, index) => (
        <Text key={index} variant="second" tone={tone} numberOfLines={4}>
          {value ? `${t(column)} “${value}”: ${message}` : message}
        </Text>
      ))}
    </Row>
  );
}

interface Props {
  report: RosterReport;
  busy: boolean;
  onImport: () => void;
  onClose: () => void;
}

export function RosterPreview({ report: { rows, badRows, unreadColumns }, busy, onImport, onClose }: Props) {
  const t = useStrings();
  const countOf = (outcome: RosterOutcome) => rows.filter((row) => row.outcome === outcome).length;
  const count = rows.length - countOf('repeated');
  const skipped = badRows.filter((row) => row.isSkipped);
  const partial = badRows.filter((row) => !row.isSkipped);
  const sections = [
    { title: t('badRowsTitle'), data: skipped },
    { title: t('partialRowsTitle'), data: partial },
    { title: t('goodRowsTitle'), data: rows },
  ];

  return (
    <Dialog
      scrolls={false}
      title={t('preview')}
      onClose={onClose}
      footer={
        <Button label={t('importCount', { count })} disabled={count === 0} busy={busy} onPress={onImport} />
      }
    >
      <Inline wrap gap="xs">
        {(Object.keys(outcomeTones) as RosterOutcome[]).filter(countOf).map((outcome) => (
          <Capsule key={outcome} tone={outcomeTones[outcome]} label={`${t(outcome)} ${countOf(outcome)}`} />
        ))}
        {partial.length > 0 && <Capsule tone="amber" label={`${t('partialRows')} ${partial.length}`} />}
        {skipped.length > 0 && <Capsule tone="red" label={`${t('badRows')} ${skipped.length}`} />}
      </Inline>
      {unreadColumns.length > 0 && (
        <Text variant="second" numberOfLines={3}>
          {t('unreadColumns', { names: unreadColumns.join(', ') })}
        </Text>
      )}
      <SectionList<GoodRow | BadRow, { title: string }>
        tabIndex={0}
        sections={sections.filter(({ data }) => data.length > 0)}
        keyExtractor={(row) => String(row.line)}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ gap: space.sm }}
        renderSectionHeader={({ section }) => <Section title={section.title} count={section.data.length} />}
        renderItem={({ item }) => ('faults' in item ? <BadLine row={item} /> : <GoodLine row={item} />)}
      />
    </Dialog>
  );
}
