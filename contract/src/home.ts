import * as z from 'zod';
import { approvalSummary } from './approvals';
import { endpoint } from './core/endpoint';
import { nothing } from './core/fields';
import { share } from './drive/shares';
import { noticeSummary } from './notices';
import { occurrence } from './schedule';
import { taskSummary } from './tasks';
import { transferSummary } from './transfers/records';

/** Where something can be addressed to a person who has no company. */
export const outsiderAreas = ['messages', 'tasks', 'transfers', 'drive', 'communities'] as const;

/** Each area is named as its route in the app. */
const areas = [...outsiderAreas, 'notices', 'approvals', 'work-logs'] as const;

const home = z.object({
  /** What is unread, or waits for the member to act. */
  counts: z.record(z.enum(areas), z.number()),
  /** For someone with no company, the areas that hold nothing of theirs. */
  emptyAreas: z.array(z.enum(outsiderAreas)),
  notices: z.array(noticeSummary),
  approvals: z.array(approvalSummary),
  events: z.array(occurrence),
  tasks: z.array(taskSummary),
  transfers: z.array(transferSummary),
  endingShares: z.array(share),
});
export type Home = z.output<typeof home>;

export const homeApi = {
  read: endpoint({
    method: 'GET',
    path: '/home',
    summary: 'Counts, and the first few of everything that waits for the member',
    caller: 'member',
    input: nothing,
    output: home,
    refreshOn: [
      'notification.new',
      'message.new',
      'receipt.updated',
      'notice.updated',
      'approval.updated',
      'event.updated',
      'task.updated',
      'worklog.updated',
      'transfer.updated',
      'transfer.superseded',
      'share.updated',
      'folder.updated',
      'community.updated',
      'member.updated',
    ],
  }),
};
