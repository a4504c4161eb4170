import { readdirSync } from 'node:fs';
import { seedDemo } from '@pabal/dev/demo/seed';
import axe from 'axe-core';
import memoize from 'lodash/memoize.js';
import { test as base, expect } from './support/fixtures';
import { viewports } from './support/viewports';
import { visit } from './support/visit';

// `SCREENS=drive` tours one feature, and `SHOTS=<folder>` saves a picture of each screen.
const { SCREENS, SHOTS } = process.env;

const features = readdirSync(new URL('screens', import.meta.url))
  .map((file) => file.replace('.screens.ts', ''))
  .filter((feature) => !SCREENS || SCREENS.split(',').includes(feature));

const views = [
  { width: 'phone', language: 'ko', narrowest: 360 },
  { width: 'pc', language: 'en', narrowest: 900 },
];

const test = base.extend({
  demo: [
    async ({ pabal }, provide) => {
      const demo = await seedDemo(pabal.ctx);
      await pabal.runJobs();
      await provide(demo);
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});

/** Text that runs off the window, outside any strip that is meant to scroll sideways. */
function textBeyondTheEdge() {
  const scrollsSideways = (element) =>
    element !== null &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('#root [dir], #root input, #root select')]
    .filter((element) => element.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(element))
    .map((element) => element.textContent || element.ariaLabel);
}

async function seriousViolations() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`);
}

async function inspect(page, name, narrowest) {
  const text = await page.locator('#root').innerText();
  expect.soft(text, name).not.toMatch(/[\da-f]{8}-[\da-f]{4}-|\{\{|undefined|NaN|Invalid Date|\[object/);
  expect.soft(await page.evaluate(seriousViolations), name).toEqual([]);
  await page.setViewportSize({ ...page.viewportSize(), width: narrowest });
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(textBeyondTheEdge), name)
    .toEqual([]);
}

// One test for each view, so that each person's browser starts once.
for (const { width, language, narrowest } of views) {
  test(`every screen fits, reads and is accessible: ${width}, ${language}`, async ({ pabal, demo, open }) => {
    test.setTimeout(test.info().timeout * features.length);
    const pageOf = memoize(async (as) => {
      const page = await open(as && { userId: as.userId, id: as.memberId }, 'about:blank', {
        width,
        language,
      });
      await page.addInitScript(axe.source);
      return page;
    });

    for (const feature of features) {
      const { screens } = await import(`./screens/${feature}.screens.ts`);
      for (const { name, as, path } of await screens({ pabal, demo })) {
        const page = await pageOf(as);
        await page.setViewportSize(viewports[width]);
        await visit(page, path);
        if (SHOTS) await page.screenshot({ path: `${SHOTS}/${width}-${feature}-${name}.png` });
        await inspect(page, `${feature} ${name}`, narrowest);
      }
    }
  });
}
