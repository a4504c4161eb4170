import { useEffect, useEffectEvent } from 'react';
import { online } from '@/src/api/connection';
import { useIdentity } from '@/src/api/session';
import { useCommunityMembers } from '@/src/communities/use-community-members';
import { useDirectory } from '@/src/orgs/use-directory';
import { prefetchRichText } from '@/src/rich-text/library';
import { isQueued } from './draft';
import { drafts, readDrafts } from './draft-store';
import { isUnderWay } from './outbox';
import { useFlush } from './use-flush';

const RETRY_MS = 10_000;

/** Sends the member's queue, oldest first, and keeps at hand what composing needs offline. */
export function OutboxRunner() {
  const { member } = useIdentity();
  const flush = useFlush();
  useDirectory();
  useCommunityMembers();
  useEffect(() => prefetchRichText(), []);

  const sendAll = useEffectEvent(async () => {
    const queue = (drafts.get() ?? [])
      .filter((draft) => draft.authorId === member.id && isQueued(draft))
      .sort((a, b) => a.savedAt.localeCompare(b.savedAt));
    for (const draft of queue) {
      if (!online.get() || isUnderWay(draft)) return;
      await flush(draft);
    }
  });

  useEffect(() => {
    const run = () => void sendAll();
    void readDrafts().then(run);
    const timer = setInterval(run, RETRY_MS);
    const stopWatching = online.subscribe(run);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, []);

  return null;
}
