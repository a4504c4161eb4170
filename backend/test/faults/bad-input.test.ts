import { sessionsApi } from '@pabal/contract/sessions';
import { filesApi } from '@pabal/contract/files';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { rateLimits } from '../../src/core/tables';
import { titledCases } from '../access/all-cases';
import { pabalForFile } from '../harness';
import { oddValues } from './odd-values';

const pabal = await pabalForFile();

test.for(titledCases)('%s never fails on odd input', async ([, endpoint, arrange]) => {
  await pabal.ctx.db.delete(rateLimits);
  const { as, input, init } = await arrange({
    pabal,
    host: await pabal.company(),
    partner: await pabal.company(),
  });
  const schema = z.toJSONSchema(endpoint.input, { io: 'input', unrepresentable: 'any' });

  const failures = [];
  for (const odd of oddValues(schema, input)) {
    // Half a surrogate pair cannot be put in a URL at all, and an over-long URL is cut off.
    const response = await as.request(endpoint, odd, init).catch(() => undefined);
    await response?.arrayBuffer();
    if (response?.status >= 500) failures.push(JSON.stringify(odd).slice(0, 300));
  }
  expect(failures).toEqual([]);
});

test.for([
  ['over 1 MB', JSON.stringify({ refreshToken: 'x'.repeat(1_100_000) }), 413],
  ['nested 200,000 deep', `{"refreshToken":${'['.repeat(200_000)}${']'.repeat(200_000)}}`, 422],
  ['cut short', '{"refreshToken":', 400],
])('JSON that is %s is refused', async ([, body, status]) => {
  const response = await pabal.nobody.request(sessionsApi.refresh, {}, { body });
  expect([response.status, (await response.json()).error.message]).toEqual([status, expect.any(String)]);
});

test.for([
  ['no boundary', 'multipart/form-data', 'x', 400],
  [
    'no end',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
    400,
  ],
  ['no file', 'text/plain', 'abc', 422],
])('an upload with %s is refused', async ([, type, body, status]) => {
  const person = await pabal.outsider();
  expect(
    (await person.request(filesApi.upload, {}, { body, headers: { 'Content-Type': type } })).status,
  ).toBe(status);
});
