import { archive, replaceFile, searchAll } from '@pabal/backend/test/archive';
import { documentsApi } from '@pabal/contract/documents';
import { hwpFile } from '@pabal/dev/demo/office-files';
import { button, expect, pickFiles, shown, test } from './support/fixtures';

const textFile = (name, text) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

for (const width of ['phone', 'pc']) {
  test(`an HWP is registered, then found by two syllables of a clause and read: ${width}`, async ({
    pabal,
    open,
  }) => {
    const { admin } = await pabal.company();
    await archive(admin, { title: 'Lease', tags: ['supplier'] });
    const page = await open(admin, '/documents', { width });

    await button(page, 'Register').click();
    const buffer = await hwpFile(['공급계약서', '납품이 늦으면 지체상금을 낸다.']);
    await pickFiles(page, button(page, 'Choose a file'), { name: '공급계약서.hwp', mimeType: '', buffer });
    await expect(field(page, 'Title')).toHaveValue('공급계약서');
    await page.getByRole('combobox', { name: 'Type' }).selectOption('Contract');
    await button(page, 'Add the tag supplier').click();
    await field(page, 'Tags').fill('moulds, half typed');
    await button(page, 'Register').click();
    for (const tag of ['supplier', 'moulds', 'half typed'])
      await expect(button(page, `Show documents tagged ${tag}`)).toBeVisible();

    await page.goto('/documents');
    await page.getByRole('searchbox').fill('체상');
    await expect(page.getByTestId('match')).toHaveText(['체상'], { timeout: 30_000 });
    await button(page, 'Type').click();
    await page.getByRole('radio', { name: 'Contract' }).click();
    await expect(page).toHaveURL(/type=Contract/);
    await page.reload();
    await expect(button(page, 'Type: Contract')).toBeVisible();
    await button(page, /지체상금/).click();
    await button(page, 'Read').click();
    await expect(page.getByRole('img', { name: /Page 1/ }).first()).toBeVisible({ timeout: 30_000 });
  });
}

test('a stale edit keeps its input, shows what the other person changed, and keeps that too', async ({
  pabal,
  open,
}) => {
  const company = await pabal.company();
  const manager = await company.hire({ role: 'manager', name: 'Junho' });
  const { id } = await archive(company.admin, { title: 'Price list', content: 'pay within 30 days' });
  const page = await open(company.admin, `/documents/${id}`, { width: 'phone' });

  await button(page, 'Edit').click();
  await pickFiles(page, button(page, 'Choose a file'), textFile('revised.txt', 'pay within 45 days'));
  await expect(button(page, 'Remove revised.txt')).toBeVisible();
  await field(page, 'What changed').fill('Longer terms');
  await manager.call(documentsApi.addVersion, { id, baseVersion: 1, title: 'Price list, spring' });
  await button(page, 'Save version 2').click();

  await expect(shown(page, 'Junho saved version 2 while you were editing')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Price list, spring');
  await button(page, 'Save version 3').click();

  await page.getByRole('tab', { name: 'Version history (3)' }).click();
  const third = page.getByRole('group', { name: 'Version 3' });
  await expect(third).toContainText('Longer terms');
  await button(third, 'Compare text').click();
  await expect(page.getByTestId('added').filter({ hasText: '45' })).toBeVisible({ timeout: 30_000 });
  await expect(page.getByTestId('removed').filter({ hasText: '30' })).toBeVisible();
});

test('an earlier version is opened from the history, exported and restored', async ({ pabal, open }) => {
  const { admin } = await pabal.company();
  const first = await archive(admin, { title: 'First wording', docNumber: 'A-1', content: 'one' });
  await replaceFile(admin, first, { title: 'Second wording', content: 'two' });
  const page = await open(admin, '/documents', { width: 'pc' });

  await button(page, /Second wording/).click();
  await page.getByRole('tab', { name: 'Version history' }).click();
  await button(page.getByRole('group', { name: 'Version 1' }), 'Details').click();
  await expect(shown(page, first.file.sha256)).toBeVisible();
  await button(page, 'Open this version').click();
  await expect(shown(page, 'This is an earlier version')).toBeVisible();

  await button(page, 'Print/PDF').click();
  await page.getByRole('switch', { name: 'Add a record sheet' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 30_000 }),
    button(page, 'Save as PDF').click(),
  ]);
  expect(download.suggestedFilename()).toBe('A-1 First wording v1.pdf');

  await button(page, 'Restore').click();
  await button(page.getByRole('dialog'), 'Restore').click();
  await expect(page.getByRole('group', { name: 'Version 3' })).toContainText('Restored from version 1');
  await expect(button(page, /First wording/)).toBeVisible();
});

test('dropped files are each registered under their names, except copies of each other or of what is archived', async ({
  pabal,
  open,
}) => {
  const { admin } = await pabal.company();
  await archive(admin, { title: 'Old minutes', content: 'known bytes' });
  const page = await open(admin, '/documents', { width: 'pc' });

  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    for (const [name, text] of [
      ['1월 회의록.txt', 'one'],
      ['v1.2 회의록.txt', 'two'],
      ['v1.2 회의록 (1).txt', 'two'],
      ['copy.txt', 'known bytes'],
    ])
      transfer.items.add(new File([text], name));
    return transfer;
  });
  await button(page, /Old minutes/).dispatchEvent('drop', { dataTransfer });
  const dialog = page.getByRole('dialog', { name: 'Register 4 documents' });
  await dialog.getByRole('combobox', { name: 'Type' }).selectOption('Minutes');
  await button(dialog, 'Register').click();

  await expect(shown(page, /Skipped copy.txt: it is already in .* Old minutes/)).toBeVisible();
  await expect(shown(page, /Skipped v1\.2 회의록/)).toBeVisible();
  for (const title of [/^1월 회의록 /, /^v1\.2 회의록 /]) await expect(button(page, title)).toBeVisible();
  expect(await searchAll(admin, { type: 'Minutes' })).toHaveLength(2);
});

test("restricting takes a document off a colleague's screen, and a void one stays on record", async ({
  pabal,
  open,
}) => {
  const company = await pabal.company();
  const { id } = await archive(company.admin, { title: '급여대장' });
  const colleague = await open(await company.hire(), `/documents/${id}`, { width: 'pc' });
  await expect(shown(colleague, '급여대장')).toHaveCount(2);
  const page = await open(company.admin, `/documents/${id}`, { width: 'phone', language: 'ko' });

  await button(page, '열람 범위 변경').click();
  await page.getByRole('radio', { name: '부서·구성원 지정' }).click();
  await button(page, '저장').click();
  await expect(shown(colleague, '급여대장')).toHaveCount(0);

  await button(page, '무효 처리').click();
  await field(page, '사유').fill('중복 등록');
  await button(page.getByRole('dialog'), '무효 처리').click();
  await expect(shown(page, /사유: 중복 등록/)).toBeVisible();
  await button(page, '뒤로').click();
  await expect(shown(page, '보관된 문서가 없습니다')).toBeVisible();
  await page.getByRole('checkbox', { name: '무효' }).click();
  await expect(button(page, /급여대장/)).toBeVisible();
});
