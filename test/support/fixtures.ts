import { fileURLToPath } from 'node:url';
import { startPabal } from '@pabal/backend/test/server';
import { signInBrowser } from '@pabal/dev/browser-sign-in';
import { signInAs } from '@pabal/dev/people';
import { standInCarriers } from '@pabal/dev/stand-ins/carriers';
import { test as base, expect } from '@playwright/test';
import { viewports } from './viewports';

const webDir = fileURLToPath(new URL('../../frontend/dist/web', import.meta.url));

// The browser reports each refused request and lost connection by itself.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

export const test = base.extend({
  /** The real server, with its jobs running, serving the production web build. */
  pabal: [
    async ({}, provide) => {
      const pabal = await startPabal({
        handIn: (mailbox) => ({ webDir, carriers: standInCarriers(mailbox.caught) }),
      });
      await pabal.app.startJobs();
      await provide(pabal);
      await pabal.close();
    },
    { scope: 'worker' },
  ],

  /** Opens a path in a browser of its own, signed in as the person if there is one. A console error fails the test. */
  async open({ browser, pabal, viewport }, provide) {
    const contexts = [];
    const problems = [];

    await provide(async (person, path = '/', { width, language = 'en', ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: pabal.url,
        viewport: viewports[width] ?? viewport,
        locale: language === 'ko' ? 'ko-KR' : 'en-US',
        timezoneId: 'Asia/Seoul',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) => problems.push(error.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) problems.push(message.text());
      });
      if (person)
        await signInBrowser(
          context,
          pabal.url,
          (await signInAs(pabal.ctx, person.userId, person.id)).session,
        );

      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    pabal.clock.reset();
    expect(problems).toEqual([]);
  },
});

export { expect };

/** Text on the screen in front. The screens behind it stay in the page, hidden. */
export const shown = (page, text, options = {}) => page.getByText(text, options).filter({ visible: true });

export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });

/** Clicks whatever opens the file picker, and answers it. */
export async function pickFiles(page, opener, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(files);
}

/** Waits for a mail to the address whose subject or text matches, and returns the newest one's match. */
export async function mailed(pabal, address, pattern) {
  const newestMatch = () =>
    pabal
      .mailTo(address)
      .map((mail) => `${mail.subject}\n${mail.text}`.match(pattern)?.[0])
      .findLast(Boolean);
  await expect.poll(newestMatch).toBeTruthy();
  return newestMatch();
}
