export { RecipientsScreen as default } from '@/src/transfers/recipients-screen';
