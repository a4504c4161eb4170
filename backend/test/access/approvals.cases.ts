import { approvalsApi } from '@pabal/contract/approvals';
import { filesApi } from '@pabal/contract/files';
import { anyStaff } from './strangers';

const withRequest =
  (caller, inputOf, { draft = false, openTo = [] } = {}) =>
  async ({ host }) => {
    const people = { requester: await host.hire(), approver: host.admin };
    const file = await people.requester.upload('surgery.txt', 'surgery note');
    const approval = await people.requester.call(approvalsApi.create, {
      formType: 'leave',
      title: 'surgery',
      approverIds: [people.approver.id],
      attachmentIds: [file.id],
      draft,
    });
    return { as: people[caller], input: inputOf(approval), openTo, secrets: ['surgery', approval.id] };
  };

const itsId = ({ id }) => ({ id });
const aDraft = { formType: 'general', title: 'Other', draft: true };

export const cases = [
  [approvalsApi.list, withRequest('approver', () => ({ box: 'to-approve' }), { openTo: anyStaff })],
  [approvalsApi.list, withRequest('requester', () => ({ box: 'mine' }), { openTo: anyStaff })],
  [approvalsApi.read, withRequest('approver', itsId)],
  [approvalsApi.create, withRequest('requester', ({ attachmentIds }) => ({ ...aDraft, attachmentIds }))],
  [approvalsApi.replaceDraft, withRequest('requester', ({ id }) => ({ ...aDraft, id }), { draft: true })],
  [approvalsApi.deleteDraft, withRequest('requester', itsId, { draft: true })],
  [approvalsApi.approve, withRequest('approver', itsId)],
  [approvalsApi.reject, withRequest('approver', ({ id }) => ({ id, comment: 'No' }))],
  [approvalsApi.withdraw, withRequest('requester', itsId)],
  [filesApi.download, withRequest('approver', ({ attachmentIds: [id] }) => ({ id }))],
];
