import { orgsApi } from '@pabal/contract/orgs';
import { invited, newAddress } from '../mailed-codes';
import { anyMember } from './strangers';

const onOneself =
  (input) =>
  ({ host }) => ({ as: host.admin, input, openTo: anyMember, secrets: [host.admin.id] });

const onInvitee =
  (input) =>
  async ({ pabal, host }) => {
    const { id, email } = await invited(pabal, host.admin);
    return { as: host.admin, input: { ...input, id }, secrets: [email] };
  };

const onDepartment =
  (inputFor, more = {}) =>
  async ({ host }) => ({
    as: host.admin,
    input: inputFor(await host.department('Skunkworks')),
    secrets: ['Skunkworks'],
    ...more,
  });

export const cases = [
  [orgsApi.memberships, onOneself({})],
  [orgsApi.updateProfile, onOneself({ name: 'Renamed' })],
  [orgsApi.setLanguage, onOneself({ language: 'ko' })],
  [
    orgsApi.updateOrg,
    ({ host }) => ({
      as: host.admin,
      input: { orgName: 'Renamed', bizNumber: '123-45-67891', kind: 'union' },
      openTo: ['otherAdmin'],
    }),
  ],
  [
    orgsApi.listMembers,
    ({ host }) => ({ as: host.admin, openTo: ['otherAdmin'], secrets: [host.admin.email] }),
  ],
  [orgsApi.readMember, onInvitee({})],
  [orgsApi.updateMember, onInvitee({ role: 'admin' })],
  [
    orgsApi.invite,
    onDepartment((deptId) => ({ email: newAddress(), name: 'Newcomer', role: 'admin', deptId })),
  ],
  [orgsApi.resendInvite, onInvitee({})],
  [orgsApi.cancelInvite, onInvitee({})],
  [orgsApi.listDepartments, onDepartment(() => ({}), { openTo: ['otherAdmin'] })],
  [orgsApi.createDepartment, onDepartment((parentId) => ({ name: 'Below', parentId }))],
  [orgsApi.updateDepartment, onDepartment((id) => ({ id, name: 'Renamed' }))],
  [orgsApi.deleteDepartment, onDepartment((id) => ({ id }))],
];
