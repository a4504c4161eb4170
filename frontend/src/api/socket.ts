import { SOCKET_SIGNED_OUT, type SocketEvent } from '@pabal/contract/core/events';
import { online } from './connection';
import { serverUrl } from './server-url';
import { refreshSession, signIn } from './session';

const HEARTBEAT_MS = 25_000;
const LONGEST_WAIT_MS = 30_000;

type Frame = SocketEvent | { event: 'ready' } | { event: 'pong' };

interface Handlers {
  onEvent: (event: SocketEvent) => void;
  /** Whatever happened before this went unheard. */
  onReady: () => void;
}

/** Keeps a socket open, reconnecting with backoff, until the returned function is called. */
export function keepSocketOpen({ onEvent, onReady }: Handlers) {
  let failures = 0;
  let abandon = () => {};

  function retry() {
    abandon();
    const wait = Math.min(LONGEST_WAIT_MS, 500 * 2 ** failures++) * (1 + Math.random());
    const timer = setTimeout(connect, wait);
    abandon = () => clearTimeout(timer);
  }

  function connect() {
    abandon();
    const socket = new WebSocket(
      `${serverUrl.replace(/^http/, 'ws')}/ws?token=${signIn.get()?.accessToken ?? ''}`,
    );
    let isAlive = false;
    const heartbeat = setInterval(() => {
      if (!isAlive) return retry();
      isAlive = false;
      socket.send('ping');
    }, HEARTBEAT_MS);

    socket.onmessage = ({ data }) => {
      isAlive = true;
      failures = 0;
      const frame = JSON.parse(data as string) as Frame;
      if (frame.event === 'ready') onReady();
      else if (frame.event !== 'pong') onEvent(frame);
    };
    socket.onclose = ({ code }) => {
      if (code === SOCKET_SIGNED_OUT && signIn.get()) refreshSession().catch(() => {});
      retry();
    };
    abandon = () => {
      clearInterval(heartbeat);
      socket.onmessage = socket.onclose = null;
      socket.close();
    };
  }

  connect();
  const stopWatching = online.subscribe(() => online.get() && connect());
  return () => {
    stopWatching();
    abandon();
  };
}
