export { InviteMemberScreen as default } from '@/src/orgs/member-forms';
