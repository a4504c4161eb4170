export { PostFormScreen as default } from '@/src/communities/post-form-screen';
