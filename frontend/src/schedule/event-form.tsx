import { communitiesApi } from '@pabal/contract/communities';
import { scheduleApi, type ScheduleEvent } from '@pabal/contract/schedule';
import { Redirect, router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { call } from '@/src/api/client';
import { useApi } from '@/src/api/queries';
import { useWholeList } from '@/src/api/use-whole-list';
import { Card } from '@/src/components/card';
import { MultiPickerField, SelectField, TextField, ToggleField } from '@/src/components/inputs/fields';
import { FormLoader, FormScreen } from '@/src/components/screens/form-screen';
import { goBack } from '@/src/components/screens/screen-head';
import { Banner } from '@/src/components/states';
import { useApiForm, useSchemaForm, type Form } from '@/src/hooks/use-form';
import { useUrlDay } from '@/src/hooks/use-url-day';
import { useUrlState } from '@/src/hooks/use-url-state';
import { useCommon } from '@/src/i18n/common';
import { useDirectory } from '@/src/orgs/use-directory';
import { useStrings } from './strings';
import { TimeFields, timesOn, type EventValues } from './time-fields';

/** An event's own community stays among them after leaving it, so that the owner can take it off. */
function useCommunityOptions(event?: ScheduleEvent) {
  const { items = [] } = useWholeList(communitiesApi.list, {});
  const names = new Map(items.map(({ id, name }) => [id, name]));
  if (event?.communityId && event.communityName) names.set(event.communityId, event.communityName);
  return [...names].map(([value, label]) => ({ value, label }));
}

function EventFields({ form, event }: { form: Form<EventValues>; event?: ScheduleEvent }) {
  const t = useStrings();
  const { colleagues } = useDirectory();
  const communities = useCommunityOptions(event);
  const { communityId } = useWatch({ control: form.control });

  return (
    <>
      <Card>
        <TextField form={form} name="title" label={t('title')} />
        <TextField form={form} name="location" label={t('location')} />
      </Card>
      <TimeFields form={form} />
      <Card>
        <MultiPickerField form={form} name="attendeeIds" label={t('attendees')} options={colleagues} />
        {communities.length > 0 && (
          <SelectField
            form={form}
            name="communityId"
            label={t('community')}
            none={t('noCommunity')}
            options={communities}
            hint={communityId ? t('communityHint') : undefined}
          />
        )}
        {!communityId && (
          <ToggleField form={form} name="shared" label={t('shareWithCompany')} hint={t('privateHint')} />
        )}
      </Card>
    </>
  );
}

export function NewEventScreen() {
  const t = useStrings();
  const [day] = useUrlDay('day');
  const [communityId] = useUrlState('communityId');
  const form = useApiForm(scheduleApi.create, {
    defaultValues: {
      title: '',
      location: '',
      allDay: false,
      ...timesOn(day),
      recurrence: communityId ? 'monthly' : null,
      repeatUntil: null,
      attendeeIds: [],
      communityId: communityId || null,
      shared: false,
    },
    success: useCommon()('saved'),
    onDone: ({ id }) => router.replace(`/schedule/${id}`),
  });

  return (
    <FormScreen title={t('newEvent')} back="/schedule" form={form}>
      <EventFields form={form} />
    </FormScreen>
  );
}

const valuesOf = (event: ScheduleEvent) =>
  event.allDay ? { ...event, start: event.firstDay, end: event.lastDay } : event;

function EditEventForm({ event }: { event: ScheduleEvent }) {
  const t = useStrings();
  const { id } = event;
  const back = `/schedule/${id}`;
  const form = useSchemaForm(
    scheduleApi.create.input,
    async (values, _key, editsOver) => {
      const { start, end, allDay } = values;
      const edits = editsOver({ id });
      // The three make sense only together.
      const times = (edits.start ?? edits.end ?? edits.allDay) !== undefined && { start, end, allDay };
      const latest = valuesOf(await call(scheduleApi.read, { id }));
      return call(scheduleApi.update, { ...editsOver(latest), ...times });
    },
    {
      defaultValues: valuesOf(event),
      success: useCommon()('saved'),
      onDone: () => goBack(back),
    },
  );

  return (
    <FormScreen title={t('editEvent')} back={back} form={form}>
      {event.recurrence && <Banner icon="repeat" text={t('editsSeries')} />}
      <EventFields form={form} event={event} />
    </FormScreen>
  );
}

export function EditEventScreen() {
  const t = useStrings();
  const [id] = useUrlState('id');
  return (
    <FormLoader title={t('editEvent')} back={`/schedule/${id}`} query={useApi(scheduleApi.read, { id })}>
      {(event) =>
        event.actions.includes('edit') ? (
          <EditEventForm event={event} />
        ) : (
          <Redirect href={`/schedule/${id}`} />
        )
      }
    </FormLoader>
  );
}
