import type { TextRun } from '@pabal/contract/documents/records';
import { StyleSheet } from 'react-native';
import { Text } from '@/src/components/text';
import { tones } from '@/src/theme';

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

const styles = StyleSheet.create({
  removed: { color: tones.red.ink, backgroundColor: tones.red.wash, textDecorationLine: 'line-through' },
  added: { color: tones.green.ink, backgroundColor: tones.green.wash, textDecorationLine: 'underline' },
});
