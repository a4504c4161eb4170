import { contactsApi } from '@pabal/contract/contacts';
import { expect, test } from 'vitest';
import { pabalForFile } from '../../test/harness';

const pabal = await pabalForFile();
const hanul = {
  company: '한울상사',
  person: '조은비',
  email: ' Eunbi@Hanul.example',
  mobile: '010.2345.6789',
};
const namesFound = async (person, input) =>
  (await person.call(contactsApi.list, input)).items.map(({ name }) => name);

test('a contact is stored tidied, and found by name, address or number as people type it', async () => {
  const { admin } = await pabal.company();
  await admin.call(contactsApi.create, { person: '100% 오태식', fax: '02-555-0101' });
  expect(await admin.call(contactsApi.create, hanul)).toMatchObject({
    name: '한울상사',
    email: 'eunbi@hanul.example',
    mobile: '+821023456789',
  });

  for (const q of ['한울', '은비', 'HANUL', '010-2345'])
    expect(await namesFound(admin, { q })).toEqual(['한울상사']);
  expect(await namesFound(admin, { q: '%' })).toEqual(['100% 오태식']);
  await expect(admin.call(contactsApi.create, hanul)).rejects.toMatchObject({ code: 'contact_exists' });
});

test.for([
  ['company', { email: 'a@hanul.example' }],
  ['email', { company: '한울상사' }],
  ['mobile', { company: '한울상사', mobile: '010-2345-678' }],
  ['orgCode', { company: '한울상사', orgCode: '123-45-67891' }],
])('a fault in %s is reported beside it', async ([field, details]) => {
  const { admin } = await pabal.company();
  await expect(admin.call(contactsApi.create, details)).rejects.toMatchObject({
    status: 422,
    fields: { [field]: expect.any(String) },
  });
});

test('a group filters the book, and deleting it keeps its contacts', async () => {
  const { admin } = await pabal.company();
  const { id } = await admin.call(contactsApi.createGroup, { name: '고객사' });
  const contact = await admin.call(contactsApi.create, hanul);
  const other = await admin.call(contactsApi.create, { ...hanul, company: '가온전자', groupIds: [id] });
  await expect(admin.call(contactsApi.createGroup, { name: '고객사' })).rejects.toMatchObject({
    status: 409,
  });

  expect(await admin.call(contactsApi.changeGroup, { id, addIds: [contact.id] })).toMatchObject({
    size: 2,
  });
  await admin.call(contactsApi.changeGroup, { id, removeIds: [other.id] });
  expect(await namesFound(admin, { groupId: id })).toEqual(['한울상사']);
  await admin.call(contactsApi.removeGroup, { id });
  expect(await namesFound(admin, {})).toEqual(['가온전자', '한울상사']);
});
