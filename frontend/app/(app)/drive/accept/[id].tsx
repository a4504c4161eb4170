export { AcceptScreen as default } from '@/src/drive/partners/accept-screen';
