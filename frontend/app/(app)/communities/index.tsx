import { CommunitiesScreen } from '@/src/communities/communities-screen';
import { CommunityMeetings } from '@/src/schedule/community-meetings';

export default function Communities() {
  return <CommunitiesScreen meetings={(id) => <CommunityMeetings communityId={id} />} />;
}
