import { faxSmsApi } from '@pabal/contract/fax-sms';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { createOnce } from '../core/http/idempotency';
import { route, type Feature, type Http } from '../core/http/route';
import { listInboundFaxes, readInboundFax } from './inbound';
import { giveUpOnReports, sendToRecipient } from './jobs';
import { readLines } from './lines';
import { stopSendJob } from './outcomes';
import { prepareSendJob, queueSendJob, type SendRequest } from './queue';
import { listSendJobs, readSendJob } from './send-jobs';
import { unsupportedCharacters } from './sms-characters';

// A fax is composed before the transaction, which is why these are not `creatingRoute`s.
async function send(ctx: Context, actor: Staff, request: SendRequest, { req, res }: Http) {
  const prepared = await prepareSendJob(ctx, actor, request);
  const id = await createOnce(ctx, actor, req, (ctx) => queueSendJob(ctx, actor, prepared));
  res.status(201);
  return readSendJob(ctx, actor, { id });
}

export const faxSmsFeature: Feature = {
  routes: [
    route(faxSmsApi.lines, readLines),
    route(faxSmsApi.checkSms, (_ctx, _actor, { body }) =>
      Promise.resolve({ unsupported: unsupportedCharacters(body) }),
    ),
    route(faxSmsApi.sendFax, (ctx, actor, { number, ...content }, http) =>
      send(ctx, actor, { ...content, channel: 'fax', numbers: number }, http),
    ),
    route(faxSmsApi.sendBulk, send),
    route(faxSmsApi.jobs, listSendJobs),
    route(faxSmsApi.job, readSendJob),
    route(faxSmsApi.stopJob, stopSendJob),
    route(faxSmsApi.inbox, listInboundFaxes),
    route(faxSmsApi.inboundFax, readInboundFax),
  ],
  jobs: [sendToRecipient, giveUpOnReports],
};
