export { InviteScreen as default } from '@/src/drive/partners/invite-screen';
