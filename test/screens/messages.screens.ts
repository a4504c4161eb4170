import { listMessages } from '@pabal/backend/messages/reading';

export async function screens({ pabal, demo }) {
  const { employee } = demo.trader;
  const newestIn = async (box) => (await listMessages(pabal.ctx, employee, { box, limit: 1 })).items[0].id;
  const [received, sent] = [await newestIn('inbox'), await newestIn('sent')];
  return [
    { name: 'inbox', as: employee, path: '/messages' },
    { name: 'sent', as: employee, path: '/messages?box=sent' },
    { name: 'drafts', as: demo.outsider, path: '/messages?box=drafts' },
    { name: 'detail', as: employee, path: `/messages/${received}` },
    { name: 'recipients', as: employee, path: `/messages/${sent}/recipients` },
    { name: 'new', as: demo.outsider, path: '/messages/new' },
    { name: 'reply', as: employee, path: `/messages/${received}/reply` },
  ];
}
