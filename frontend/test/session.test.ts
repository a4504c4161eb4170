import { authApi } from '@pabal/contract/auth';
import { errors } from '@pabal/contract/core/errors';
import { driveApi } from '@pabal/contract/drive';
import { linksApi } from '@pabal/contract/links';
import { noticesApi } from '@pabal/contract/notices';
import { sessionsApi } from '@pabal/contract/sessions';
import { transferErrors } from '@pabal/contract/transfers/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { goTo, launch, launchSignedIn, press, restart, settle, type } from './support/app';
import { device, filesIn } from './support/device';
import { api, SERVER_URL } from './support/fake-api';
import { SAMPLE_ID } from './support/sample';

const tokens = { accessToken: 'secret-access', refreshToken: 'secret-refresh' };
const plainStorage = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

describe('sign-in', () => {
  test('keeps its tokens in secure storage alone, and lasts through a restart', async () => {
    api.answer(authApi.login, tokens);
    await launch();
    await type('E-mail', 'minji@hanbit.example');
    await type('Password', 'a long password');
    await press('Sign in');

    expect(screen).toHavePathname('/');
    expect(api.requestsTo(authApi.login)).toMatchObject([{ input: { useCookie: false } }]);
    expect([...device.keychain.values()]).toEqual([JSON.stringify(tokens)]);
    expect(await plainStorage()).not.toContain('secret');

    await restart('/notices');
    expect(screen).toHavePathname('/notices');
    expect(api.requestsTo(sessionsApi.refresh)).toMatchObject([
      { input: { refreshToken: tokens.refreshToken } },
    ]);
  });

  test('a 401 gets one refresh, and the request is repeated with the new token', async () => {
    await launchSignedIn();
    api.answer(sessionsApi.refresh, ({ memberId }) => ({ ...tokens, member: { id: memberId } }));
    api.refuseOnce(noticesApi.list, errors.signedOut);
    await goTo('/notices');

    expect(api.requestsTo(noticesApi.list).map(({ headers }) => headers.Authorization)).toEqual([
      'Bearer Sample accessToken',
      'Bearer secret-access',
    ]);
    expect(screen.getByText('Sample title')).toBeVisible();
  });

  test('a refused refresh returns to sign-in', async () => {
    await launchSignedIn();
    api.refuse(noticesApi.list, errors.signedOut);
    api.refuse(sessionsApi.refresh, errors.signedOut);
    await goTo('/notices');

    expect(screen).toHavePathname('/sign-in');
    expect(api.requestsTo(noticesApi.list)).toHaveLength(1);
    expect(device.keychain.size).toBe(0);
  });

  test('signing out leaves no token, list, draft, attachment or download on the device', async () => {
    await launchSignedIn(`/files/${SAMPLE_ID}`);
    await goTo('/messages/new');
    await type('Subject', '단가 협의');
    await press('Add files');
    await press('Files');
    await goTo('/more');
    expect(await plainStorage()).toContain('단가 협의');
    expect(filesIn(Paths.document)).toHaveLength(1);
    expect(filesIn(Paths.cache)).toHaveLength(2);

    await press('Sign out');
    await press('Sign out');
    await settle(1500);

    expect(screen).toHavePathname('/sign-in');
    expect(device.keychain.size).toBe(0);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect([...filesIn(Paths.document), ...filesIn(Paths.cache)].map(({ uri }) => uri)).toEqual([]);
  });
});

describe('a mailed link', () => {
  test('to an invite joins the company', async () => {
    api.answer(authApi.readInvite, { email: 'minji@hanbit.example', hasPassword: false });
    await launch(`${SERVER_URL}/invite/K7QX`);
    await type(/password/i, 'a long password');
    await press('Join');

    expect(api.requestsTo(authApi.acceptInvite)).toMatchObject([{ input: { code: 'K7QX' } }]);
    expect(screen).toHavePathname('/');
  });

  test('to a recalled document gives that reason', async () => {
    api.refuse(linksApi.read, transferErrors.recalled);
    await launch(`${SERVER_URL}/open/transfer/${SAMPLE_ID}`);
    expect(screen.getByText(transferErrors.recalled.en)).toBeVisible();
    expect(screen.queryByText(/from the mail again/)).not.toBeOnTheScreen();
  });

  test('to a share opens its folder after the mailed code', async () => {
    api.answer(linksApi.read, () => ({ visitor: device.keychain.size ? 'addressee' : 'signedOut' }));
    api.answer(driveApi.share, { folderId: SAMPLE_ID });
    await launch(`${SERVER_URL}/open/share/${SAMPLE_ID}`);
    await press('Send me a code');
    await type('Six-digit code', '123456');
    await settle(1500);

    expect(screen).toHavePathname(`/drive/${SAMPLE_ID}`);
  });
});
