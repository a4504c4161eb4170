import { allEndpoints } from '@pabal/contract/all';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { members } from '../../src/orgs/tables';
import { pabalForFile } from '../harness';
import { cases, titledCases, titleOf } from './all-cases';

const pabal = await pabalForFile();

async function strangersTo(host) {
  const removed = await host.hire({ role: 'admin' });
  await pabal.ctx.db.update(members).set({ status: 'removed' }).where(eq(members.id, removed.id));
  return {
    nobody: pabal.nobody,
    otherAdmin: (await pabal.company()).admin,
    external: await pabal.outsider(),
    colleague: await host.hire(),
    removed,
  };
}

test('every endpoint has an access case', () => {
  const covered = new Set(cases.map(([endpoint]) => endpoint));
  expect(allEndpoints.filter((endpoint) => !covered.has(endpoint)).map(titleOf)).toEqual([]);
});

test.for(titledCases)('%s serves the rightful caller and no stranger', async ([, endpoint, arrange]) => {
  const host = await pabal.company();
  const strangers = await strangersTo(host);
  const arranged = await arrange({ pabal, host, partner: await pabal.company() });
  const { as, input, init, openTo = [], secrets = [], companyWide } = arranged;

  for (const [who, stranger] of Object.entries(strangers)) {
    const response = await stranger.request(endpoint, input, init);
    const answer = await response.text();
    if (openTo.includes(who)) expect(response.status, `${who}: ${answer}`).toBeLessThan(500);
    else expect([401, 403, 404], `${who}: ${answer}`).toContain(response.status);

    if (companyWide && who === 'colleague') continue;
    for (const secret of secrets) expect(answer, who).not.toContain(secret);
  }

  const response = await as.request(endpoint, input, init);
  expect(response.ok, await response.text()).toBe(true);
});
