import { filesApi } from '@pabal/contract/files';
import { peopleApi } from '@pabal/contract/people';
import { sessionsApi } from '@pabal/contract/sessions';
import { systemApi } from '@pabal/contract/system';
import { multipartOf } from '@pabal/dev/api-client';
import { anyMember, anyone, anyStaff } from './strangers';

const holdingRefreshToken = ({ pabal, host }) => ({
  as: pabal.nobody,
  input: { refreshToken: host.admin.session.refreshToken },
  openTo: anyone,
});

export const cases = [
  [systemApi.health, ({ pabal }) => ({ as: pabal.nobody, openTo: anyone })],
  [
    systemApi.createTicket,
    ({ host }) => ({ as: host.admin, input: { url: '/files/any' }, openTo: anyMember }),
  ],
  [sessionsApi.refresh, holdingRefreshToken],
  [sessionsApi.logout, holdingRefreshToken],
  [sessionsApi.me, ({ host }) => ({ as: host.admin, openTo: anyMember, secrets: [host.admin.id] })],
  [
    peopleApi.directory,
    ({ host }) => ({ as: host.admin, openTo: anyStaff, secrets: [host.admin.id], companyWide: true }),
  ],
  [
    filesApi.upload,
    ({ host }) => ({ as: host.admin, init: { body: multipartOf('a.txt', 'a') }, openTo: anyMember }),
  ],
  [
    filesApi.download,
    async ({ host }) => {
      const { id } = await host.admin.upload('payroll.txt', 'confidential');
      return { as: host.admin, input: { id }, secrets: ['payroll', 'confidential'] };
    },
  ],
];
