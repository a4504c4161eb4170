import { listTransfers } from '@pabal/backend/transfers/boxes';

export async function screens({ pabal, demo }) {
  const as = demo.trader.admin;
  const idsIn = async (box, q) =>
    (await listTransfers(pabal.ctx, as, { box, q, limit: 2 })).items.map(({ id }) => id);
  const [sent] = await idsIn('outbox', '물류창고');
  const [reply] = await idsIn('inbox', '원산지');
  const [, superseded] = await idsIn('inbox', '정기총회');
  return [
    { name: 'inbox', as, path: '/transfers' },
    { name: 'inbox-of-employee', as: demo.trader.employee, path: '/transfers' },
    { name: 'inbox-of-outsider', as: demo.outsider, path: '/transfers' },
    { name: 'not-received', as, path: '/transfers?box=not-received' },
    { name: 'sent', as, path: `/transfers/${sent}?box=outbox` },
    { name: 'received', as, path: `/transfers/${reply}` },
    { name: 'superseded', as, path: `/transfers/${superseded}` },
    { name: 'recipients', as, path: `/transfers/recipients/${sent}` },
    { name: 'refused', as, path: `/transfers/recipients/${sent}?view=refused` },
    { name: 'new', as, path: '/transfers/new' },
    { name: 'correction', as, path: `/transfers/new?supersedesId=${sent}` },
    { name: 'reply', as, path: `/transfers/new?replyToId=${reply}` },
  ];
}
