import { id, rule } from '@pabal/contract/core/fields';
import { workLogsApi, type WorkLog } from '@pabal/contract/work-logs';
import * as z from 'zod';

export const LOG_DRAFT = 'work-log';

export const logForm = workLogsApi.save.input
  .omit({ submitTo: true })
  .extend({ approverId: id.optional(), submits: z.boolean() })
  .refine(
    ({ submits, approverId }) => !submits || approverId,
    rule({ en: 'Choose who approves this log', ko: '결재자를 선택해 주세요' }, ['approverId']),
  );

export type LogValues = z.input<typeof logForm>;

export const blankEntry = { client: '', projectId: null, activity: '', hours: '', note: '' };

export const valuesOf = (date: string, log: WorkLog | null, approverId: string | undefined): LogValues => ({
  date,
  // Null outlives storage. Without it, a draft begun on an empty day would take on a later log's version.
  baseVersion: log?.version ?? null,
  entries: log?.entries.map(({ client, projectId, activity, hours, note }) => ({
    client,
    projectId,
    activity,
    hours: String(hours),
    note: note ?? '',
  })) ?? [blankEntry],
  approverId,
  submits: false,
});
