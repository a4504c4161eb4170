import type { Carriers } from '@pabal/backend/fax-sms/carriers';
import type { Caught } from './mailbox';

export const standInCarriers = (_caught: Caught[]): Carriers => ({});
