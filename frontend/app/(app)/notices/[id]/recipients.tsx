export { NoticeRecipientsScreen as default } from '@/src/notices/notice-recipients-screen';
