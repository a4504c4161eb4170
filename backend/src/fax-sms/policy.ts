import { eq } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import { inboundFaxes, sendJobs } from './tables';

export const maySeeJob = (actor: Staff) =>
  actor.role === 'admin' ? eq(sendJobs.orgId, actor.orgId) : eq(sendJobs.senderId, actor.memberId);

/** Like the tray of an office fax machine, the inbox is open to the whole staff. */
export const maySeeInboundFax = (actor: Staff) => eq(inboundFaxes.orgId, actor.orgId);
