import { handoverApi } from '@pabal/contract/handover';
import { homeApi } from '@pabal/contract/home';
import { busyMember } from '../busy-member';
import { anyMember } from './strangers';

async function aboutALeaver({ host }) {
  const { id, name } = await host.hire();
  return { as: host.admin, input: { id, successorId: host.admin.id }, secrets: [name] };
}

export const cases = [
  [
    homeApi.read,
    async ({ pabal }) => {
      const { member, approval, task, folder } = await busyMember(pabal);
      return { as: member, openTo: anyMember, secrets: [approval.id, task.id, folder.id] };
    },
  ],
  [handoverApi.preview, aboutALeaver],
  [handoverApi.removeMember, aboutALeaver],
];
