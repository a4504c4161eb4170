import { filesApi } from '@pabal/contract/files';
import { noticesApi } from '@pabal/contract/notices';
import { receiptsApi } from '@pabal/contract/receipts';
import { anyStaff } from './strangers';

const withNotice =
  (inputOf, openTo = []) =>
  async ({ host }) => {
    const file = await host.admin.upload('bonus.txt', 'bonus table');
    const notice = await host.admin.call(noticesApi.create, { title: 'bonus', attachmentIds: [file.id] });
    return {
      as: host.admin,
      input: inputOf(notice),
      openTo,
      secrets: ['bonus', notice.id],
      companyWide: true,
    };
  };

export const cases = [
  [noticesApi.list, withNotice(() => ({}), anyStaff)],
  [noticesApi.read, withNotice(({ id }) => ({ id }), ['colleague'])],
  [noticesApi.create, withNotice(({ attachmentIds }) => ({ title: 'Copy', attachmentIds }))],
  [noticesApi.update, withNotice(({ id }) => ({ id, pinned: true }))],
  [noticesApi.delete, withNotice(({ id }) => ({ id }))],
  [noticesApi.recipients, withNotice(({ id }) => ({ id, state: 'not-confirmed' }))],
  [receiptsApi.open, withNotice(({ id }) => ({ itemType: 'notice', itemId: id }), ['colleague'])],
  [filesApi.download, withNotice(({ attachmentIds: [id] }) => ({ id }), ['colleague'])],
];
