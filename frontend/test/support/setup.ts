import './phone-runtime';
import './native-modules';
import axios from 'axios';
import { format } from 'node:util';
import { resetDevice } from './device';
import { api } from './fake-api';
import { FakeSocket } from './fake-socket';

axios.defaults.adapter = (config) => api.handle(config);
globalThis.WebSocket = FakeSocket;

const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

beforeEach(async () => {
  jest.clearAllMocks();
  api.reset();
  await resetDevice();
});

afterEach(() => expect([...new Set(consoleError.mock.calls.map((call) => format(...call)))]).toEqual([]));
