import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '@/src/theme';
import { Card } from './card';
import { Inline, layout } from './layout';
import { Text } from './text';

/** Label on the left, value on the right. A fact without a value is left out. */
export function Facts({ facts }: { facts: [label: string, value: ReactNode][] }) {
  return (
    <Card style={styles.card}>
      {facts
        .filter(([, value]) => Boolean(value) || value === 0)
        .map(([label, value], index) => (
          <Inline key={label} gap="lg" style={[styles.fact, index > 0 && styles.ruled]}>
            <Text variant="second" style={styles.label}>
              {label}
            </Text>
            <View style={[layout.grow, styles.side]}>
              {typeof value === 'object' ? (
                value
              ) : (
                <Text selectable style={styles.value}>
                  {value}
                </Text>
              )}
            </View>
          </Inline>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  fact: { minHeight: 40, paddingVertical: 6 },
  ruled: { borderTopWidth: 1, borderTopColor: palette.rule },
  label: { maxWidth: '45%' },
  side: { alignItems: 'flex-end' },
  value: { maxWidth: '100%', textAlign: 'right', fontWeight: '600' },
});
