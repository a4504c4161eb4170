export { LinkScreen as default } from '@/src/auth/link-screen';
