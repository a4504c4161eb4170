export { EditEventScreen as default } from '@/src/schedule/event-form';
