export { RemoveMemberScreen as default } from '@/src/handover/remove-member-screen';
