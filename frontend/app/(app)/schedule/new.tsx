export { NewEventScreen as default } from '@/src/schedule/event-form';
