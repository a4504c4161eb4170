export { InviteCodeScreen as default } from '@/src/auth/invite-code-screen';
