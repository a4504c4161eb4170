import type { FieldChange, TextRun } from '@pabal/contract/documents/records';
import { StyleSheet } from 'react-native';
import { Column } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/format';
import { tones } from '@/src/theme';
import { useStrings } from './strings';

/** Removed text is struck through and added text underlined, so colour is not the only sign. */
export function MarkedText({ runs }: { runs: TextRun[] }) {
  return (
    <Text selectable>
      {runs.flatMap(({ kind, text }, index) => [
        <Text key={index} testID={kind} style={kind !== 'same' && styles[kind]}>
          {text.trimEnd()}
        </Text>,
        // What replaces a line's last word belongs on the same line.
        kind === 'removed' && runs[index + 1]?.kind === 'added' ? ' ' : text.slice(text.trimEnd().length),
      ])}
    </Text>
  );
}

export function FieldChanges({ changes }: { changes: FieldChange[] }) {
  const t = useStrings();
  const format = useFormat();
  return changes.map((change) => (
    <Column key={change.field} gap="none">
      <Text variant="label">{t(change.field)}</Text>
      <MarkedText
        runs={(['removed', 'added'] as const).flatMap((kind) =>
          change[kind].map((value) => ({
            kind,
            text: `${change.field === 'date' ? format.date(value) : value} `,
          })),
        )}
      />
    </Column>
  ));
}

const styles = StyleSheet.create({
  removed: { color: tones.red.ink, backgroundColor: tones.red.wash, textDecorationLine: 'line-through' },
  added: { color: tones.green.ink, backgroundColor: tones.green.wash, textDecorationLine: 'underline' },
});
