import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space, type Tone } from '@/src/theme';
import { IconCircle, type IconName } from './icon';
import { Column, Inline, layout } from './layout';
import { Text } from './text';

interface Props {
  icon: IconName;
  /** Done is green, next is amber, later is grey. */
  tone?: Tone;
  title: string;
  capsules?: ReactNode;
  second?: string | null;
  date?: string | null;
  isLast?: boolean;
  children?: ReactNode;
}

/** One step of an activity log, a version history or an approval line. Steps stack with no gap. */
export function TimelineStep({ icon, tone, title, capsules, second, date, isLast, children }: Props) {
  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <IconCircle name={icon} tone={tone} size={28} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Column grow gap="xs" style={[styles.body, !isLast && styles.spaced]}>
        <Inline wrap>
          <Text variant="rowTitle" style={layout.shrink}>
            {title}
          </Text>
          {capsules}
        </Inline>
        {second ? <Text variant="second">{second}</Text> : null}
        {date ? <Text variant="meta">{date}</Text> : null}
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: palette.edge },
  body: { paddingTop: 3 },
  spaced: { paddingBottom: space.lg },
});
