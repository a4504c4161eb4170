import { requiredText } from '@pabal/contract/core/fields';
import { sendErrors } from '@pabal/contract/fax-sms/records';
import * as z from 'zod';

const providerId = requiredText(200);
const delivered = z.object({ status: z.literal('delivered'), providerId });
const failed = z.object({
  status: z.literal('failed'),
  providerId,
  error: z.enum(sendErrors).catch('refused'),
});

/** What became of a message that `send` left pending. */
export const deliveryReport = z.discriminatedUnion('status', [delivered, failed]);
export type DeliveryReport = z.output<typeof deliveryReport>;

export const sendOutcome = z.discriminatedUnion('status', [
  z.object({ status: z.literal('pending'), providerId }),
  delivered,
  failed.partial({ providerId: true }),
]);
export type SendOutcome = z.output<typeof sendOutcome>;

export interface ReceivedFax {
  /** The carrier's id. A fax that is handed in twice is kept once. */
  providerId: string;
  from?: string;
  to: string;
  pages: number;
  pdf: Uint8Array;
}

/** How a carrier tells Pabal what happens later. Each resolves with false when Pabal knows no such id or number. */
export interface CarrierEvents {
  report: (report: DeliveryReport) => Promise<boolean>;
  receiveFax: (fax: ReceivedFax) => Promise<boolean>;
}

/** Numbers are in E.164. */
interface Carrier<Content, Events> {
  /** The number that the carrier gave an organization. Without one, the organization cannot send. */
  numberOf(orgCode: string): Promise<string | undefined>;
  /** Called at most once for each recipient. Pabal stops waiting when `signal` aborts. */
  send(message: { from: string; to: string } & Content, signal: AbortSignal): Promise<SendOutcome>;
  /** Called once, before anything is sent. */
  connect?(events: Events): void;
}

/** The senders that an operator hands in. */
export interface Carriers {
  sms?: Carrier<{ text: string; isLong: boolean }, Pick<CarrierEvents, 'report'>>;
  fax?: Carrier<{ pdf: Uint8Array }, CarrierEvents> & {
    /** Only the carrier says whose number this is, so that nobody can claim another's faxes. */
    orgCodeOf(number: string): Promise<string | undefined>;
  };
}

declare module '../core/context' {
  interface Links {
    carriers: Carriers;
  }
}
