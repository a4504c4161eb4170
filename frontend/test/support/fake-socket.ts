import type { EventName } from '@pabal/contract/core/events';
import { api } from './fake-api';
import { SAMPLE_ID } from './sample';

const open = new Set<FakeSocket>();

/** Stands in for `WebSocket`, and greets and answers pings as the server does. */
export class FakeSocket {
  onmessage?: (message: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor() {
    open.add(this);
    setTimeout(() => (api.isReachable ? this.receive({ event: 'ready' }) : this.onclose?.({ code: 1006 })));
  }

  receive(frame: object) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  send() {
    if (api.isReachable) this.receive({ event: 'pong' });
  }

  close() {
    open.delete(this);
  }
}

export const emit = (event: EventName) => open.forEach((socket) => socket.receive({ event, id: SAMPLE_ID }));
