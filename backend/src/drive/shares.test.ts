import { addDays, dayOf } from '@pabal/contract/core/days';
import { driveApi } from '@pabal/contract/drive';
import { MAX_INVITES_AT_ONCE, MAX_INVITES_PER_DAY } from '@pabal/contract/drive/limits';
import { filesApi } from '@pabal/contract/files';
import { handoverApi } from '@pabal/contract/handover';
import { notificationsApi } from '@pabal/contract/notifications';
import { previewsApi } from '@pabal/contract/previews';
import { systemApi } from '@pabal/contract/system';
import { and, eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { bidOf, namesOf, sharedFolderOf } from '../../test/drive';
import { pabalForFile } from '../../test/harness';
import { unique } from '../../test/server';
import { mails, rateLimits } from '../core/tables';
import { sha256 } from '../core/tokens';
import { notifications } from '../notifications/tables';
import { remindOfEndingShares } from './jobs';

const pabal = await pabalForFile();

const yesterday = () => addDays(dayOf(pabal.clock.now(), 'Asia/Seoul'), -1);

/** The distinct answers to every request that leads to a folder's names or bytes. */
async function answersTo(partner, folder, file) {
  const answers = await Promise.all([
    ...[driveApi.folder, driveApi.zip, driveApi.activity, driveApi.exportActivity].map((endpoint) =>
      partner.request(endpoint, { id: folder.id }),
    ),
    ...[filesApi.download, driveApi.deleteFile, ...Object.values(previewsApi)]
      .filter(({ path }) => path.startsWith('/files/:id'))
      .map((endpoint) => partner.request(endpoint, { id: file.id, page: 1 })),
    partner.request(driveApi.items, { folderId: folder.id }),
    partner.request(driveApi.createFolder, { parentId: folder.id, name: 'more' }),
  ]);
  const lines = answers.map(async (answer) => `${answer.status} ${(await answer.json()).error.message}`);
  return [...new Set(await Promise.all(lines))];
}

describe('expiry', () => {
  test('seven days from 08:30 on 11 January opens at 23:59:59 on the 18th, and not a second later', async () => {
    pabal.clock.set('2027-01-11T08:30:00+09:00');
    const { host, folder, solo } = await bidOf(pabal);
    const file = await folder.put(solo, 'quote.txt');
    const expiresOn = addDays(dayOf(pabal.clock.now(), 'Asia/Seoul'), 7);
    await host.call(driveApi.changeShare, { id: solo.share.id, expiresOn });

    pabal.clock.set('2027-01-18T23:59:59+09:00');
    expect(await folder.files(solo)).toHaveLength(1);
    pabal.clock.advance({ seconds: 1 });
    expect(await answersTo(solo, folder, file)).toEqual(['403 This share has expired']);
    expect((await solo.call(driveApi.shares, {})).items).toMatchObject([{ state: 'expired' }]);
    expect(await folder.files(host)).toHaveLength(1);
  });

  test('saving the same day again changes nothing', async () => {
    const { host, folder, solo } = await bidOf(pabal);
    let share = await host.call(driveApi.changeShare, { id: solo.share.id, expiresOn: '2099-01-15' });
    for (let saves = 0; saves < 3; saves++) share = await host.call(driveApi.changeShare, share);

    expect(share).toMatchObject({ expiresOn: '2099-01-15', expiresAt: '2099-01-15T14:59:59.999Z' });
    expect(await folder.log({ action: 'expiry' })).toHaveLength(1);
  });

  test('a partner asks once for more time, and the extended share works under its old link', async () => {
    const { host, folder, solo } = await bidOf(pabal);
    const { id, link } = solo.share;
    await host.call(driveApi.changeShare, { id, expiresOn: yesterday() });
    await Promise.all([1, 2].map(() => solo.call(driveApi.askForTime, { id })));
    expect(await folder.log({ action: 'ask_for_time' })).toHaveLength(1);

    const extended = await host.call(driveApi.changeShare, { id, expiresOn: '2099-01-15' });
    expect(extended).toMatchObject({ link, state: 'active', moreTimeAskedAt: null });
    expect(await folder.files(solo)).toEqual([]);
    expect((await folder.log())[0]).toMatchObject({ action: 'expiry', detail: { expiresOn: '2099-01-15' } });
    await pabal.runJobs();
    expect(pabal.mailTo(solo.email).map((mail) => mail.text)).toContainEqual(
      expect.stringContaining('January 15, 2099'),
    );
  });

  test('an invite that expired before it was accepted says so too', async () => {
    const { folder } = await bidOf(pabal);
    const late = await pabal.outsider();
    const { id } = await folder.invite(late.email, { expiresOn: yesterday() });

    await expect(late.call(driveApi.acceptShare, { id })).rejects.toMatchObject({ code: 'share_expired' });
    await expect(folder.files(late)).rejects.toMatchObject({ code: 'share_expired' });
    expect((await late.call(driveApi.ownShare, { id: folder.id })).actions).toEqual(['askForTime']);
  });

  test('both sides are reminded once, three days before', async () => {
    pabal.clock.set('2027-03-01T09:00:00+09:00');
    const { host, supplier, solo } = await bidOf(pabal);
    for (const { share } of [supplier, solo])
      await host.call(driveApi.changeShare, { id: share.id, expiresOn: '2027-03-10' });

    async function remindersBy(day) {
      pabal.clock.set(`${day}T09:00:00+09:00`);
      await Promise.all([1, 2].map(() => pabal.runJobs(remindOfEndingShares)));
      const isReminder = and(eq(notifications.memberId, host.id), sql`text->>'en' like '%ends on%'`);
      return [
        pabal.mailTo(solo.email).filter((mail) => mail.subject.includes('ends soon')).length,
        await pabal.ctx.db.$count(notifications, isReminder),
      ];
    }
    expect(await remindersBy('2027-03-06')).toEqual([0, 0]);
    expect(await remindersBy('2027-03-07')).toEqual([1, 1]);
    expect(await remindersBy('2027-03-08')).toEqual([1, 1]);
  });

  test('no reminder follows a mail that has just named a near deadline', async () => {
    const { host, folder, solo } = await bidOf(pabal);
    const expiresOn = addDays(yesterday(), 4);
    await host.call(driveApi.changeShare, { id: solo.share.id, expiresOn });
    const { partnerEmail } = await folder.invite(`${unique()}@test.example`, { expiresOn });
    await pabal.runJobs(remindOfEndingShares);

    expect(pabal.mailTo(solo.email)).toHaveLength(2);
    expect(pabal.mailTo(partnerEmail)).toHaveLength(1);
  });
});

describe('revoking', () => {
  test('refuses every saved address, and silences the socket', async () => {
    const { host, folder, supplier, solo } = await bidOf(pabal);
    const file = await folder.put(host, 'drawing.txt');
    const ticket = await solo.call(systemApi.createTicket, { url: `/files/${file.id}` });
    const [revoked, remaining] = [await solo.listen(), await supplier.listen()];
    await host.call(driveApi.revokeShare, { id: solo.share.id });

    expect(await answersTo(solo, folder, file)).toEqual(['403 This share has been revoked']);
    expect((await fetch(`${pabal.url}/api${ticket.url}`)).status).toBe(403);
    expect(remaining.events).toEqual([]);
    await folder.put(host, 'later.txt');
    await expect.poll(() => remaining.events).toContainEqual({ event: 'folder.updated', id: folder.id });
    expect(revoked.events).toEqual([{ event: 'share.updated', id: solo.share.id }]);
  });

  test('is undone only by a new invite, which gives the partner their own files back', async () => {
    const { host, folder, solo } = await bidOf(pabal);
    const { id } = solo.share;
    await folder.put(solo, 'quote.pdf');
    await host.call(driveApi.revokeShare, { id });
    await expect(host.call(driveApi.changeShare, { id, expiresOn: null })).rejects.toMatchObject({
      status: 409,
    });
    await expect(solo.call(driveApi.acceptShare, { id })).rejects.toMatchObject({ code: 'share_revoked' });

    expect(await folder.admit(solo)).toMatchObject({ id, state: 'active' });
    expect(namesOf(await folder.files(solo))).toEqual(['quote.pdf']);
  });
});

test('whoever takes over a leaver’s shared folders is told', async () => {
  const { company, host } = await bidOf(pabal);
  const successor = await company.hire();
  await company.admin.call(handoverApi.removeMember, { id: host.id, successorId: successor.id });
  expect((await successor.call(notificationsApi.list)).items).toMatchObject([{ link: '/drive' }]);
});

describe('invites', () => {
  test('bidders who gave no name are told apart by their whole address, by the host only', async () => {
    const { admin } = await pabal.company();
    const [bid, joint] = [await sharedFolderOf(admin), await sharedFolderOf(admin, { partnersSeeAll: true })];
    const emails = ['a', 'b'].map((letter) => `sales@${letter}${unique()}.example`);
    const bidders = await Promise.all(emails.map((email) => pabal.outsider({ email, name: 'sales' })));
    for (const folder of [bid, joint]) {
      for (const bidder of bidders) await folder.admit(bidder).then(() => folder.put(bidder, '견적서.pdf'));
    }

    expect((await bid.files(admin)).map((file) => file.privateTo).sort()).toEqual(emails);
    expect((await bid.log({ action: 'upload' })).map((row) => row.actorName).sort()).toEqual(emails);
    const uploadersSeenBy = async (who) => (await joint.files(who)).map((file) => file.uploader.name).sort();
    expect(await uploadersSeenBy(admin)).toEqual(emails);
    expect(await uploadersSeenBy(bidders[0])).toEqual(['sales', 'sales']);
    expect(JSON.stringify(await joint.files(bidders[0]))).not.toContain('@');
    const { people } = await admin.call(driveApi.activityPeople, { id: bid.id });
    expect(people.map((person) => person.name)).toEqual([admin.name, ...emails]);
    const newsOf = async (who) => JSON.stringify(await who.call(notificationsApi.list));
    expect(await newsOf(admin)).toContain(`${emails[1]} uploaded`);
    expect(await newsOf(bidders[0])).toContain('sales uploaded');
  });

  test('a bidder who is invited again cannot take one company’s files to another, or to none', async () => {
    const { host, folder, supplier } = await bidOf(pabal);
    const { email, share } = supplier;
    await folder.put(supplier, '견적서.pdf');
    await host.call(driveApi.revokeShare, { id: share.id });
    await folder.invite(email);

    for (const other of [await (await pabal.company()).hire({ email }), await pabal.outsider({ email })])
      await expect(other.call(driveApi.acceptShare, { id: share.id })).rejects.toThrow(
        'first accepted it for',
      );
    await supplier.call(driveApi.acceptShare, { id: share.id });
    expect(await folder.files(supplier)).toHaveLength(1);
  });

  test('an invite that is revoked while its mail waits is not mailed', async () => {
    const { host, folder } = await bidOf(pabal);
    const [wrong, right] = [
      await folder.invite(`${unique()}@test.example`),
      await folder.invite(`${unique()}@test.example`),
    ];
    await host.call(driveApi.revokeShare, { id: wrong.id });
    await pabal.runJobs();
    expect([wrong, right].map(({ partnerEmail }) => pabal.mailTo(partnerEmail).length)).toEqual([0, 1]);
  });

  test('an address that already hosts the folder is refused', async () => {
    const { company, host, folder } = await bidOf(pabal);
    for (const { email } of [host, company.admin])
      await expect(folder.invite(email)).rejects.toMatchObject({ code: 'already_host' });
  });

  test('an address is the same in any case, and only its owner can accept', async () => {
    const { folder, solo } = await bidOf(pabal);
    const { id } = await folder.invite('Partner@Example.com ');
    const partner = await pabal.outsider({ email: 'partner@example.com' });
    await expect(folder.invite('partner@example.com')).rejects.toMatchObject({ code: 'already_invited' });
    await expect(solo.call(driveApi.acceptShare, { id })).rejects.toMatchObject({ status: 404 });

    expect((await partner.call(driveApi.shares, {})).items).toMatchObject([{ id, state: 'invited' }]);
    await expect(folder.files(partner)).rejects.toMatchObject({ status: 404 });
    expect(await partner.call(driveApi.acceptShare, { id })).toMatchObject({ partnerMemberId: partner.id });
  });

  test('a share binds to the one member of a user who accepts it', async () => {
    const { folder, solo } = await bidOf(pabal);
    const employed = await (await pabal.company()).hire({ email: solo.email });
    await expect(employed.call(driveApi.acceptShare, solo.share)).rejects.toMatchObject({ status: 404 });
    await expect(folder.files(employed)).rejects.toMatchObject({ status: 404 });
  });

  test('the mail names company, sender, folder and deadline, with the note and the link', async () => {
    const { company, host, folder } = await bidOf(pabal);
    const share = await folder.invite(`${unique()}@test.example`, {
      expiresOn: '2099-01-15',
      note: 'VAT 별도',
    });
    await pabal.runJobs();
    const [{ text }] = pabal.mailTo(share.partnerEmail);
    for (const part of [
      company.name,
      host.name,
      host.email,
      folder.name,
      'January 15, 2099',
      'VAT 별도',
      share.link,
    ])
      expect(text).toContain(part);
  });

  test('an answer to any mail about a share reaches whoever sent the invite', async () => {
    const { company, host, solo } = await bidOf(pabal);
    await company.admin.call(driveApi.changeShare, { id: solo.share.id, expiresOn: '2099-01-15' });
    const { rows } = await pabal.ctx.db.execute(sql`
      select payload from graphile_worker._private_jobs where payload #>> '{letter,to}' = ${solo.email}`);
    expect(rows.map(({ payload }) => payload.letter.replyTo)).toEqual([host.email, host.email]);
  });

  test('a mail that the server refuses shows on the share, until it is resent', async () => {
    const { host, folder } = await bidOf(pabal);
    const { id, partnerEmail } = await folder.invite(`${unique()}@test.example`);
    pabal.mailbox.refused.add(partnerEmail);
    await pabal.runJobs();
    expect(await host.call(driveApi.share, { id })).toMatchObject({ state: 'invited', mailRefused: true });

    pabal.mailbox.refused.delete(partnerEmail);
    expect(await host.call(driveApi.resendShare, { id })).toMatchObject({ mailRefused: false });
    await pabal.runJobs();
    expect(pabal.mailTo(partnerEmail)).toHaveLength(1);
  });

  test('a partner can neither share on, change their own terms, nor list the other partners', async () => {
    const { folder, supplier, solo } = await bidOf(pabal);
    const answers = await Promise.all([
      supplier.request(driveApi.createShare, { folderId: folder.id, partnerEmail: 'friend@test.example' }),
      supplier.request(driveApi.changeShare, { id: supplier.share.id, expiresOn: '2099-01-01' }),
      supplier.request(driveApi.shares, { folderId: folder.id }),
      supplier.request(driveApi.activityPeople, { id: folder.id }),
      supplier.request(driveApi.trash, { id: folder.id }),
      supplier.request(driveApi.share, { id: solo.share.id }),
    ]);
    expect(answers.map((answer) => answer.status)).toEqual([403, 403, 403, 403, 403, 404]);
    expect(await supplier.call(driveApi.folder, { id: folder.id })).toMatchObject({ host: null });
  });

  test('past partners are suggested only from folders that the caller can open', async () => {
    const { company, host, supplier, solo } = await bidOf(pabal);
    const next = await sharedFolderOf(host, { companyWide: true });
    await next.invite(solo.email);
    const suggestedTo = async (who) => (await who.call(driveApi.pastPartners, { id: next.id })).partners;

    expect(await suggestedTo(host)).toEqual([{ email: supplier.email, name: '새봄정밀' }]);
    expect(await suggestedTo(await company.hire())).toEqual([]);
  });

  test('only admins list every outside share of the company', async () => {
    const { company, host } = await bidOf(pabal);
    const found = await company.admin.call(driveApi.shares, { box: 'company', q: '새봄', state: 'active' });
    expect(found.items).toMatchObject([{ partnerName: '새봄정밀' }]);
    await expect(host.call(driveApi.shares, { box: 'company' })).rejects.toMatchObject({ status: 403 });
  });

  test('a batch that passes the daily limit is refused whole', async () => {
    const { company, host, folder } = await bidOf(pabal);
    const inviteBatch = () =>
      host.call(driveApi.invite, {
        folderId: folder.id,
        partnerEmails: Array.from({ length: MAX_INVITES_AT_ONCE }, () => `${unique()}@test.example`),
      });
    await pabal.ctx.db
      .update(rateLimits)
      .set({ points: MAX_INVITES_PER_DAY - 2 * MAX_INVITES_AT_ONCE + 1 })
      .where(eq(rateLimits.key, `share-invites:${sha256(company.id)}`));
    await inviteBatch();

    await expect(inviteBatch()).rejects.toMatchObject({ status: 429, code: 'too_many_invites' });
    expect((await host.call(driveApi.folder, { id: folder.id })).host.partnerCount).toBe(
      2 + MAX_INVITES_AT_ONCE,
    );
  });

  test('of two batches that name the same addresses at once, one is refused and mails nobody', async () => {
    const { host, folder } = await bidOf(pabal);
    const emails = Array.from({ length: 10 }, () => `${unique()}@test.example`);
    const answers = await Promise.all(
      [emails, emails.toReversed()].map((partnerEmails) =>
        host.request(driveApi.invite, { folderId: folder.id, partnerEmails }),
      ),
    );

    expect(answers.map((answer) => answer.status).sort()).toEqual([201, 409]);
    expect(await pabal.ctx.db.$count(mails, eq(mails.recipient, emails[0]))).toBe(1);
  });
});
