export { EditMemberScreen as default } from '@/src/orgs/member-forms';
