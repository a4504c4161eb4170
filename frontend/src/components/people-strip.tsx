import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { corner, palette, space, tones, type Tone } from '@/src/theme';
import type { Action } from './button';
import { Icon, tintedCircle, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const CIRCLE = 68;

export interface StripPerson {
  id: string;
  name: string;
  caption: string;
  tone: Tone;
  badge: IconName;
  onPress: () => void;
}

function initialsOf(name: string) {
  const [first = '', second = ''] = name
    .replace(/\(.*?\)|㈜|(주식|유한)회사|(사단|재단)법인/g, '')
    .trim()
    .split(/\s+/);
  return /^[a-z]/i.test(first)
    ? `${first.charAt(0)}${second.charAt(0)}`.toUpperCase()
    : [...first].slice(0, 2).join('');
}

export function Avatar({
  name,
  size = CIRCLE,
  tone = 'green',
  children,
}: {
  name: string;
  size?: number;
  tone?: Tone;
  children?: ReactNode;
}) {
  return (
    <View aria-hidden style={[layout.centered, tintedCircle(size, tone)]}>
      <Text variant={size > 48 ? 'dialogTitle' : 'capsule'} tone={tone} allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
      {children}
    </View>
  );
}

export function PeopleStrip({ people, invite }: { people: StripPerson[]; invite?: Action | false }) {
  return (
    <ScrollView horizontal contentContainerStyle={styles.strip}>
      {people.map(({ id, name, caption, tone, badge, onPress }) => (
        <Touchable key={id} onPress={onPress} style={styles.cell}>
          <Avatar name={name} tone={tone}>
            <View style={[layout.centered, styles.badge, { backgroundColor: tones[tone].ink }]}>
              <Icon name={badge} size={12} color={palette.page} />
            </View>
          </Avatar>
          <Text variant="capsule" numberOfLines={1} style={styles.line}>
            {name}
          </Text>
          <Text variant="meta" tone={tone} numberOfLines={1} style={styles.line}>
            {caption}
          </Text>
        </Touchable>
      ))}
      {invite && (
        <Touchable onPress={invite.onPress} style={styles.cell}>
          <View style={[layout.centered, tintedCircle(CIRCLE, 'green'), styles.dashed]}>
            <Icon name="add" size={26} tone="green" />
          </View>
          <Text variant="capsule" tone="green" centered>
            {invite.label}
          </Text>
        </Touchable>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.xs, paddingBottom: space.xs },
  cell: { width: 88, alignItems: 'center', gap: 2, borderRadius: corner.md },
  line: { maxWidth: '100%' },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: palette.page,
  },
  dashed: { borderStyle: 'dashed', backgroundColor: 'transparent' },
});
