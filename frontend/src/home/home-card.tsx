import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Icon, type IconName } from '@/src/components/icon';
import { Column, Inline, layout } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { palette, space } from '@/src/theme';
import { useStrings } from './strings';

interface Line {
  href: string;
  title: string;
  second?: string;
  capsule?: ReactNode;
}

export interface HomeCardProps {
  title: string;
  icon: IconName;
  /** The full list. */
  href: string;
  empty: string;
  lines: Line[];
}

export function HomeCard({ title, icon, href, empty, lines }: HomeCardProps) {
  const t = useStrings();
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Inline>
        <Icon name={icon} size={16} tone="green" />
        <Text variant="section" role="heading" aria-level={2} style={layout.grow}>
          {title}
        </Text>
        <Button small kind="quiet" label={t('seeAll')} onPress={() => router.push(href)} />
      </Inline>
      {lines.length === 0 && (
        <Inline style={styles.line}>
          <Text variant="second">{empty}</Text>
        </Inline>
      )}
      {lines.map((line, index) => (
        <Touchable key={index} onPress={() => router.push(line.href)} style={[layout.inline, styles.line]}>
          <Column grow gap="none">
            <Text variant="rowTitle" numberOfLines={1}>
              {line.title}
            </Text>
            {line.second ? (
              <Text variant="second" numberOfLines={1}>
                {line.second}
              </Text>
            ) : null}
          </Column>
          {line.capsule}
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 340, minWidth: 0, gap: 0, paddingVertical: space.xs },
  line: { minHeight: 52, gap: space.sm, paddingVertical: 6, borderTopWidth: 1, borderTopColor: palette.rule },
});
