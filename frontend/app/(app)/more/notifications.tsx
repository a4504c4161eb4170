export { NotificationSettingsScreen as default } from '@/src/notifications/settings-screen';
