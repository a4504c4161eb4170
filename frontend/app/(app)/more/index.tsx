export { MoreScreen as default } from '@/src/more/more-screen';
