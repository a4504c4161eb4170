export { InvitationScreen as default } from '@/src/communities/invitation-screen';
