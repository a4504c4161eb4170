export { NewNoticeScreen as default } from '@/src/notices/notice-forms';
