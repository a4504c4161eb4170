import { notificationsApi } from '@pabal/contract/notifications';
import { notify } from '../../src/notifications/notify';
import { anyMember } from './strangers';

async function notified({ pabal, host: { admin } }) {
  const text = { en: 'Payroll approved', ko: '급여 결재 완료' };
  await notify(pabal.ctx, {
    to: [admin.id],
    kind: 'approval',
    text,
    subjectId: admin.id,
    link: '/approvals',
  });
  const { items } = await admin.call(notificationsApi.list);
  return { as: admin, input: { id: items[0].id }, secrets: ['Payroll'] };
}

const onOneself = (input) => async (scene) => ({ ...(await notified(scene)), input, openTo: anyMember });

export const cases = [
  [notificationsApi.list, onOneself({})],
  [notificationsApi.markRead, notified],
  [notificationsApi.markAllRead, onOneself({})],
  [notificationsApi.settings, onOneself({})],
  [notificationsApi.setKind, onOneself({ kind: 'task', enabled: false })],
  [notificationsApi.registerDevice, onOneself({ pushToken: 'token', platform: 'ios' })],
];
