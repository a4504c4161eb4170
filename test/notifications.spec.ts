import { notify } from '@pabal/backend/notifications/notify';
import { button, expect, shown, test } from './support/fixtures';

test('a new notification is toasted, counted by the bell, and opens its subject', async ({ pabal, open }) => {
  const { admin } = await pabal.company();
  const tell = (kind, en) =>
    notify(pabal.ctx, {
      to: [admin.id],
      kind,
      text: { en, ko: en },
      subjectId: admin.id,
      link: '/departments',
    });
  await tell('task', 'From before');

  const page = await open(admin, '/more/notifications');
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();
  await expect(shown(page, 'From before')).toBeHidden();
  await page.getByRole('switch', { name: 'Task orders' }).click();
  await expect(page.getByRole('switch', { name: 'Task orders' })).not.toBeChecked();

  await tell('task', 'Turned off');
  await tell('drive', 'A partner uploaded a file');
  await expect(shown(page, 'A partner uploaded a file')).toBeVisible();
  await expect(button(page, 'Notifications, 2 unread')).toBeVisible();
  await button(page, 'Open').click();
  await expect(page).toHaveURL('/departments');

  await button(page, 'Notifications, 1 unread').click();
  await expect(shown(page, 'From before')).toBeVisible();
  await button(page, 'Mark all read').click();
  await expect(button(page, 'Notifications')).toBeVisible();
});

test('More explains how to turn denied notifications on', async ({ pabal, open }) => {
  // Granting some permissions denies the rest.
  const page = await open(await pabal.outsider(), '/more', { permissions: ['clipboard-read'] });
  await expect(shown(page, 'Notifications are off. To turn them on')).toBeVisible();
});
