import { listContacts } from '@pabal/backend/contacts/contacts';

export async function screens({ pabal, demo }) {
  const as = demo.trader.admin;
  const { items } = await listContacts(pabal.ctx, as, { q: '새봄', limit: 1 });
  return [
    { name: 'list', as, path: '/contacts' },
    { name: 'empty', as: demo.supplier.admin, path: '/contacts' },
    { name: 'detail', as, path: `/contacts/${items[0].id}` },
    { name: 'new', as, path: '/contacts/new' },
    { name: 'edit', as, path: `/contacts/edit/${items[0].id}` },
    { name: 'groups', as, path: '/contacts/groups' },
    { name: 'import', as, path: '/contacts/import' },
  ];
}
