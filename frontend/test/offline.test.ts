import { filesApi } from '@pabal/contract/files';
import { messageErrors, messagesApi } from '@pabal/contract/messages';
import { noticesApi } from '@pabal/contract/notices';
import { screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { choosePerson, launchSignedIn, press, restart, setAirplaneMode, type } from './support/app';
import { filesIn } from './support/device';
import { api } from './support/fake-api';

test('a list that was read survives a restart, under "Offline" until the network is back', async () => {
  await launchSignedIn('/notices');
  await setAirplaneMode(true);
  await restart('/notices');
  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByText('Sample title')).toBeVisible();

  api.answer(noticesApi.list, { items: [{ title: '설 연휴 안내' }] });
  await setAirplaneMode(false);
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
  expect(screen.getByText('설 연휴 안내')).toBeVisible();
});

test('acceptance 12: a message sent offline is queued with its attachment, and goes out once after a restart', async () => {
  const sent = () => api.requestsTo(messagesApi.send).map(({ input }) => input);
  api.answer(messagesApi.list, () => ({ items: sent().map(({ subject }) => ({ subject })) }));
  await launchSignedIn('/messages');
  await setAirplaneMode(true);

  await press('New message');
  await choosePerson('To');
  await type('Subject', '견적서 송부');
  await press('Add files');
  await press('Files');
  await press('Send');
  expect(screen.getByText('Queued')).toBeVisible();

  // The system may empty the cache, where the picker left the file.
  for (const file of filesIn(Paths.cache)) file.delete();
  await restart('/messages?box=sent');
  expect(screen.getByText('Queued')).toBeVisible();
  const [kept] = filesIn(Paths.document);
  expect(kept.size).toBe(2048);

  await setAirplaneMode(false);
  expect(screen.queryByText('Queued')).not.toBeOnTheScreen();
  expect(screen.getByText('견적서 송부')).toBeVisible();

  await restart();
  expect(api.requestsTo(filesApi.upload)).toMatchObject([
    { parts: [{ string: '견적서.pdf' }, { uri: kept.uri }] },
  ]);
  expect(sent()).toMatchObject([{ memberIds: [expect.any(String)], attachmentIds: [expect.any(String)] }]);
  expect(kept.exists).toBe(false);
});

test('a draft that is refused for one field says so once', async () => {
  api.refuse(messagesApi.send, messageErrors.unreachable, 'memberIds');
  await launchSignedIn('/messages/new');
  await choosePerson('To');
  await type('Subject', '견적서 송부');
  await press('Send');
  expect(screen.getAllByText(messageErrors.unreachable.en).length).toBe(1);
});
