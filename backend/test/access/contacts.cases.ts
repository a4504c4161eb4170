import { contactsApi } from '@pabal/contract/contacts';
import { anyStaff } from './strangers';

const details = { company: 'Hidden Client', email: 'buyer@client.example' };

/** The whole company shares the book, so a colleague may call unless `openTo` says otherwise. */
const onBook =
  (arrange) =>
  async ({ host }) => {
    const group = await host.admin.call(contactsApi.createGroup, { name: 'Key accounts' });
    const contact = await host.admin.call(contactsApi.create, { ...details, groupIds: [group.id] });
    return {
      as: host.admin,
      openTo: ['colleague'],
      companyWide: true,
      secrets: [contact.email, group.name],
      ...arrange({ contact, group }),
    };
  };

async function withRosterFile({ host }) {
  const file = await host.admin.upload('roster.csv', `Company,E-mail\n${details.company},${details.email}`);
  return { as: host.admin, input: { fileId: file.id }, secrets: [details.email] };
}

export const cases = [
  [contactsApi.list, onBook(({ group }) => ({ input: { groupId: group.id }, openTo: anyStaff }))],
  [contactsApi.all, onBook(() => ({ openTo: anyStaff }))],
  [contactsApi.read, onBook(({ contact }) => ({ input: { id: contact.id } }))],
  [
    contactsApi.create,
    async ({ partner }) => {
      const group = await partner.admin.call(contactsApi.createGroup, { name: 'Key accounts' });
      return { as: partner.admin, input: { ...details, groupIds: [group.id] } };
    },
  ],
  [contactsApi.replace, onBook(({ contact }) => ({ input: { ...details, id: contact.id } }))],
  [contactsApi.remove, onBook(({ contact }) => ({ input: { id: contact.id }, openTo: [] }))],
  [contactsApi.previewRoster, withRosterFile],
  [contactsApi.importRoster, withRosterFile],
  [contactsApi.groups, onBook(() => ({ openTo: anyStaff }))],
  [
    contactsApi.createGroup,
    ({ partner }) => ({ as: partner.admin, input: { name: 'New' }, openTo: anyStaff }),
  ],
  [
    contactsApi.changeGroup,
    onBook(({ group, contact }) => ({ input: { id: group.id, addIds: [contact.id] } })),
  ],
  [contactsApi.removeGroup, onBook(({ group }) => ({ input: { id: group.id }, openTo: [] }))],
];
