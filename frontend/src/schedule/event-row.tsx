import type { Occurrence } from '@pabal/contract/schedule';
import { router } from 'expo-router';
import { Capsule } from '@/src/components/capsule';
import { Row } from '@/src/components/row';
import { dotted } from '@/src/i18n/format';
import { usePersonName } from '@/src/orgs/use-person-name';
import { useStrings } from './strings';

/** How far an event is seen decides how it looks. */
export function lookOf({ communityId, shared }: Occurrence) {
  if (communityId) return { name: 'community', tone: 'amber', icon: 'globe-outline' } as const;
  return shared
    ? ({ name: 'shared', tone: 'green', icon: 'people-outline' } as const)
    : ({ name: 'private', tone: 'blue', icon: 'lock-closed-outline' } as const);
}

export function EventCapsules({ event }: { event: Occurrence }) {
  const t = useStrings();
  const { name, tone } = lookOf(event);
  return (
    <>
      <Capsule label={t(name)} tone={tone} />
      {event.recurrence && <Capsule icon="repeat" label={t(event.recurrence)} />}
    </>
  );
}

export function EventRow({ event, when }: { event: Occurrence; when: string }) {
  const nameOf = usePersonName();
  const { icon, tone } = lookOf(event);
  return (
    <Row
      icon={icon}
      tone={tone}
      title={event.title}
      second={dotted(when, event.location)}
      capsules={<EventCapsules event={event} />}
      date={nameOf(event.owner)}
      onPress={() => router.push(`/schedule/${event.id}?on=${event.firstDay}`)}
    />
  );
}
