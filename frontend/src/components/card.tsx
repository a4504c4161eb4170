import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePageTitle } from '@/src/hooks/use-page-title';
import { corner, halo, palette, space, tones } from '@/src/theme';
import { Button, type Action } from './button';
import { Column, Inline, layout } from './layout';
import { Text } from './text';

export function Card({ featured, style, ...rest }: ViewProps & { featured?: boolean }) {
  return <View style={[styles.card, featured && styles.featured, style]} {...rest} />;
}

interface FeaturedProps {
  headline: string;
  capsules?: ReactNode;
  date?: string;
  deadline?: string | false | null;
  namesTab?: boolean;
  children?: ReactNode;
}

/** The card that opens a detail. Its headline names the browser's tab. */
export function FeaturedCard({
  headline,
  capsules,
  date,
  deadline,
  namesTab = true,
  children,
}: FeaturedProps) {
  usePageTitle(namesTab && headline);
  return (
    <Card featured>
      {Boolean(capsules || date) && (
        <Inline>
          <Inline grow wrap gap="xs">
            {capsules}
          </Inline>
          <Text variant="meta">{date}</Text>
        </Inline>
      )}
      <Text variant="headline" role="heading" aria-level={2} selectable>
        {headline}
      </Text>
      {deadline ? (
        <Text variant="second" tone="amber">
          {deadline}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

interface SectionProps {
  title: string;
  /** Shows the title as written, and not in capitals. */
  keepsCase?: boolean;
  count?: number;
  action?: Action | false;
  children?: ReactNode;
}

export function Section({ title, keepsCase, count, action, children }: SectionProps) {
  return (
    <Column gap="sm" role="group" aria-label={title}>
      <Inline style={styles.sectionHead}>
        <Text variant={keepsCase ? 'button' : 'section'} role="heading" aria-level={2} style={layout.shrink}>
          {title}
        </Text>
        <Text variant="second" style={layout.grow}>
          {count}
        </Text>
        {action && <Button small kind="outline" {...action} />}
      </Inline>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.panel,
  },
  featured: { ...halo, gap: space.sm, padding: space.lg, borderColor: tones.green.edge },
  sectionHead: { minHeight: 28 },
});
