export { PostScreen as default } from '@/src/communities/post-screen';
