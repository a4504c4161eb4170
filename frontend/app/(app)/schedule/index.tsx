export { ScheduleScreen as default } from '@/src/schedule/schedule-screen';
