import { vi } from 'vitest';
import { unique } from './server';

/** A carrier whose answers and later events the test decides. By default it delivers at once. */
export function testCarrier() {
  const codes = [];
  const numberAt = (index) => `+8223456${String(index).padStart(4, '0')}`;
  const carrier = {
    events: undefined,
    connect: (events) => void (carrier.events = events),
    send: vi.fn(async (_message, _signal) => ({ status: 'delivered', providerId: unique() })),
    async numberOf(code) {
      if (!codes.includes(code)) codes.push(code);
      return numberAt(codes.indexOf(code));
    },
    orgCodeOf: async (number) => codes.find((_, index) => numberAt(index) === number),
    sent: () => carrier.send.mock.calls.map(([message]) => message),
  };
  return carrier;
}
