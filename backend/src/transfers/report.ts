import type { Language } from '@pabal/contract/core/language';
import { eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../core/context';
import { attachmentsOf } from '../files/attachments';
import { selectRecipients, type TrackedRecipient } from './recipients';
import { wordsIn } from './report-words';
import { transferRecipients as recipients, type TransferRow } from './tables';

export type Report = Awaited<ReturnType<typeof compileReport>>;

function stateOf({ readAt, recalledAt, mailState }: TrackedRecipient) {
  if (readAt) return 'confirmed';
  if (recalledAt) return 'recalled';
  return mailState === 'refused' ? 'refused' : 'notOpened';
}

/** What both exports say, as text. Those who have not opened it come first, and recalls last. */
export async function compileReport(
  ctx: Context,
  transfer: TransferRow,
  language: Language,
  timeZone: string,
) {
  const words = wordsIn(language);
  // Swedish writes `2027-01-15 09:30:00`, which Excel reads in any language.
  const clock = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  const timeOf = (instant: Date | null) => (instant ? clock.format(instant) : '');

  const files = await attachmentsOf(ctx, { kind: 'transfer', id: transfer.id });
  const rows = await selectRecipients(ctx)
    .where(eq(recipients.transferId, transfer.id))
    .orderBy(isNotNull(recipients.recalledAt), isNotNull(recipients.readAt), recipients.name);
  const standing = rows.filter((row) => !row.recalledAt);

  const facts = [
    { label: words.title, value: transfer.title },
    { label: words.number, value: transfer.docNumber },
    { label: words.version, value: String(transfer.version) },
    { label: words.from, value: `${transfer.fromOrgName} · ${transfer.senderName}` },
    { label: words.sentAt, value: timeOf(transfer.sentAt) },
    { label: words.openBy, value: transfer.openBy ?? '' },
    { label: words.supersededAt, value: timeOf(transfer.supersededAt) },
    ...files.map(({ name, sha256 }) => ({ label: words.file, value: `${name}\nSHA-256 ${sha256}` })),
    { label: words.received, value: `${standing.filter((row) => row.readAt).length} / ${standing.length}` },
    { label: words.madeAt, value: `${timeOf(ctx.clock.now())} (${timeZone})` },
  ];

  return {
    words,
    fileStem: transfer.docNumber.replace(/[/\\]/g, '-'),
    facts: facts.filter((fact) => fact.value),
    lines: rows.map((row) => ({
      name: row.name,
      email: row.email ?? '',
      sentAt: timeOf(row.sentAt),
      state: words[stateOf(row)],
      who: row.readByName ?? row.recalledByName ?? '',
      when: timeOf(row.readAt ?? row.recalledAt),
    })),
  };
}
