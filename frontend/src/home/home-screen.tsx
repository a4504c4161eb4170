import { homeApi, outsiderAreas, type Home } from '@pabal/contract/home';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '@/src/api/connection';
import { useApi } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';
import { Brand } from '@/src/components/brand';
import { Button } from '@/src/components/button';
import { Capsule } from '@/src/components/capsule';
import { Column, Inline, layout } from '@/src/components/layout';
import { Screen } from '@/src/components/screens/screen';
import { Banner, EmptyState, Loaded } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { Tiles } from '@/src/components/tiles';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useToday } from '@/src/hooks/use-today';
import { dotted, useFormat } from '@/src/i18n/format';
import { Bell } from '@/src/notifications/bell';
import { useDirectory } from '@/src/orgs/use-directory';
import { HomeCard } from './home-card';
import { useStrings } from './strings';
import { useHomeCards } from './use-home-cards';

const tiles = [
  { area: 'messages', href: '/messages', label: 'unreadMessages', icon: 'mail-outline', tone: 'blue' },
  { area: 'notices', href: '/notices', label: 'unreadNotices', icon: 'megaphone-outline', tone: 'blue' },
  {
    area: 'approvals',
    href: '/approvals',
    label: 'toApprove',
    icon: 'checkmark-done-outline',
    tone: 'amber',
  },
  {
    area: 'tasks',
    href: '/tasks?box=assigned',
    label: 'openTasks',
    icon: 'clipboard-outline',
    tone: 'amber',
  },
  {
    area: 'transfers',
    href: '/transfers?box=inbox',
    label: 'toOpen',
    icon: 'document-text-outline',
    tone: 'green',
  },
  { area: 'drive', href: '/drive', label: 'driveNews', icon: 'cloud-outline', tone: 'green' },
] as const;

// The server stops counting at a thousand.
const capped = (count: number) => (count > 999 ? '999+' : count);

function NothingShared({ email }: { email: string }) {
  const t = useStrings();
  return (
    <Column gap="none" style={layout.centered}>
      <EmptyState
        icon="file-tray-outline"
        title={t('nothingShared')}
        hint={t('nothingSharedHint', { email })}
      />
      <Inline wrap style={layout.centered}>
        <Button small kind="outline" label={t('haveInvite')} onPress={() => router.push('/invite')} />
        <Button small kind="outline" label={t('createOrg')} onPress={() => router.push('/sign-up')} />
      </Inline>
    </Column>
  );
}

function Overview({ home }: { home: Home }) {
  const t = useStrings();
  const { member, org } = useIdentity();
  const held = outsiderAreas.filter((area) => !home.emptyAreas.includes(area));
  const isShown = ({ href }: { href: string }) =>
    org !== null || held.some((area) => href.startsWith(`/${area}`));
  const cards = useHomeCards(home).filter(isShown);

  if (held.length === 0) return <NothingShared email={member.email} />;
  return (
    <>
      <Tiles
        tiles={tiles.filter(isShown).map((tile) => ({
          ...tile,
          label: t(tile.label),
          figure: capped(home.counts[tile.area]),
          onPress: () => router.push(tile.href),
        }))}
      />
      <Inline wrap gap="md" style={styles.cards}>
        {cards.map((card) => (
          <HomeCard key={card.href} {...card} />
        ))}
      </Inline>
    </>
  );
}

function InviteNudge() {
  const t = useStrings();
  if (useDirectory().members.length !== 1) return null;
  return (
    <Banner
      tone="green"
      icon="people-outline"
      text={t('alone')}
      action={{ label: t('invite'), onPress: () => router.push('/members/new') }}
    />
  );
}

export function HomeScreen() {
  const t = useStrings();
  const { member, org } = useIdentity();
  const isWide = useIsWide();
  const today = useFormat().weekday(useToday());
  const home = useApi(homeApi.read, {});
  const isConnected = useIsOnline() && !home.error;

  const tools = (
    <>
      {!home.isPending && (
        <Capsule
          tone={isConnected ? 'green' : 'red'}
          icon="ellipse"
          label={t(isConnected ? 'connected' : 'disconnected')}
        />
      )}
      {!isWide && <Bell onPress={() => router.push('/notifications')} />}
    </>
  );

  return (
    <Screen title={t('home')} titleView={!isWide && <Brand />} tools={tools} maxWidth={1040}>
      <Column gap="xs">
        <Text variant="headline">{t('greeting', { name: member.name })}</Text>
        <Text variant="second">{dotted(org?.name, today)}</Text>
      </Column>
      <InviteNudge />
      <Loaded query={home}>{(data) => <Overview home={data} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { alignItems: 'stretch' } });
