export { NewMessageScreen as default } from '@/src/messages/compose-screens';
