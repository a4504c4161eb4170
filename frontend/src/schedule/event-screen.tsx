import { scheduleApi, type ScheduleEvent } from '@pabal/contract/schedule';
import { router } from 'expo-router';
import { useApi } from '@/src/api/queries';
import { Button } from '@/src/components/button';
import { FeaturedCard } from '@/src/components/card';
import { Facts } from '@/src/components/facts';
import { ConfirmButton } from '@/src/components/overlays/confirm-button';
import { DetailScreen } from '@/src/components/screens/screen';
import { goBack } from '@/src/components/screens/screen-head';
import { Text } from '@/src/components/text';
import { useAction } from '@/src/hooks/use-action';
import { useUrlDay } from '@/src/hooks/use-url-day';
import { useUrlState } from '@/src/hooks/use-url-state';
import { useCommon } from '@/src/i18n/common';
import { useFormat } from '@/src/i18n/format';
import { usePersonName } from '@/src/orgs/use-person-name';
import { daysOf } from './calendar';
import { EventCapsules } from './event-row';
import { useStrings } from './strings';
import { useWhen } from './use-when';

function DeleteButton({ event }: { event: ScheduleEvent }) {
  const t = useStrings();
  const label = useCommon()('delete');
  const remove = useAction(scheduleApi.delete, { success: t('deleted'), onDone: () => goBack('/schedule') });
  return (
    <ConfirmButton
      icon="trash-outline"
      label={label}
      busy={remove.isPending}
      question={{ title: t('deleteTitle'), text: t(event.recurrence ? 'deleteSeriesText' : 'deleteText') }}
      onPress={() => remove.run({ id: event.id })}
    />
  );
}

export function EventScreen() {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const nameOf = usePersonName();
  const when = useWhen();
  const [id] = useUrlState('id');
  const [on] = useUrlDay('on');

  return (
    <DetailScreen
      title={t('event')}
      back="/schedule"
      maxWidth={720}
      query={useApi(scheduleApi.read, { id, on })}
    >
      {(event) => (
        <>
          <FeaturedCard
            headline={event.title}
            capsules={<EventCapsules event={event} />}
            date={format.date(daysOf(event).first)}
          >
            <Text>{when.dayAndHours(event)}</Text>
          </FeaturedCard>
          <Facts
            facts={[
              [t('location'), event.location],
              [t('owner'), nameOf(event.owner)],
              [t('attendees'), event.attendees.map(({ name }) => name).join(', ')],
              [t('community'), event.communityName],
              [t('repeatUntil'), event.repeatUntil && format.date(event.repeatUntil)],
            ]}
          />
          {event.actions.includes('edit') && (
            <Button
              icon="create-outline"
              label={common('edit')}
              onPress={() => router.push(`/schedule/${id}/edit`)}
            />
          )}
          {event.actions.includes('delete') && <DeleteButton event={event} />}
        </>
      )}
    </DetailScreen>
  );
}
