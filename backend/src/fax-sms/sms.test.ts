import { faxSmsApi as api } from '@pabal/contract/fax-sms';
import { smsBytes } from '@pabal/contract/fax-sms/sms-length';
import { contactsApi } from '@pabal/contract/contacts';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { afterEach, expect, test } from 'vitest';
import { testCarrier } from '../../test/carrier';
import { pabalForFile } from '../../test/harness';
import { giveUpOnReports, sendToRecipient } from './jobs';
import { unsupportedCharacters } from './sms-characters';

const sms = testCarrier();
const carriers = { sms };
const pabal = await pabalForFile({ handIn: () => ({ carriers }) });
const company = await pabal.company();
const { admin } = company;

afterEach(async () => {
  carriers.sms = sms;
  await pabal.runJobs();
  sms.send.mockReset();
});

const mobiles = (count) => Array.from({ length: count }, (_, index) => `+8210${23450001 + index}`);
const send = (numbers, body = '휴무 안내', headers = {}) =>
  admin.call(api.sendBulk, { channel: 'sms', numbers, body }, headers);
const read = ({ id }) => admin.call(api.job, { id });

test('of five numbers, the invalid one is listed, the duplicate is dropped, and three get a result', async () => {
  await admin.call(contactsApi.create, { company: '대한상사', mobile: '010-3456-7890' });
  const { socket, events } = await admin.listen();
  const job = await send([
    '010-2345-6789',
    '+82 10 2345 6789',
    '010-2345-678',
    '01034567890',
    '010.4567.8901',
  ]);
  expect(job).toMatchObject({ total: 3, sent: 0, state: 'queued', invalid: ['010-2345-678'], duplicates: 1 });

  await pabal.runJobs();
  expect(await read(job)).toMatchObject({
    state: 'done',
    sent: 3,
    results: [
      { to: '+821023456789', status: 'delivered', name: null },
      { to: '+821034567890', status: 'delivered', name: '대한상사' },
      { to: '+821045678901', status: 'delivered', name: null },
    ],
  });
  await expect.poll(() => events).toContainEqual({ event: 'sendjob.progress', id: job.id });
  socket.close();
});

test('the limit of 1,000 is counted after cleaning', async () => {
  await expect(send(mobiles(1001))).rejects.toMatchObject({ status: 422, code: 'too_many_recipients' });
  await expect(send('nobody')).rejects.toMatchObject({ status: 422, code: 'no_recipients' });

  const job = await send([...mobiles(1000), ...mobiles(5), 'nobody'].join(', '));
  await pabal.runJobs();
  expect(await read(job)).toMatchObject({ total: 1000, sent: 1000, state: 'done' });
  expect(
    sms
      .sent()
      .map(({ to }) => to)
      .sort(),
  ).toEqual(mobiles(1000));
});

test('only admins send in bulk', async () => {
  const manager = await company.hire({ role: 'manager' });
  const answer = await manager.request(api.sendBulk, { channel: 'sms', numbers: mobiles(1), body: 'Hi' });
  expect(answer.status).toBe(403);
});

test('90 bytes are a short message, and 91 a long one', async () => {
  const full = '가'.repeat(45);
  expect((await send(mobiles(1), full.normalize('NFD'))).isLong).toBe(false);
  await pabal.runJobs();
  expect((await send(mobiles(1), `${full}a`)).isLong).toBe(true);
  await pabal.runJobs();
  expect(sms.sent()).toMatchObject([{ text: full, isLong: false }, { isLong: true }]);
  await expect(send(mobiles(1), '가'.repeat(1001))).rejects.toMatchObject({ status: 422 });
});

test("the app's byte count agrees with the Korean encoding for any text that can be sent", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[ -~¡-ÿ‐-⛿ㄱ-ㅣ一-龥가-힣]*$/), (typed) => {
      const text = [...typed.normalize('NFC')]
        .filter((character) => unsupportedCharacters(character).length === 0)
        .join('')
        .trim();
      expect(smsBytes(text)).toBe(iconv.encode(text, 'euc-kr').length);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a character that an SMS cannot carry is named, and nothing is sent', async () => {
  const body = '특가 ₩9,900? ★漢 👩‍💼👩‍💼';
  expect(await admin.call(api.checkSms, { body })).toEqual({ unsupported: ['₩', '👩‍💼'] });
  await expect(send(mobiles(1), body)).rejects.toMatchObject({
    fields: { body: 'An SMS cannot carry these characters: ₩ 👩‍💼' },
  });
  await pabal.runJobs();
  expect(sms.sent()).toEqual([]);
});

test('a double tap makes one job', async () => {
  const [first, second] = await Promise.all(
    [1, 2].map(() => send(mobiles(2), 'Hi', { 'Idempotency-Key': 'tap' })),
  );
  await pabal.runJobs();
  expect(second.id).toBe(first.id);
  expect(sms.sent()).toHaveLength(2);
});

