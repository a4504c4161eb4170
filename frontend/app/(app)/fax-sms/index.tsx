export { InboxScreen as default } from '@/src/fax-sms/inbox-screen';
