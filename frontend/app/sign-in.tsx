export { NotFoundScreen as default } from '@/src/shell/dead-ends';
