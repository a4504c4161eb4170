import { errors } from '@pabal/contract/core/errors';
import minBy from 'lodash/minBy.js';
import { refuseUnless } from '../../core/refusal';
import type { ReaderProcess } from './reader-process';

const READERS = 3;
const MOST_WAITING = 500;
const IDLE_MS = 2 * 60_000;

/** A place for one reader. Its process starts on first use, and ends after a while without work. */
export interface Desk {
  reader?: ReaderProcess;
  /** What its reader holds. */
  heldKey?: string;
}

interface Claim {
  key: string;
  /** Someone has the file on screen: it goes first, and stays parsed for as long as possible. */
  isViewed: boolean;
}

interface PooledDesk extends Desk {
  lastClaim?: Claim;
  isBusy?: boolean;
  freedAt?: number;
  idleTimer?: NodeJS.Timeout;
}

const desks = Array.from({ length: READERS }, (): PooledDesk => ({}));
const waiting = new Map<Claim, (desk: PooledDesk) => void>();

function deskFor({ key, isViewed }: Claim) {
  // Indexing and printing can take minutes, so they always leave one desk.
  const inBackground = desks.filter((desk) => desk.isBusy && !desk.lastClaim?.isViewed);
  if (!isViewed && inBackground.length >= READERS - 1) return undefined;

  const holder = desks.find((desk) => desk.lastClaim?.key === key);
  if (holder) return holder.isBusy ? undefined : holder;
  return minBy(
    desks.filter((desk) => !desk.isBusy),
    (desk) => (desk.lastClaim?.isViewed ? desk.freedAt : 0),
  );
}

function seatWaiting() {
  for (const [claim, seat] of [...waiting].sort(([a], [b]) => Number(b.isViewed) - Number(a.isViewed))) {
    const desk = deskFor(claim);
    if (!desk) continue;
    clearTimeout(desk.idleTimer);
    waiting.delete(claim);
    seat(Object.assign(desk, { isBusy: true, lastClaim: claim }));
  }
}

function free(desk: PooledDesk) {
  desk.isBusy = false;
  desk.freedAt = performance.now();
  desk.idleTimer = setTimeout(() => {
    desk.reader?.stop();
    desk.lastClaim = undefined;
  }, IDLE_MS).unref();
  seatWaiting();
}

/** Waits for a desk. Work on the same key goes to the same one. */
export async function atDesk<Result>(claim: Claim, work: (desk: Desk) => Promise<Result>) {
  refuseUnless(waiting.size < MOST_WAITING, errors.unavailable);
  const desk = await new Promise<PooledDesk>((seat) => {
    waiting.set(claim, seat);
    seatWaiting();
  });
  try {
    return await work(desk);
  } finally {
    free(desk);
  }
}
