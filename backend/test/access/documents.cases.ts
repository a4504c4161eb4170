import { documentsApi } from '@pabal/contract/documents';
import { archive, replaceFile } from '../archive';
import { anyStaff } from './strangers';

/** A restricted document with two versions, whose text has been read. */
const withPayroll =
  (inputFor, openTo) =>
  async ({ pabal, host }) => {
    const first = await archive(host.admin, {
      title: 'Payroll',
      tags: ['salaries'],
      content: 'bonus one',
      readers: {},
    });
    const document = await replaceFile(host.admin, first, { content: 'bonus two' });
    await pabal.runJobs();
    return {
      as: host.admin,
      input: inputFor(document),
      openTo,
      secrets: [document.id, 'Payroll', 'salaries', 'bonus'],
    };
  };

const byId = (more = {}) => withPayroll(({ id }) => ({ id, ...more }));

export const cases = [
  [documentsApi.search, withPayroll(() => ({}), anyStaff)],
  [documentsApi.search, withPayroll(() => ({ q: 'bonus' }), anyStaff)],
  [documentsApi.tags, withPayroll(() => ({ q: 'sal' }), anyStaff)],
  [documentsApi.register, withPayroll(({ fileId }) => ({ title: 'Copy', type: 'General', fileId }))],
  [documentsApi.checkFile, withPayroll(({ fileId }) => ({ fileId }))],
  [documentsApi.read, byId({ version: 1 })],
  [documentsApi.versions, byId()],
  [documentsApi.compare, byId({ from: 1, to: 2 })],
  [documentsApi.addVersion, byId({ baseVersion: 2, title: 'Renamed' })],
  [documentsApi.restore, byId({ baseVersion: 2, version: 1 })],
  [documentsApi.setReaders, byId({ readers: { company: true } })],
  [documentsApi.markVoid, byId({ reason: 'Filed twice' })],
  [documentsApi.exportPdf, byId()],
  [
    documentsApi.types,
    async ({ host }) => {
      await host.admin.call(documentsApi.setTypes, { items: ['Merger papers'] });
      return { as: host.admin, openTo: anyStaff, secrets: ['Merger'], companyWide: true };
    },
  ],
  [
    documentsApi.setTypes,
    ({ host }) => ({ as: host.admin, input: { items: ['Memo'] }, openTo: ['otherAdmin'] }),
  ],
];
