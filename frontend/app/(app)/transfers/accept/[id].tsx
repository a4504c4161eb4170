export { AcceptScreen as default } from '@/src/transfers/accept-screen';
