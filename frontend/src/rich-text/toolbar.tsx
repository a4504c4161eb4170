import { StyleSheet } from 'react-native';
import type { OnChangeStateEvent } from 'react-native-enriched-html';
import { Inline, layout } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { corner, palette, tones, TOUCH_SIZE } from '@/src/theme';
import { useStrings } from './strings';

const formats = [
  { name: 'bold', command: 'toggleBold', sign: 'B', face: { fontWeight: '900' } },
  { name: 'italic', command: 'toggleItalic', sign: 'I', face: { fontStyle: 'italic' } },
  { name: 'underline', command: 'toggleUnderline', sign: 'U', face: { textDecorationLine: 'underline' } },
  { name: 'h3', command: 'toggleH3', sign: 'H', face: {} },
  { name: 'unorderedList', command: 'toggleUnorderedList', sign: '• –', face: {} },
  { name: 'orderedList', command: 'toggleOrderedList', sign: '1. –', face: {} },
] as const;

interface Props {
  /** The formats at the cursor. */
  state?: OnChangeStateEvent;
  onCommand: (command: (typeof formats)[number]['command']) => void;
}

export function Toolbar({ state, onCommand }: Props) {
  const t = useStrings();
  return (
    <Inline wrap gap="none" style={styles.bar}>
      {formats.map(({ name, command, sign, face }) => {
        const isActive = state?.[name].isActive ?? false;
        return (
          <Touchable
            key={name}
            role="switch"
            aria-label={t(name)}
            aria-checked={isActive}
            onPress={() => onCommand(command)}
            style={[layout.centered, styles.tool, isActive && styles.active]}
          >
            <Text variant="rowTitle" tone={isActive ? 'green' : 'grey'} allowFontScaling={false} style={face}>
              {sign}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: palette.edge },
  tool: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: corner.md },
  active: { backgroundColor: tones.green.wash },
});
