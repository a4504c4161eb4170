export { SentScreen as default } from '@/src/fax-sms/sent-screen';
