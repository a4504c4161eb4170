import NetInfo from '@react-native-community/netinfo';
import { session, sessionsApi } from '@pabal/contract/sessions';
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import merge from 'lodash/merge';
import path from 'node:path';
import { DeviceEventEmitter, Modal } from 'react-native';
import { online } from '@/src/api/connection';
import { savedSignIn } from '@/src/api/saved-sign-in';
import { ServicesContext, type Services } from '@/src/api/services';
import { signIn } from '@/src/api/session';
import { clearPrompts } from '@/src/components/overlays/prompts';
import { clearToasts } from '@/src/components/overlays/toasts';
import { uploads } from '@/src/files/upload-queue';
import { drafts } from '@/src/offline/draft-store';
import { api } from './fake-api';
import { sampleOf } from './sample';

export const ROUTES_FOLDER = path.join(__dirname, '../../app');

const STEP_MS = 50;

/** Lets time pass. React draws between the steps, so one answer can lead to the next request. */
export async function settle(ms = 600) {
  for (let passed = 0; passed < ms; passed += STEP_MS)
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
}

/** Starts the app, with whatever the device has stored. */
export async function launch(url = '/', services: Services = {}) {
  renderRouter(ROUTES_FOLDER, {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await settle();
}

export async function launchSignedIn(url?: string, services?: Services) {
  const admin = { member: { id: '0190a1b2-0000-7000-8000-000000000001', role: 'admin', status: 'active' } };
  api.answer(sessionsApi.me, admin);
  api.answer(sessionsApi.refresh, admin);
  await savedSignIn.write(merge(sampleOf(session), admin));
  await launch(url, services);
}

/** Ends the app, and empties what its modules hold in memory: loading them afresh would take seconds. */
async function quit() {
  cleanup();
  await jest.advanceTimersByTimeAsync(STEP_MS);
  jest.clearAllTimers();
  signIn.set(undefined);
  drafts.set(undefined);
  uploads.set([]);
  online.set(true);
  clearToasts();
  clearPrompts();
}

afterEach(quit);

export async function restart(url?: string) {
  // The cache is written once a second.
  await settle(1500);
  await quit();
  await launch(url);
}

export async function setAirplaneMode(isOn: boolean) {
  api.isReachable = !isOn;
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  act(() => listener({ isConnected: !isOn }));
  await settle();
}

/** Of several with one name it takes the last, which is the one in the dialog in front. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settle();
}

export async function type(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle(STEP_MS);
}

export async function goTo(url: string) {
  act(() => router.push(url));
  await settle();
}

export async function choosePerson(field: string) {
  await press(field);
  await press(/Sample name/, 'checkbox');
  await press('Done');
}

/** Android gives the press to the modal in front and, when there is none, to the app. */
export async function pressAndroidBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  act(() => (modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')));
  await settle();
}
