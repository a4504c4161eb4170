export { EventScreen as default } from '@/src/schedule/event-screen';
