import { contactsApi } from '@pabal/contract/contacts';
import { documentsApi } from '@pabal/contract/documents';
import { transfersApi } from '@pabal/contract/transfers';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { launchSignedIn, press, type } from './support/app';
import { api } from './support/fake-api';
import { SAMPLE_ID } from './support/sample';

describe('the archive', () => {
  test('leads from any version of a superseded document to its correction', async () => {
    const documentId = randomUUID();
    api.answer(documentsApi.read, { correction: { documentId, senderName: '한빛금형협회' } });
    await launchSignedIn(`/documents/${SAMPLE_ID}/versions/1`);
    expect(screen.getByText(/^한빛금형협회 replaced this with a correction/)).toBeVisible();

    await press('Open it');
    expect(screen).toHavePathname(`/documents/${documentId}`);
  });

  test("filters by a result's type that is not on the company's list", async () => {
    api.answer(documentsApi.search, { items: [{ type: '협조전' }] });
    await launchSignedIn('/documents');
    await press('Type');
    await press('협조전', 'radio');
    expect(api.requestsTo(documentsApi.search).at(-1).input.type).toBe('협조전');
  });
});

describe('sending an edited document', () => {
  const standing = { id: randomUUID(), version: 1, isSuperseded: false };
  beforeEach(() => {
    api.answer(documentsApi.read, { latestVersion: 2, correction: null, voided: null });
    api.answer(transfersApi.list, {
      items: [{ id: randomUUID(), version: 2, isSuperseded: false }, standing],
    });
  });

  test('offers to correct an earlier version that stands behind a newer transfer', async () => {
    await launchSignedIn(`/transfers/new?documentId=${SAMPLE_ID}`);
    await press('Correct it');
    expect(screen).toHaveSearchParams({ supersedesId: standing.id });
  });

  test('as a correction names those whom it would miss: other transfers and recalled recipients', async () => {
    api.answer(transfersApi.read, { recalled: 9 });
    await launchSignedIn(`/transfers/new?supersedesId=${SAMPLE_ID}`);
    expect(screen.getByText(/also went out in another transfer/)).toBeVisible();
    expect(screen.getByText(/recalled from 9 recipients/)).toBeVisible();
  });
});

describe('contacts', () => {
  test("added under a group's tab start in that group", async () => {
    api.answer(contactsApi.groups, { items: [{ id: SAMPLE_ID }] });
    await launchSignedIn(`/contacts?groupId=${SAMPLE_ID}`);
    await press('Add');
    await type('Company', '가온전자');
    await type('E-mail', 'jihun@gaon.example');
    await press('Save');
    expect(api.requestsTo(contactsApi.create)).toMatchObject([{ input: { groupIds: [SAMPLE_ID] } }]);
  });

  test('are all listed again once the chosen group is deleted', async () => {
    api.answer(contactsApi.groups, { items: [] });
    api.answer(contactsApi.list, ({ groupId }) => ({ items: groupId ? [] : [{ name: '가온전자' }] }));
    await launchSignedIn(`/contacts?groupId=${SAMPLE_ID}`);
    expect(screen.getByText('가온전자')).toBeVisible();
  });
});
