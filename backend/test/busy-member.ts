import { approvalsApi } from '@pabal/contract/approvals';
import { addDays, dayOf } from '@pabal/contract/core/days';
import { tasksApi } from '@pabal/contract/tasks';
import { workLogsApi } from '@pabal/contract/work-logs';
import { sharedFolderOf } from './drive';

/** A manager for whom an approval, a work log and a task wait, who hosts one share and holds another. */
export async function busyMember(pabal) {
  const company = await pabal.company();
  const member = await company.hire({ role: 'manager', handlesDocuments: true });
  const colleague = await company.hire();
  const today = dayOf(pabal.clock.now(), company.timeZone);

  const approval = await colleague.call(approvalsApi.create, {
    formType: 'leave',
    title: 'Day off',
    body: '',
    approverIds: [member.id],
  });
  const log = await colleague.call(workLogsApi.save, {
    date: today,
    entries: [{ client: 'Daon', activity: 'Visit', hours: 1 }],
  });
  await colleague.call(workLogsApi.submit, { id: log.id, approverId: member.id });
  const task = await company.admin.call(tasksApi.create, {
    title: 'Call the forwarder',
    assigneeIds: [member.id],
  });

  const folder = await sharedFolderOf(member, { name: 'Spring bid' });
  const partner = await pabal.outsider();
  await folder.admit(partner, { expiresOn: addDays(today, 2) });
  const otherHost = (await pabal.company()).admin;
  const received = await (await sharedFolderOf(otherHost)).admit(member);

  return { company, member, colleague, today, approval, log, task, folder, partner, otherHost, received };
}
