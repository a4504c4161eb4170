import { createHash, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { CarrierEvents, Carriers, DeliveryReport, SendOutcome } from '@pabal/backend/fax-sms/carriers';
import { formatPhoneNumber } from '@pabal/contract/phone-numbers';
import type { Caught } from './mailbox';

const REPORT_DELAY_MS = 400;
const REPORT_TRIES = 10;

/** Every organization gets a number, and the same one after a restart. */
function numberFor(orgCode: string) {
  const digits = createHash('sha256').update(orgCode).digest().readUInt32BE() % 10 ** 7;
  return `+82707${String(digits).padStart(7, '0')}`;
}

/** One channel. A number that ends in 0000 does not exist, and one that ends in 9999 never answers. */
function exchange(caught: Caught[]) {
  const owners = new Map<string, string>();
  let report: CarrierEvents['report'] | undefined;

  async function reportLater(outcome: DeliveryReport) {
    for (let tries = 0; tries < REPORT_TRIES; tries++) {
      await setTimeout(REPORT_DELAY_MS, undefined, { ref: false });
      if (await report?.(outcome).catch(() => false)) return;
    }
  }

  return {
    connect: (events: Pick<CarrierEvents, 'report'>) => void (report = events.report),
    orgCodeOf: (number: string) => Promise.resolve(owners.get(number)),

    numberOf(orgCode: string) {
      owners.set(numberFor(orgCode), orgCode);
      return Promise.resolve(numberFor(orgCode));
    },

    dial(item: Caught): Promise<SendOutcome> {
      if (item.to.endsWith('0000')) return Promise.resolve({ status: 'failed', error: 'unknown_number' });
      const providerId = randomUUID();
      const isAnswered = !item.to.endsWith('9999');
      if (isAnswered) caught.push(item);
      void reportLater(
        isAnswered
          ? { providerId, status: 'delivered' }
          : { providerId, status: 'failed', error: 'no_answer' },
      );
      return Promise.resolve({ providerId, status: 'pending' });
    },
  };
}

/** Carriers that put what they send on the mailbox page, and report on it a moment later. */
export function standInCarriers(caught: Caught[]): Carriers {
  const sms = exchange(caught);
  const fax = exchange(caught);
  return {
    sms: {
      ...sms,
      send: ({ from, to, text, isLong }) =>
        sms.dial({
          channel: 'sms',
          to,
          text,
          subject: `${isLong ? 'Long message' : 'Message'} from ${formatPhoneNumber(from)}`,
        }),
    },
    fax: {
      ...fax,
      send: ({ from, to, pdf }) =>
        fax.dial({ channel: 'fax', to, pdf, text: '', subject: `Fax from ${formatPhoneNumber(from)}` }),
    },
  };
}
