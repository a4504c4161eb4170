export { MembersScreen as default } from '@/src/orgs/members-screen';
