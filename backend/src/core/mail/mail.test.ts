import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { pabalForFile } from '../../../test/harness';
import { transaction } from '../db/database';
import { queueMail, queueMails } from './queue';

const pabal = await pabalForFile();
const { ctx } = pabal;
const letterTo = (to, words = 'Hello') => ({
  to,
  language: 'ko',
  subject: { en: 'English', ko: `제목 ${words}` },
  paragraphs: [words],
});

test("a person's words stay text in the subject and the page", async () => {
  await queueMail(ctx, letterTo('text@test.example', '<img src=x>\r\nBcc: spy@test.example'));
  await pabal.runJobs();

  const [mail] = pabal.mailTo('text@test.example');
  expect(mail.subject).toMatch(/^제목 <img src=x> +Bcc/);
  expect(mail.html).not.toContain('<img');
  expect(pabal.mailTo('spy@test.example')).toEqual([]);
});

test('a change that rolls back sends nothing', async () => {
  const failing = transaction(ctx, async (ctx) => {
    await queueMail(ctx, letterTo('never@test.example'));
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');
  await pabal.runJobs();
  expect(pabal.mailTo('never@test.example')).toEqual([]);
});

test('a code is unreadable while it waits, and overtakes mail that was queued before it', async () => {
  await queueMails(
    ctx,
    Array.from({ length: 30 }, (_, index) => letterTo(`bulk${index}@test.example`)),
  );
  const mailId = await queueMail(ctx, letterTo('code@test.example', 'code 481516'), { holdsCode: true });
  const { rows } = await ctx.db.execute(
    sql`select payload from graphile_worker._private_jobs order by priority, run_at`,
  );
  expect(rows[0].payload.mailId).toBe(mailId);
  expect(JSON.stringify(rows)).not.toContain('code 481516');

  await pabal.runJobs();
  expect(pabal.mailTo('code@test.example')[0].text).toContain('code 481516');
});
