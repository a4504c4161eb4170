import { listInboundFaxes } from '@pabal/backend/fax-sms/inbound';
import { listSendJobs } from '@pabal/backend/fax-sms/send-jobs';

export async function screens({
  pabal: { ctx },
  demo: {
    trader: { admin, employee },
  },
}) {
  const [received] = (await listInboundFaxes(ctx, employee, { limit: 1 })).items;
  const [fax, sms] = (await listSendJobs(ctx, admin, { limit: 2 })).items;
  return [
    { name: 'inbox', as: employee, path: '/fax-sms' },
    { name: 'received', as: employee, path: `/fax-sms/${received.id}` },
    { name: 'sent', as: admin, path: '/fax-sms/sent' },
    { name: 'fax-job', as: employee, path: `/fax-sms/sent/${fax.id}` },
    { name: 'sms-job', as: admin, path: `/fax-sms/sent/${sms.id}` },
    { name: 'new', as: employee, path: '/fax-sms/new' },
    { name: 'bulk', as: admin, path: '/fax-sms/bulk' },
  ];
}
