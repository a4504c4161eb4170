export { ReplyScreen as default } from '@/src/messages/compose-screens';
