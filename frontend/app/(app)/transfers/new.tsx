export { SendScreen as default } from '@/src/transfers/send-screen';
