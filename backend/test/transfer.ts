import { receiptsApi } from '@pabal/contract/receipts';
import { transfersApi } from '@pabal/contract/transfers';
import { archive } from './archive';

export const archiveLetter = (author, details = {}) =>
  archive(author, { title: '정기총회 개최 안내', type: '공문', name: 'letter.txt', ...details });

/** A company goes by its code, and a text or a person by e-mail. Anything else is an address already. */
function addressOf(party) {
  if (typeof party === 'string') return { email: party };
  if (party.admin) return { orgCode: party.code };
  return party.actor ? { email: party.email, name: party.name } : party;
}

/** Sends a new letter, or the document that `input` names. */
export const sendLetter = async (sender, parties, input = {}) =>
  sender.call(transfersApi.send, {
    to: parties.map(addressOf),
    ...input,
    documentId: input.documentId ?? (await archiveLetter(sender)).id,
  });

export const openAs = (person, { id }) => person.call(receiptsApi.open, { itemType: 'document', itemId: id });

export const readAs = (person, { id }) => person.call(transfersApi.read, { id });

export const boxOf = async (person, box, filters = {}) =>
  (await person.call(transfersApi.list, { box, ...filters })).items;

export async function recipientsOf(sender, { id }, state = undefined, cursor = undefined) {
  const { items, nextCursor } = await sender.call(transfersApi.recipients, { id, state, cursor });
  return nextCursor ? [...items, ...(await recipientsOf(sender, { id }, state, nextCursor))] : items;
}
