import { scheduleApi } from '@pabal/contract/schedule';
import { anyMember, anyStaff } from './strangers';

const details = { title: 'Merger talks', allDay: true, start: '2027-01-11', end: '2027-01-11' };

const withEvent =
  (input = {}, openTo = []) =>
  async ({ host }) => {
    const { id } = await host.admin.call(scheduleApi.create, details);
    return { as: host.admin, input: { id, ...input }, openTo, secrets: [id, details.title] };
  };

export const cases = [
  [scheduleApi.list, withEvent({ from: '2027-01-01' }, anyMember)],
  [scheduleApi.read, withEvent()],
  [scheduleApi.create, ({ host }) => ({ as: host.admin, input: details, openTo: anyStaff })],
  [scheduleApi.update, withEvent(details)],
  [scheduleApi.delete, withEvent()],
];
