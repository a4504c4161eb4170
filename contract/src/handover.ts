import * as z from 'zod';
import { endpoint } from './core/endpoint';
import { refusal } from './core/errors';
import { byId, id } from './core/fields';
import { managedMember } from './orgs';

export const handoverErrors = {
  ownSuccessor: refusal(422, 'own_successor', {
    en: 'Choose someone else as the successor',
    ko: '후임자는 다른 구성원으로 지정해 주세요',
  }),
};

const holdings = z.object({
  member: managedMember,
  folders: z.number(),
  approvals: z.number(),
  workLogs: z.number(),
  tasks: z.number(),
  events: z.number(),
  /** Given by other companies. These end instead of moving. */
  receivedShares: z.number(),
});
export type Holdings = z.output<typeof holdings>;

export const handoverApi = {
  preview: endpoint({
    method: 'GET',
    path: '/members/:id/handover',
    summary: 'What removing a member would move to a successor, and what it would end',
    caller: 'admin',
    input: byId,
    output: holdings,
  }),
  removeMember: endpoint({
    method: 'POST',
    path: '/members/:id/remove',
    summary: 'Ends a member’s access at once, and gives their open work to a successor',
    caller: 'admin',
    input: byId.extend({ successorId: id }),
    output: managedMember,
  }),
};
