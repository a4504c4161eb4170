import memoize from 'lodash/memoize.js';
import { expect } from './fixtures';

const requestsUnderWay = memoize((page) => {
  const requests = new Set();
  page.on('request', (request) => requests.add(request));
  for (const end of ['requestfinished', 'requestfailed']) page.on(end, (request) => requests.delete(request));
  return requests;
});

// As after Back or Forward, the router builds the app afresh, and the browser need not parse it again.
function jumpTo(path) {
  document.title = '';
  history.pushState(null, '', path);
  dispatchEvent(new PopStateEvent('popstate'));
}

const afterLayout = () =>
  new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));

/** Shows a screen, and waits until it has loaded. */
export async function visit(page, path) {
  const requests = requestsUnderWay(page);
  await (page.url() === 'about:blank' ? page.goto(path) : page.evaluate(jumpTo, path));
  await expect(async () => {
    expect(await page.title()).toMatch(/ · (Pabal|파발)$/);
    // What waits to be measured, such as a viewer's pages, asks for its content a frame later.
    await page.evaluate(afterLayout);
    expect([...requests].map((request) => request.url())).toEqual([]);
    expect(await page.getByRole('progressbar', { name: /^(Loading|불러오는 중)$/ }).count()).toBe(0);
  }, path).toPass({ intervals: [100], timeout: 30_000 });
}
