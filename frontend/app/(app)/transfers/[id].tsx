export { TransfersScreen as default } from '@/src/transfers/transfers-screen';
