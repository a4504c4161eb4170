import { expect, shown } from './fixtures';

export const fetchedBy = (page) =>
  page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));

const keptAtHand = [/\/directory$/, /\/community-members$/, /\/suggestions$/, /\/projects\?/, /\.ttf$/];

/** Lets the app fetch what it always does at sign-in, then cuts the network. */
export async function goOffline(page) {
  const needed = keptAtHand.map((url) => expect.stringMatching(url));
  await expect.poll(() => fetchedBy(page)).toEqual(expect.arrayContaining(needed));
  await page.context().setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
}
