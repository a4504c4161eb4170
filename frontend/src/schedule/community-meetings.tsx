import { scheduleApi } from '@pabal/contract/schedule';
import { router } from 'expo-router';
import { useApi } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';
import { Section } from '@/src/components/card';
import { Banner, Loaded } from '@/src/components/states';
import { keyOf } from './calendar';
import { EventRow } from './event-row';
import { useStrings } from './strings';
import { useWhen } from './use-when';

/** A community's next meetings. */
export function CommunityMeetings({ communityId }: { communityId: string }) {
  const t = useStrings();
  const when = useWhen();
  const query = useApi(scheduleApi.list, { communityId, limit: 2 });
  const add = useIdentity().org !== null && {
    label: t('addEvent'),
    onPress: () => router.push(`/schedule/new?communityId=${communityId}`),
  };

  return (
    <Section
      title={t('meetings')}
      action={{
        icon: 'calendar-outline',
        label: t('calendar'),
        onPress: () => router.push(`/schedule?communityId=${communityId}`),
      }}
    >
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Banner tone="grey" icon="calendar-outline" text={t('noMeetings')} action={add} />
          ) : (
            items.map((event) => <EventRow key={keyOf(event)} event={event} when={when.dayAndHours(event)} />)
          )
        }
      </Loaded>
    </Section>
  );
}
