import { listNotices } from '@pabal/backend/notices/reading';

export async function screens({ pabal, demo }) {
  const { admin, employee } = demo.trader;
  const [{ id }] = (await listNotices(pabal.ctx, admin, { limit: 1 })).items;
  return [
    { name: 'list', as: employee, path: '/notices' },
    { name: 'empty', as: demo.supplier.admin, path: '/notices' },
    { name: 'detail', as: admin, path: `/notices/${id}` },
    { name: 'recipients', as: admin, path: `/notices/${id}/recipients` },
    { name: 'new', as: admin, path: '/notices/new' },
    { name: 'edit', as: admin, path: `/notices/${id}/edit` },
  ];
}
