import * as z from 'zod';
import { endpoint } from '../core/endpoint';
import { day, id, pageInput, pageOf } from '../core/fields';
import { person } from '../people';

export const salesGroupings = ['client', 'project'] as const;

const scope = z.object({
  by: z.enum(salesGroupings).default('client'),
  from: day.optional(),
  to: day.optional(),
});
export type SalesScope = z.output<typeof scope>;

const salesGroup = z.object({
  id: z.guid(),
  /** Empty for the entries that name no client, or no project. */
  name: z.string(),
  /** A project's client. */
  client: z.string(),
  hours: z.number(),
  entryCount: z.number(),
  lastActivity: z.iso.date(),
});
export type SalesGroup = z.output<typeof salesGroup>;

const salesEntry = z.object({
  id,
  date: z.iso.date(),
  author: person,
  client: z.string(),
  projectName: z.string().nullable(),
  activity: z.string(),
  hours: z.number(),
  note: z.string().nullable(),
});
export type SalesEntry = z.output<typeof salesEntry>;

export const salesProgressEndpoints = {
  salesProgress: endpoint({
    method: 'GET',
    path: '/sales-progress',
    summary: 'Hours of approved logs by client or project, largest first; all time unless days are given',
    caller: 'manager',
    input: pageInput.extend(scope.shape),
    output: pageOf(salesGroup),
    refreshOn: ['worklog.updated'],
  }),
  salesTimeline: endpoint({
    method: 'GET',
    path: '/sales-progress/:id',
    summary: 'One client’s or project’s totals and approved entries, latest first',
    caller: 'manager',
    input: pageInput.extend({ ...scope.shape, id: z.guid() }),
    output: pageOf(salesEntry).extend({ group: salesGroup.nullable() }),
    refreshOn: ['worklog.updated'],
  }),
};
