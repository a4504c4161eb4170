import { rm, writeFile } from 'node:fs/promises';
import { communityOf } from '@pabal/backend/test/community';
import { filesApi } from '@pabal/contract/files';
import { messagesApi } from '@pabal/contract/messages';
import { pick, textbox } from './support/composing';
import { button, expect, pickFiles, shown, test } from './support/fixtures';
import { fetchedBy, goOffline } from './support/offline';

const inboxOf = async (person) => (await person.call(messagesApi.list)).items;
const subjectsIn = async (person) => (await inboxOf(person)).map(({ subject }) => subject).sort();

async function compose(page, subject) {
  await button(page, 'New message').first().click();
  await pick(page, 'To', ['Ann']);
  await textbox(page, 'Subject').fill(subject);
}

async function atMessages({ pabal, open }) {
  const { admin, hire } = await pabal.company();
  return { ann: await hire({ name: 'Ann' }), page: await open(admin, '/messages') };
}

test('acceptance 12: a message sent offline is queued, then delivered and shown in Sent', async ({
  pabal,
  open,
}) => {
  const { ann, page } = await atMessages({ pabal, open });
  await goOffline(page);
  await compose(page, 'From the plane');
  await textbox(page, 'Body').fill('Landing at six.');
  await button(page, 'Send').click();
  await expect(button(page, /^From the plane.*Queued/)).toBeVisible();
  await expect(shown(page, 'cannot be reached')).toBeHidden();
  expect(await inboxOf(ann)).toEqual([]);

  await page.context().setOffline(false);
  await expect(shown(page, '(0/1)')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Sent', selected: true })).toBeVisible();
  await expect(shown(page, 'Queued')).toBeHidden();
  expect(await subjectsIn(ann)).toEqual(['From the plane']);
});

test('a queued message keeps its attachment over a restart, and goes once although an answer is lost', async ({
  pabal,
  open,
}, testInfo) => {
  const { ann, page } = await atMessages({ pabal, open });
  const original = testInfo.outputPath('quote.txt');
  await writeFile(original, '1,200 won each');
  await page.route('**/api/files', (route) => route.fulfill({ status: 500 }));
  await compose(page, 'Quote');
  await pickFiles(page, button(page, 'Add files'), original);
  await expect(shown(page, 'quote.txt')).toBeVisible();
  await button(page, 'Send').click();
  await expect(button(page, /^Quote.*Queued/)).toBeVisible();

  await rm(original);
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.route('**/api/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.goto('/messages?box=drafts');
  await expect(shown(page, 'What was waiting has been sent')).toBeVisible();
  await expect(shown(page, 'No drafts')).toBeVisible();

  const [{ id }, ...repeats] = await inboxOf(ann);
  const { attachments } = await ann.call(messagesApi.read, { id });
  expect(repeats).toEqual([]);
  expect(await (await ann.request(filesApi.download, { id: attachments[0].id })).text()).toBe(
    '1,200 won each',
  );
});

test('a send stays queued through a 401, a 429 and a 500, and then goes once', async ({ pabal, open }) => {
  const { ann, page } = await atMessages({ pabal, open });
  for (const status of [401, 429, 500]) {
    await page.route('**/api/messages', (route) => route.fulfill({ status }));
    await compose(page, `Met ${status}`);
    await button(page, 'Send').click();
    await expect(button(page, new RegExp(`^Met ${status}.*Queued`))).toBeVisible();
  }

  await page.unrouteAll();
  await page.reload();
  await expect(shown(page, '(0/1)')).toHaveCount(3);
  expect(await subjectsIn(ann)).toEqual(['Met 401', 'Met 429', 'Met 500']);
});

test('a refused send returns to drafts with the reason', async ({ pabal, open }) => {
  const company = await pabal.company();
  const ann = await pabal.outsider({ name: 'Ann' });
  const community = await communityOf(company, ann);
  const page = await open(company.admin, '/messages');
  await goOffline(page);
  await compose(page, 'Too late');
  await button(page, 'Send').click();
  await community.remove(ann);
  await page.context().setOffline(false);

  await page.getByRole('tab', { name: 'Drafts' }).click();
  await button(page, /^Too late.*A recipient has left.*Not sent/).click();
  await expect(textbox(page, 'Subject')).toHaveValue('Too late');
});

test('a form that shows a queued message closes when the queue sends it', async ({ pabal, open }) => {
  const { page } = await atMessages({ pabal, open });
  await goOffline(page);
  await compose(page, 'Once only');
  await button(page, 'Send').click();
  await button(page, /^Once only.*Queued/).click();
  await expect(shown(page, 'This is waiting to be sent')).toBeVisible();

  await page.context().setOffline(false);
  await expect(shown(page, '(0/1)')).toBeVisible();
  await expect(button(page, 'Send')).toBeHidden();
});

test('a draft that is open in two tabs keeps what is typed in each', async ({ pabal, open }) => {
  const { page } = await atMessages({ pabal, open });
  await compose(page, 'Quote');
  await expect(page).toHaveURL(/draft=/);
  const other = await page.context().newPage();
  await other.goto(page.url());

  await textbox(other, 'Body').fill('Written in the second tab');
  await expect(textbox(page, 'Body')).toHaveValue('Written in the second tab');
  await textbox(page, 'Subject').fill('Final quote');
  await expect(textbox(other, 'Subject')).toHaveValue('Final quote');
  await expect(textbox(other, 'Body')).toHaveValue('Written in the second tab');
});

test('two tabs keep each other’s drafts, and each queued message goes once', async ({ pabal, open }) => {
  const { ann, page } = await atMessages({ pabal, open });
  await expect(shown(page, 'No messages yet')).toBeVisible();
  const other = await page.context().newPage();
  await other.goto('/messages');
  await goOffline(other);

  await compose(page, 'First tab');
  await compose(other, 'Second tab');
  for (const tab of [page, other]) await button(tab, 'Send').click();
  for (const tab of [page, other]) await expect(shown(tab, 'Queued')).toHaveCount(2);
  await compose(other, 'Unfinished');

  await page.context().setOffline(false);
  await expect(shown(page, '(0/1)')).toHaveCount(2);
  await page.getByRole('tab', { name: 'Drafts' }).click();
  await expect(button(page, /^Unfinished.*Draft/)).toBeVisible();
  expect(await subjectsIn(ann)).toEqual(['First tab', 'Second tab']);
});

test('the rich-text editor works offline without having been opened before', async ({ pabal, open }) => {
  const { admin } = await pabal.company();
  const page = await open(admin, '/notices');
  await expect
    .poll(async () => (await fetchedBy(page)).filter((url) => url.endsWith('.js')).length)
    .toBeGreaterThan(await page.locator('script[defer]').count());
  await goOffline(page);
  await button(page, 'New notice').first().click();
  await textbox(page, 'Title').fill('Power cut');
  await textbox(page, 'Body').fill('Back at noon.');
  await button(page, 'Post').click();
  await expect(button(page, /^Power cut.*Queued/)).toBeVisible();

  await page.context().setOffline(false);
  await button(page, new RegExp(`^Power cut ${admin.name}`)).click();
  await expect(shown(page, 'Back at noon.')).toBeVisible();
});
