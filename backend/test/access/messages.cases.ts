import { filesApi } from '@pabal/contract/files';
import { messagesApi } from '@pabal/contract/messages';
import { receiptsApi } from '@pabal/contract/receipts';
import { anyMember } from './strangers';

const withMessage =
  (caller, inputOf, openTo = []) =>
  async ({ host }) => {
    const people = { sender: host.admin, recipient: await host.hire() };
    const file = await people.sender.upload('salary.txt', 'salary table');
    const message = await people.sender.call(messagesApi.send, {
      memberIds: [people.recipient.id],
      subject: 'salary',
      attachmentIds: [file.id],
    });
    return { as: people[caller], input: inputOf(message), openTo, secrets: ['salary', message.id] };
  };

export const cases = [
  [messagesApi.list, withMessage('recipient', () => ({ box: 'inbox' }), anyMember)],
  [messagesApi.list, withMessage('sender', () => ({ box: 'sent' }), anyMember)],
  [messagesApi.read, withMessage('recipient', ({ id }) => ({ id }))],
  [
    messagesApi.send,
    withMessage('recipient', ({ senderId, attachmentIds }) => ({
      memberIds: [senderId],
      subject: 'Copy',
      attachmentIds,
    })),
  ],
  [messagesApi.recipients, withMessage('sender', ({ id }) => ({ id, state: 'not-confirmed' }))],
  [receiptsApi.open, withMessage('recipient', ({ id }) => ({ itemType: 'message', itemId: id }))],
  [filesApi.download, withMessage('recipient', ({ attachmentIds: [id] }) => ({ id }))],
];
