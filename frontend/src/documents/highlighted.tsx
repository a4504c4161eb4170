import { markMatches } from '@pabal/contract/documents/matching';
import { StyleSheet, Text } from 'react-native';
import { tones } from '@/src/theme';

interface Props {
  text: string;
  words: string[];
  byInitials?: boolean;
}

/** Goes inside a `Text`, whose size it takes. */
export function Highlighted({ text, words, byInitials }: Props) {
  return markMatches(text, words, { byInitials }).map((run, index) =>
    run.isMatch ? (
      <Text key={index} testID="match" style={styles.match}>
        {run.text}
      </Text>
    ) : (
      run.text
    ),
  );
}

const styles = StyleSheet.create({
  match: { color: tones.green.ink, backgroundColor: tones.green.wash, fontWeight: '700' },
});
