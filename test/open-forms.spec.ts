import { archive, searchAll } from '@pabal/backend/test/archive';
import { approvalsApi } from '@pabal/contract/approvals';
import { documentsApi } from '@pabal/contract/documents';
import { orgsApi } from '@pabal/contract/orgs';
import { button, expect, pickFiles, shown, test } from './support/fixtures';

async function startRegistering(page) {
  const file = { name: '급여대장.txt', mimeType: 'text/plain', buffer: Buffer.from('pay') };
  await pickFiles(page, button(page, 'Choose a file'), file);
  await expect(button(page, 'Remove 급여대장.txt')).toBeVisible();
}

test('correcting a name does not restore a role that was taken while the form was open', async ({
  pabal,
  open,
}) => {
  const company = await pabal.company();
  const { id } = await company.hire({ role: 'admin' });
  const page = await open(company.admin, `/members/${id}/edit`);
  await page.getByRole('textbox', { name: 'Name' }).fill('김민수');
  await company.admin.call(orgsApi.updateMember, { id, role: 'employee' });

  await button(page, 'Save').click();
  await expect
    .poll(() => company.admin.call(orgsApi.readMember, { id }))
    .toMatchObject({ name: '김민수', role: 'employee' });
});

test('adding a reader does not restore one who was removed while the dialog was open', async ({
  pabal,
  open,
}) => {
  const company = await pabal.company();
  const { admin } = company;
  const [removed, added] = [await company.hire(), await company.hire()];
  const { id } = await archive(admin, { readers: { memberIds: [removed.id] } });
  const page = await open(admin, `/documents/${id}`, { width: 'phone', language: 'ko' });
  await button(page, '열람 범위 변경').click();
  await button(page.getByRole('dialog'), /^구성원/).click();
  await admin.call(documentsApi.setReaders, { id, readers: {} });

  await page.getByRole('checkbox', { name: added.name }).click();
  await button(page, '완료').click();
  await button(page, '저장').click();
  await expect.poll(() => searchAll(added)).toHaveLength(1);
  expect(await searchAll(removed)).toEqual([]);
});

test("edits kept on one device join what another has since saved in a request's draft", async ({
  pabal,
  open,
}) => {
  const company = await pabal.company();
  const requester = await company.hire();
  const draft = { formType: 'expense', title: 'Fair', approverIds: [company.admin.id], draft: true };
  const { id } = await requester.call(approvalsApi.create, { ...draft, body: '<p>1,000,000</p>' });
  const page = await open(requester, `/approvals/${id}`, { width: 'phone' });
  await button(page, 'Edit draft').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Trade fair');
  await button(page, 'Back').click();
  const attachmentIds = [(await requester.upload('quote.txt', '-')).id];
  await requester.call(approvalsApi.replaceDraft, { ...draft, id, body: '<p>4,050,000</p>', attachmentIds });

  await button(page, 'Edit draft').click();
  await button(page, 'Submit').click();
  await expect(button(page, 'Withdraw')).toBeVisible();
  expect(await requester.call(approvalsApi.read, { id })).toMatchObject({
    title: 'Trade fair',
    body: '<p>4,050,000</p>',
    attachmentIds,
  });
});

test('a form that is changed after a lost answer says that the first attempt went through', async ({
  pabal,
  open,
}) => {
  const { admin } = await pabal.company();
  const page = await open(admin, '/documents/new');
  await startRegistering(page);
  await page.route('**/api/documents', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Register').click();
  await expect(button(page, 'Retry')).toBeVisible();

  await page.getByRole('radio', { name: 'Chosen people' }).click();
  await button(page, 'Register').click();
  await expect(shown(page, 'An earlier attempt went through')).toBeVisible();
  expect(await searchAll(admin)).toHaveLength(1);
});

test("a form's Retry goes away when it is submitted again", async ({ pabal, open }) => {
  const page = await open((await pabal.company()).admin, '/documents/new');
  await startRegistering(page);
  await page.route('**/api/documents', (route) => route.abort(), { times: 1 });
  await button(page, 'Register').click();
  await expect(button(page, 'Retry')).toBeVisible();

  await button(page, 'Register').click();
  await expect(shown(page, /Registered as/)).toBeVisible();
  expect(await button(page, 'Retry').count()).toBe(0);
});
