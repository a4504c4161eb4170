import * as z from 'zod';
import { endpoint } from './core/endpoint';
import { refusal } from './core/errors';
import {
  byId,
  day,
  id,
  instant,
  nothing,
  pageInput,
  pageOf,
  requiredText,
  rule,
  text,
  timestamp,
} from './core/fields';
import { person } from './people';

/** A monthly event on the 29th, 30th or 31st falls on the last day of a shorter month. */
export const recurrences = ['weekly', 'monthly'] as const;

export const MAX_RANGE_DAYS = 366;
const MAX_ATTENDEES = 200;
const DAY_MS = 24 * 60 * 60 * 1000;
const shortestRepeatMs = { weekly: 7 * DAY_MS, monthly: 28 * DAY_MS };

export const scheduleErrors = {
  badRange: refusal(422, 'bad_period', {
    en: `Choose a period that runs forward, for ${MAX_RANGE_DAYS} days at most`,
    ko: `조회 기간은 시작일부터 ${MAX_RANGE_DAYS}일 이내로 선택해 주세요`,
  }),
  repeatEndsFirst: refusal(422, 'repeat_ends_first', {
    en: 'The repetition cannot end before the event starts',
    ko: '반복 종료일은 시작일보다 빠를 수 없습니다',
  }),
};

const isDay = (value: string) => day.safeParse(value).success;
const lengthOf = ({ start, end }: { start: string; end: string }) => Date.parse(end) - Date.parse(start);

const eventInput = z
  .object({
    title: requiredText(120),
    /** Instants or, for an all-day event, its first and last day. */
    start: z.union([day, instant]),
    end: z.union([day, instant]),
    allDay: z.boolean().default(false),
    location: text(200).nullish(),
    attendeeIds: z.array(id).max(MAX_ATTENDEES).default([]),
    shared: z.boolean().default(false),
    recurrence: z.enum(recurrences).nullish(),
    repeatUntil: day.nullish(),
    /** Makes it a meeting that the community's members see. */
    communityId: id.nullish(),
  })
  .refine(
    ({ start, end, allDay }) => isDay(start) === isDay(end) && (allDay || !isDay(start)),
    rule({ en: 'Give both the start and the end a time', ko: '시작과 종료 시각을 모두 입력해 주세요' }, [
      'end',
    ]),
  )
  .refine(
    (event) => lengthOf(event) >= 0,
    rule({ en: 'The end cannot be before the start', ko: '종료는 시작보다 빠를 수 없습니다' }, ['end']),
  )
  .refine(
    (event) => !event.recurrence || lengthOf(event) < shortestRepeatMs[event.recurrence],
    rule({ en: 'The event must end before it repeats', ko: '다음 반복이 시작되기 전에 끝나야 합니다' }, [
      'end',
    ]),
  );

/** An event at one of its times. Every occurrence of a repeating event has that event's id. */
export const occurrence = z.object({
  id,
  ownerId: id,
  owner: person,
  title: z.string(),
  start: timestamp,
  end: timestamp,
  /** In the organization's time zone. An all-day event is on these days wherever it is read. */
  firstDay: z.iso.date(),
  lastDay: z.iso.date(),
  allDay: z.boolean(),
  location: z.string().nullable(),
  shared: z.boolean(),
  recurrence: z.enum(recurrences).nullable(),
  communityId: id.nullable(),
});
export type Occurrence = z.output<typeof occurrence>;

const scheduleEvent = occurrence.extend({
  repeatUntil: z.iso.date().nullable(),
  attendeeIds: z.array(id),
  attendees: z.array(person),
  communityName: z.string().nullable(),
  actions: z.array(z.enum(['edit', 'delete'])),
});
export type ScheduleEvent = z.output<typeof scheduleEvent>;

export const scheduleApi = {
  list: endpoint({
    method: 'GET',
    path: '/events',
    summary: 'Occurrences that touch a period, earliest first. It starts today and lasts a year by default',
    caller: 'member',
    input: pageInput.extend({ from: day.optional(), to: day.optional(), communityId: id.optional() }),
    output: pageOf(occurrence),
    refreshOn: ['event.updated', 'community.updated'],
  }),
  read: endpoint({
    method: 'GET',
    path: '/events/:id',
    summary: 'One event, with the times of its occurrence `on` or next after a day, or else of its first',
    caller: 'member',
    input: byId.extend({ on: day.optional() }),
    output: scheduleEvent,
    refreshOn: ['event.updated', 'community.updated'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/events',
    summary: 'Adds an event for its owner and attendees or, when shared, for the whole company',
    caller: 'staff',
    input: eventInput,
    output: scheduleEvent,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/events/:id',
    summary: 'Replaces an event, with all its repeats. For its owner only',
    caller: 'staff',
    input: eventInput.safeExtend({ id }),
    output: scheduleEvent,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/events/:id',
    summary: 'Deletes an event, with all its repeats. For its owner only',
    caller: 'staff',
    input: byId,
    output: nothing,
  }),
};