test('nothing is delivered until the carrier reports it, and a repeated report counts once', async () => {
  sms.send.mockImplementation(async ({ to }) => ({ status: 'pending', providerId: `id${to}` }));
  const job = await send(mobiles(2));
  await pabal.runJobs();
  expect(await read(job)).toMatchObject({ state: 'sending', sent: 0, failed: 0 });

  const [first, second] = mobiles(2).map((to) => `id${to}`);
  await Promise.all([1, 2, 3].map(() => sms.events.report({ providerId: first, status: 'delivered' })));
  await sms.events.report({ providerId: second, status: 'failed', error: 'no_answer' });
  expect(await sms.events.report({ providerId: 'unknown', status: 'delivered' })).toBe(false);
  expect(await read(job)).toMatchObject({
    state: 'done',
    sent: 1,
    failed: 1,
    results: [{ status: 'delivered' }, { error: 'no_answer' }],
  });
});

test('a message that the carrier has not reported on after four days is unconfirmed, and its job ends', async () => {
  sms.send.mockResolvedValueOnce({ status: 'pending', providerId: 'never-reported' });
  const job = await send(mobiles(2));
  await pabal.runJobs();

  pabal.clock.advance({ days: 3 });
  await pabal.runJobs(giveUpOnReports);
  expect(await read(job)).toMatchObject({ state: 'sending', sent: 1, failed: 0 });

  pabal.clock.advance({ days: 1, minutes: 1 });
  await pabal.runJobs(giveUpOnReports);
  const { results, ...ended } = await read(job);
  expect(ended).toMatchObject({ state: 'done', sent: 1, failed: 1 });
  expect(results.map(({ error }) => error)).toContain('unconfirmed');
  expect(sms.sent()).toHaveLength(2);
});

test('a restart in mid-job sends to nobody twice', async () => {
  const job = await send(mobiles(3));
  const [answered, cutOff] = job.results;
  const runFor = ({ id }) => sendToRecipient.run(pabal.ctx, { resultId: id }, { isLast: false });

  // The server dies with one answer on record and one call open; the queue still holds all three.
  sms.send.mockResolvedValueOnce({ status: 'pending', providerId: 'before-the-crash' });
  await runFor(answered);
  sms.send.mockReturnValueOnce(new Promise(() => {}));
  runFor(cutOff).catch(() => {});
  await expect.poll(sms.sent).toHaveLength(2);

  await pabal.runJobs();
  expect(sms.sent().map(({ to }) => to)).toEqual(mobiles(3));
  expect((await read(job)).results).toMatchObject([
    { status: 'pending', providerId: 'before-the-crash' },
    { status: 'failed', error: 'unconfirmed' },
    { status: 'delivered' },
  ]);
});

test('a stopped job reaches nobody new, and still settles those that the carrier has', async () => {
  const job = await send(mobiles(3));
  expect(job.actions).toEqual(['stop']);
  sms.send.mockResolvedValueOnce({ status: 'pending', providerId: 'before-the-stop' });
  await sendToRecipient.run(pabal.ctx, { resultId: job.results[0].id }, { isLast: false });

  const stops = await Promise.all([1, 2].map(() => admin.call(api.stopJob, { id: job.id })));
  expect(stops.map(({ stopped }) => stopped).sort()).toEqual([0, 2]);
  await pabal.runJobs();
  await sms.events.report({ providerId: 'before-the-stop', status: 'delivered' });

  const stopped = { status: 'failed', error: null };
  expect(sms.sent()).toHaveLength(1);
  expect(await read(job)).toMatchObject({
    state: 'done',
    sent: 1,
    failed: 2,
    wasStopped: true,
    actions: [],
    results: [{ status: 'delivered' }, stopped, stopped],
  });
});

test('a stop in mid-run counts exactly those who were not sent to', async () => {
  const job = await send(mobiles(100));
  let stopping;
  sms.send.mockImplementation(async ({ to }) => {
    stopping ??= admin.call(api.stopJob, { id: job.id });
    return { status: 'delivered', providerId: to };
  });
  await pabal.runJobs();

  const { stopped } = await stopping;
  expect(sms.sent()).toHaveLength(100 - stopped);
  expect(await read(job)).toMatchObject({ state: 'done', sent: 100 - stopped, failed: stopped });
});

test('a carrier that throws or answers nonsense is not asked again, and nothing counts as delivered', async () => {
  sms.send.mockRejectedValueOnce(new Error('socket hang up')).mockResolvedValueOnce(undefined);
  const job = await send(mobiles(2));
  await pabal.runJobs();
  expect(sms.sent()).toHaveLength(2);
  expect(await read(job)).toMatchObject({ state: 'failed', sent: 0, failed: 2, wasStopped: false });
});

test('without a carrier, new jobs are refused and waiting ones fail', async () => {
  const waiting = await send(mobiles(1));
  carriers.sms = undefined;
  await pabal.runJobs();

  expect(await admin.call(api.lines)).toEqual({ sms: null, fax: null });
  await expect(send(mobiles(1))).rejects.toMatchObject({ code: 'sending_not_set_up' });
  expect(await read(waiting)).toMatchObject({ state: 'failed', results: [{ error: 'not_set_up' }] });
});
