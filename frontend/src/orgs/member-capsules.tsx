import type { ManagedMember } from '@pabal/contract/orgs';
import { Capsule } from '@/src/components/capsule';
import type { Tone } from '@/src/theme';
import { useStrings } from './strings';

type Shown = Pick<ManagedMember, 'role' | 'status' | 'handlesDocuments'> &
  Partial<Pick<ManagedMember, 'invite'>>;

const standingOf = ({ status, invite }: Shown) =>
  invite && invite.state !== 'waiting' ? invite.state : status;

const standingTones: Record<ReturnType<typeof standingOf>, Tone> = {
  active: 'green',
  invited: 'amber',
  expired: 'red',
  refused: 'red',
  removed: 'grey',
};

export const toneOf = (member: Shown) => standingTones[standingOf(member)];

export function MemberCapsules({ member }: { member: Shown }) {
  const t = useStrings();
  return (
    <>
      {member.status !== 'active' && <Capsule tone={toneOf(member)} label={t(standingOf(member))} />}
      <Capsule tone={member.role === 'admin' ? 'green' : 'grey'} label={t(member.role)} />
      {member.handlesDocuments && <Capsule tone="blue" label={t('handler')} />}
    </>
  );
}
