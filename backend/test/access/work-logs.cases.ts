import { workLogsApi } from '@pabal/contract/work-logs';
import { anyStaff } from './strangers';

const date = '2027-01-11';
const client = 'Secret Buyer';

/** A log that has come as far as the given state, with the host's admin as its approver. */
const withLog =
  (state, arrange) =>
  async ({ host }) => {
    const [author, approver] = [await host.hire(), host.admin];
    const entries = [{ client, activity: 'Visit', hours: 2 }];
    const { id } = await author.call(workLogsApi.save, { date, entries });
    if (state !== 'draft') await author.call(workLogsApi.submit, { id, approverId: approver.id });
    if (state === 'approved') await approver.call(workLogsApi.approve, { id });
    return { secrets: [id, client], ...(await arrange({ id, author, approver })) };
  };

const withProject =
  (openTo) =>
  async ({ host }) => {
    const { id } = await host.admin.call(workLogsApi.createProject, { name: 'Export', client });
    return {
      as: host.admin,
      input: { id, status: 'active' },
      openTo,
      secrets: [id, client],
      companyWide: true,
    };
  };

const asAuthor = (input = {}) => withLog('draft', ({ author }) => ({ as: author, input, openTo: anyStaff }));
const asApprover = withLog('submitted', ({ id, approver }) => ({
  as: approver,
  input: { id, comment: 'Seen' },
}));

export const cases = [
  [workLogsApi.list, asAuthor()],
  [workLogsApi.forDay, asAuthor({ date })],
  [workLogsApi.suggestions, asAuthor()],
  [workLogsApi.save, asAuthor({ date, entries: [], baseVersion: 1 })],
  [
    workLogsApi.submit,
    withLog('draft', ({ id, author, approver }) => ({ as: author, input: { id, approverId: approver.id } })),
  ],
  [workLogsApi.read, asApprover],
  [workLogsApi.approve, asApprover],
  [workLogsApi.reject, asApprover],
  [workLogsApi.listProjects, withProject(anyStaff)],
  [
    workLogsApi.createProject,
    ({ host }) => ({ as: host.admin, input: { name: 'Export' }, openTo: ['otherAdmin'] }),
  ],
  [workLogsApi.updateProject, withProject([])],
  [
    workLogsApi.salesProgress,
    withLog('approved', ({ approver }) => ({ as: approver, openTo: ['otherAdmin'] })),
  ],
  [
    workLogsApi.salesTimeline,
    withLog('approved', async ({ approver }) => {
      const { items } = await approver.call(workLogsApi.salesProgress);
      return { as: approver, input: { id: items[0].id }, openTo: ['otherAdmin'] };
    }),
  ],
];
