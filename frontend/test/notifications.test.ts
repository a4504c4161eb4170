import { notificationsApi } from '@pabal/contract/notifications';
import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking, Platform } from 'react-native';
import { localPushGateway as pushGateway } from '../../dev/app/local-push-gateway';
import { goTo, launchSignedIn, press, settle } from './support/app';
import { device, tapInTray } from './support/device';
import { api } from './support/fake-api';
import { emit } from './support/fake-socket';
import { SAMPLE_ID } from './support/sample';

const unread = (en: string) => ({
  id: randomUUID(),
  kind: 'approval',
  text: { en },
  link: `/approvals/${SAMPLE_ID}`,
  readAt: null,
});

describe('the development push gateway', () => {
  const [earlier, news] = [unread('From before'), unread('Your request was rejected')];

  beforeEach(async () => {
    api.answer(notificationsApi.list, { items: [earlier] });
    await launchSignedIn('/more', { pushGateway });
    api.answer(notificationsApi.list, { items: [news, earlier] });
    emit('notification.new');
    emit('notification.new');
    await settle();
  });

  test('registers the device, once permission has been asked for', () => {
    expect(device.wasAskedAboutNotifications).toBe(true);
    expect(api.requestsTo(notificationsApi.registerDevice)).toMatchObject([
      { input: { platform: Platform.OS } },
    ]);
    expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen();
  });

  test('shows what is new once, and a tap opens its subject and marks it read', async () => {
    expect(device.tray).toMatchObject([{ content: { title: 'Approvals', body: news.text.en } }]);

    act(() => tapInTray(device.tray[0]));
    await settle();
    expect(screen).toHavePathname(news.link);
    expect(api.requestsTo(notificationsApi.markRead)).toMatchObject([{ input: { id: news.id } }]);
  });

  test('does not take an older one that moves up into the page for news', async () => {
    const older = { ...unread('From long ago'), createdAt: '2020-01-01T00:00:00.000Z' };
    api.answer(notificationsApi.list, { items: [news, older] });
    emit('notification.new');
    await settle();
    expect(device.tray).toHaveLength(1);
  });

  test('takes down what it showed at sign-out', async () => {
    await press('Sign out');
    expect([device.tray, device.tapListeners.size]).toEqual([[], 0]);
  });
});

test('opening a record marks its notifications as read, and opening a list marks none', async () => {
  await launchSignedIn('/approvals');
  await goTo(`/approvals/${SAMPLE_ID}`);
  expect(api.requestsTo(notificationsApi.markAllRead)).toMatchObject([{ input: { subjectId: SAMPLE_ID } }]);
});

test('when notifications are denied, More says so and leads to the settings', async () => {
  device.allows.notifications = false;
  await launchSignedIn();
  await press('More', 'link');
  expect(screen.getByText(/Notifications are off/)).toBeVisible();

  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});
