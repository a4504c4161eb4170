import { filesApi } from '@pabal/contract/files';
import { receiptsApi } from '@pabal/contract/receipts';
import { transfersApi } from '@pabal/contract/transfers';
import { archiveLetter, recipientsOf, sendLetter } from '../transfer';
import { anyMember, anyStaff } from './strangers';

/** Arranges a transfer from the host to the partner and to one outside person. */
const onTransfer =
  (arrange = (_sent) => ({})) =>
  async ({ pabal, host, partner }) => {
    const guest = await pabal.outsider();
    const transfer = await sendLetter(host.admin, [partner, guest], { note: 'private note' });
    const row = (await recipientsOf(host.admin, transfer)).find(({ email }) => email);
    return {
      as: host.admin,
      input: { id: transfer.id },
      secrets: [transfer.id, transfer.title, transfer.note, partner.name, guest.email],
      ...arrange({ transfer, row, partner, guest }),
    };
  };

async function sending({ host, partner }) {
  const { id, title } = await archiveLetter(host.admin);
  return { as: host.admin, input: { documentId: id, to: [{ orgCode: partner.code }] }, secrets: [title] };
}

export const cases = [
  [transfersApi.list, onTransfer(({ partner }) => ({ as: partner.admin, input: {}, openTo: anyMember }))],
  [transfersApi.list, onTransfer(() => ({ input: { box: 'outbox' }, openTo: anyMember }))],
  [transfersApi.list, onTransfer(() => ({ input: { box: 'not-received' }, openTo: anyMember }))],
  [transfersApi.read, onTransfer()],
  [transfersApi.correspondents, onTransfer(() => ({ input: {}, openTo: anyStaff, companyWide: true }))],
  [transfersApi.preview, sending],
  [transfersApi.send, sending],
  [transfersApi.recipients, onTransfer()],
  [transfersApi.remind, onTransfer()],
  [transfersApi.resend, onTransfer()],
  [transfersApi.recallUnopened, onTransfer()],
  [transfersApi.exportList, onTransfer()],
  [transfersApi.exportReport, onTransfer()],
  [transfersApi.recall, onTransfer(({ row }) => ({ input: { id: row.id } }))],
  [
    transfersApi.readdress,
    onTransfer(({ row }) => ({ input: { id: row.id, to: { email: 'right@test.example' } } })),
  ],
  [transfersApi.accept, onTransfer(({ row, guest }) => ({ as: guest, input: { id: row.id } }))],
  [
    receiptsApi.open,
    onTransfer(({ transfer, partner }) => ({
      as: partner.admin,
      input: { itemType: 'document', itemId: transfer.id },
    })),
  ],
  [filesApi.download, onTransfer(({ transfer, guest }) => ({ as: guest, input: { id: transfer.fileId } }))],
];
