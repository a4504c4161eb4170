export { ActivityScreen as default } from '@/src/drive/activity/activity-screen';
