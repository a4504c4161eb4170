import { searchDocuments } from '@pabal/backend/documents/search/service';

export async function screens({ pabal, demo }) {
  const { admin, employee } = demo.trader;
  const find = async (input) =>
    (await searchDocuments(pabal.ctx, admin, { limit: 1, void: false, ...input })).items[0];
  const contract = await find({ q: '부품 공급계약서' });
  const payroll = await find({ q: '급여대장' });
  const [voided, superseded] = [await find({ void: true }), await find({ q: '정기총회' })];
  const path = `/documents/${contract.id}`;

  return [
    { name: 'list', as: employee, path: '/documents' },
    { name: 'empty', as: demo.accountants.consultant, path: '/documents' },
    { name: 'search', as: employee, path: '/documents?q=지체상금' },
    { name: 'filtered', as: employee, path: `/documents?type=계약서&tag=새봄정밀&to=${demo.day(-30)}` },
    { name: 'detail', as: admin, path },
    { name: 'preview', as: admin, path: `${path}?pane=preview` },
    { name: 'history', as: admin, path: `${path}?pane=history` },
    { name: 'scan', as: employee, path: `/documents/${(await find({ q: '승인 도면' })).id}` },
    { name: 'restricted', as: admin, path: `/documents/${payroll.id}` },
    { name: 'void', as: admin, path: `/documents/${voided.id}?void=true` },
    { name: 'void-file', as: admin, path: `/files/${voided.fileId}` },
    { name: 'superseded', as: admin, path: `/documents/${superseded.id}` },
    { name: 'superseded-file', as: admin, path: `/files/${superseded.fileId}` },
    { name: 'version', as: admin, path: `${path}/versions/1` },
    { name: 'compare', as: employee, path: `${path}/compare?from=1&to=3` },
    { name: 'edit', as: admin, path: `${path}/edit` },
    { name: 'register', as: employee, path: '/documents/new' },
    { name: 'register-file', as: admin, path: `/documents/new?fileId=${payroll.fileId}` },
    { name: 'types', as: admin, path: '/documents/types' },
  ];
}
