import { communityOf } from '@pabal/backend/test/community';
import { pick, textbox, textFile } from './support/composing';
import { button, expect, pickFiles, shown, test } from './support/fixtures';

test('acceptance 4: one of three opens a message, and the chip lists who has and who has not', async ({
  pabal,
  open,
}) => {
  const { admin, hire } = await pabal.company();
  const inbox = await open(await hire({ name: 'Ann' }), '/messages');
  await Promise.all([hire({ name: 'Bob' }), hire({ name: 'Cho' })]);
  await expect(shown(inbox, 'No messages yet')).toBeVisible();

  const page = await open(admin, '/messages');
  await button(page, 'New message').first().click();
  await pick(page, 'To', ['Ann', 'Bob', 'Cho']);
  await textbox(page, 'Subject').fill('Stock count');
  await textbox(page, 'Body').fill('We count on Friday.');
  await button(page, 'Send').click();
  await expect(shown(page, '(0/3)')).toBeVisible();

  await button(inbox, /^Stock count/).click();
  await expect(shown(inbox, 'We count on Friday.')).toBeVisible();

  await shown(page, '(1/3)').click();
  await expect(page.getByRole('group', { name: 'Confirmed', exact: true })).toContainText(
    /^Confirmed1.*Ann.*\d\d:\d\d$/,
  );
  await expect(page.getByRole('group', { name: 'Not confirmed' })).toContainText(/^Not confirmed2.*Bob.*Cho/);
});

test('a message reaches a department and a community member, shows markup as text, and is answered', async ({
  pabal,
  open,
}) => {
  const company = await pabal.company();
  await company.hire({ name: 'Ann', deptId: await company.department('Sales') });
  const guest = await pabal.outsider({ name: 'Guest' });
  await communityOf(company, guest);
  const markup = '<img src=x onerror=alert(1)>';

  const page = await open(company.admin, '/messages/new');
  await button(page, 'Send').click();
  await expect(shown(page, 'Choose who gets it')).toBeVisible();
  await pick(page, 'Departments', ['Sales']);
  await expect(shown(page, 'Choose who gets it')).toBeHidden();
  await pick(page, 'To', ['Ann', 'Guest']);
  await textbox(page, 'Subject').fill(markup);
  await pickFiles(page, button(page, 'Add files'), textFile(`${markup}.txt`, 'prices'));
  await expect(shown(page, `${markup}.txt`)).toBeVisible();
  await button(page, 'Send').click();
  await expect(shown(page, '(0/2)')).toBeVisible();

  const phone = await open(guest, '/messages', { width: 'phone', language: 'ko' });
  await shown(phone, markup).click();
  await expect(shown(phone, `${markup}.txt`)).toBeVisible();
  await button(phone, '답장').click();
  await textbox(phone, '내용').fill('잘 받았습니다.');
  await button(phone, '보내기').click();
  await expect(shown(phone, '(0/1)')).toBeVisible();

  await page.getByRole('tab', { name: 'Inbox' }).click();
  await button(page, /^Re: <img/).click();
  await expect(shown(page, '잘 받았습니다.')).toBeVisible();
});
