import { errors } from '@pabal/contract/core/errors';
import { and, eq } from 'drizzle-orm';
import { isStaff } from '../core/actor';
import { refuseUnless } from '../core/refusal';
import type { FileGuard } from '../files/policy';
import { maySeeInboundFax, maySeeJob } from './policy';
import { inboundFaxes, sendJobs } from './tables';

/** The owner is a received fax or a send job. */
export const guardFaxFile: FileGuard = async (ctx, actor, { ownerId }) => {
  refuseUnless(isStaff(actor), errors.notFound);
  refuseUnless(
    (await ctx.db.$count(inboundFaxes, and(eq(inboundFaxes.id, ownerId), maySeeInboundFax(actor)))) ||
      (await ctx.db.$count(sendJobs, and(eq(sendJobs.id, ownerId), maySeeJob(actor)))),
    errors.notFound,
  );
};
