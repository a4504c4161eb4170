import type { PostSummary } from '@pabal/contract/communities/posts';
import { Capsule } from '@/src/components/capsule';
import { useStrings } from './strings';

export function ThreadCapsules({ thread: { answeredBy, isOpen } }: { thread: PostSummary }) {
  const t = useStrings();
  return (
    <>
      <Capsule tone={answeredBy ? 'green' : 'amber'} label={t(answeredBy ? 'answered' : 'waiting')} />
      <Capsule icon={isOpen ? 'people' : 'lock-closed'} label={t(isOpen ? 'open' : 'private')} />
    </>
  );
}
