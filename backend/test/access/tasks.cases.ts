import { tasksApi } from '@pabal/contract/tasks';
import { anyMember } from './strangers';

const orderWithin = async (host) => ({ title: 'Price the merger', assigneeIds: [(await host.hire()).id] });

const withOrder =
  (input = {}, openTo = []) =>
  async ({ host }) => {
    const { id, title } = await host.admin.call(tasksApi.create, await orderWithin(host));
    return { as: host.admin, input: { id, ...input }, openTo, secrets: [id, title] };
  };

export const cases = [
  [tasksApi.list, withOrder({}, anyMember)],
  [tasksApi.read, withOrder()],
  [tasksApi.create, async ({ host }) => ({ as: host.admin, input: await orderWithin(host) })],
  [tasksApi.move, withOrder({ move: 'cancel' })],
  [tasksApi.listComments, withOrder()],
  [tasksApi.comment, withOrder({ text: 'Any news?' })],
];
