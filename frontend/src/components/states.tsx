import { errors } from '@pabal/contract/core/errors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasCode, isTransient, messageOf } from '@/src/api/api-error';
import { useIsOnline } from '@/src/api/connection';
import { useLanguage } from '@/src/i18n';
import { useCommon } from '@/src/i18n/common';
import { corner, palette, space, tones, type Tone } from '@/src/theme';
import { Button, type Action } from './button';
import { Icon, type IconName } from './icon';
import { Column, Inline, layout } from './layout';
import { Text } from './text';

export interface EmptyProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  /** What would fill it. */
  action?: Action | false;
}

export function EmptyState({ icon, title, hint, tone, action }: EmptyProps) {
  return (
    <Column gap="sm" style={[layout.centered, styles.empty]}>
      <Icon name={icon} size={32} tone={tone} />
      <Text variant="rowTitle" centered>
        {title}
      </Text>
      {hint ? (
        <Text variant="second" centered style={styles.hint}>
          {hint}
        </Text>
      ) : null}
      {action && <Button small kind="outline" {...action} />}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const t = useCommon();
  const language = useLanguage();
  const retry = isTransient(error) && { label: t('retry'), onPress: onRetry };
  // A link that was cut short has a malformed id, which nobody typed.
  const isBadLink = hasCode(error, errors.invalid) && 'id' in error.fields;
  const title = isBadLink ? errors.notFound[language] : messageOf(error);
  return <EmptyState icon="alert-circle-outline" tone="red" title={title} action={retry} />;
}

export function Skeleton({ rows = 5 }: { rows?: number }) {
  const t = useCommon();
  return (
    <Column gap="sm" role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rows }, (_, index) => (
        <Inline key={index} gap="md" style={styles.skeleton}>
          <View style={[styles.bone, styles.circle]} />
          <Column grow gap="sm">
            <View style={[styles.bone, { width: '70%' }]} />
            <View style={[styles.bone, { width: '40%' }]} />
          </Column>
        </Inline>
      ))}
    </Column>
  );
}

interface BannerProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action | false;
}

/** A strip that explains a state, in the flow of the page. */
export function Banner({ text, tone = 'amber', icon = 'information-circle-outline', action }: BannerProps) {
  return (
    <Inline
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.banner, { borderColor: tones[tone].edge, backgroundColor: tones[tone].wash }]}
    >
      <Icon name={icon} tone={tone} />
      <Text style={[layout.grow, styles.bannerText]}>{text}</Text>
      {action && <Button small kind="outline" tone={tone} {...action} />}
    </Inline>
  );
}

/** Says that rows on screen could not be refreshed. Offline, the shell's banner already says so. */
export function StaleBanner({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const t = useCommon();
  if (!useIsOnline() || !error) return null;
  return (
    <Banner
      tone="red"
      icon="alert-circle-outline"
      text={messageOf(error)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Shows a skeleton, an error or, once it is there, the data. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}) {
  const { data, error, refetch } = query;
  if (data === undefined)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rows={3} />;
  return (
    <>
      <StaleBanner error={error} onRetry={refetch} />
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: space.xl, paddingVertical: space.xxl },
  hint: { maxWidth: 300 },
  skeleton: {
    height: 80,
    padding: space.md,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.rule,
  },
  bone: { height: 12, borderRadius: corner.full, backgroundColor: palette.rule },
  circle: { width: 32, height: 32 },
  banner: { paddingHorizontal: space.md, borderRadius: corner.md, borderWidth: 1 },
  bannerText: { paddingVertical: 10, fontSize: 13 },
});
