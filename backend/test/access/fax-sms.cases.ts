import { faxSmsApi as api } from '@pabal/contract/fax-sms';
import { faxFromOutside } from '@pabal/dev/stand-ins/fax-machine';
import { testCarrier } from '../carrier';
import { anyStaff } from './strangers';

const carrier = testCarrier();
const bulk = { channel: 'sms', numbers: ['010-2345-6789'], body: 'Secret sale' };

const connected = (arrange) => async (stage) => {
  stage.pabal.ctx.links.carriers = { sms: carrier, fax: carrier };
  return { as: stage.host.admin, ...(await arrange(stage)) };
};

const withJob = (more = {}) =>
  connected(async ({ host }) => {
    const { id } = await host.admin.call(api.sendBulk, bulk);
    return { input: { id }, secrets: [id, bulk.body, '1023456789'], ...more };
  });

const withInboundFax = (openTo) =>
  connected(async ({ pabal, host }) => {
    await faxFromOutside(pabal.ctx, host.code, '031-234-5678', Buffer.from('%PDF-1.7'));
    const [{ id, fileId }] = (await host.admin.call(api.inbox)).items;
    return { input: { id }, secrets: [id, fileId, '312345678'], openTo, companyWide: true };
  });

export const cases = [
  [
    api.lines,
    connected(async ({ host }) => ({
      openTo: anyStaff,
      secrets: [await carrier.numberOf(host.code)],
      companyWide: true,
    })),
  ],
  [api.checkSms, connected(() => ({ input: { body: '₩' }, openTo: ['otherAdmin'] }))],
  [
    api.sendFax,
    connected(async ({ host }) => {
      const number = '031-234-5678';
      const { fileId } = await host.admin.call(api.sendFax, { number, body: 'Confidential' });
      return { input: { number, fileId } };
    }),
  ],
  [api.sendBulk, connected(() => ({ input: bulk, openTo: ['otherAdmin'] }))],
  [api.jobs, withJob({ input: {}, openTo: anyStaff })],
  [api.job, withJob()],
  [api.stopJob, withJob()],
  [api.inbox, withInboundFax(anyStaff)],
  [api.inboundFax, withInboundFax(['colleague'])],
];
