export { MessageRecipientsScreen as default } from '@/src/messages/message-recipients-screen';
