import type { Context } from '@pabal/backend/core/context';
import { addDays, dayOf, DEFAULT_TIME_ZONE } from '@pabal/contract/core/days';
import { seedCast } from './cast';

const MINUTE_MS = 60_000;

export type Demo = Awaited<ReturnType<typeof beginDemo>>;

/** What each feature's demo data starts from: the people, and a clock that can be turned back. */
export async function beginDemo(realCtx: Context) {
  const today = dayOf(new Date(), DEFAULT_TIME_ZONE);
  let behindMs = 0;
  const ctx: Context = { ...realCtx, clock: { now: () => new Date(Date.now() - behindMs) } };

  /** The calendar day so many days from today; earlier ones are negative. */
  const day = (offset: number) => addDays(today, offset);

  /** What follows happens so many days ago, at this time in Seoul, and never in the future. */
  function goBack(days: number, time = '10:00') {
    behindMs = Math.max(MINUTE_MS, Date.now() - Date.parse(`${day(-days)}T${time}+09:00`));
  }

  goBack(1000);
  return { ctx, day, goBack, ...(await seedCast(ctx)) };
}
