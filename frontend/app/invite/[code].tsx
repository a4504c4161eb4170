export { InviteScreen as default } from '@/src/auth/invite-screen';
