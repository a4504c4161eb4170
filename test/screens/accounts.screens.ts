import { inviteMember } from '@pabal/backend/auth/invites';
import { linkTo, newAddress } from '@pabal/backend/test/mailed-codes';
import { linkPath } from '@pabal/contract/links';
import { mailed } from '../support/fixtures';

export async function screens({ pabal, demo }) {
  const { admin, clerk, departments } = demo.trader;
  const invitee = {
    email: newAddress(),
    name: '임수진',
    role: 'employee',
    deptId: departments.overseas,
  };
  const inviteeId = await inviteMember(pabal.ctx, admin, invitee);
  await pabal.runJobs();
  const { kind, id } = await linkTo(await pabal.company({ name: '동부기계협동조합' }), 'owner@daon.example');

  return [
    { name: 'sign-in', path: '/sign-in' },
    { name: 'sign-in-company', path: '/sign-in?by=company' },
    { name: 'sign-up', path: '/sign-up' },
    { name: 'reset-password', path: '/reset-password' },
    { name: 'invite-code', path: '/invite' },
    { name: 'invite', path: await mailed(pabal, invitee.email, /\/invite\/\w+/) },
    { name: 'mailed-link', path: linkPath(kind, id) },
    { name: 'mailed-link-other-address', as: admin, path: linkPath(kind, id) },
    { name: 'more', as: admin, path: '/more' },
    { name: 'more-outsider', as: demo.outsider, path: '/more' },
    { name: 'profile', as: admin, path: '/more/profile' },
    { name: 'organization', as: admin, path: '/more/organization' },
    { name: 'password', as: admin, path: '/more/password' },
    { name: 'notification-settings', as: admin, path: '/more/notifications' },
    { name: 'notifications', as: admin, path: '/notifications' },
    { name: 'members', as: admin, path: '/members' },
    { name: 'member-invited', as: admin, path: `/members/${inviteeId}` },
    { name: 'member-new', as: admin, path: '/members/new' },
    { name: 'member-edit', as: admin, path: `/members/${clerk.memberId}/edit` },
    { name: 'departments', as: admin, path: '/departments' },
  ];
}
