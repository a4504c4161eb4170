export { EditNoticeScreen as default } from '@/src/notices/notice-forms';
