export { NoticesScreen as default } from '@/src/notices/notices-screen';
