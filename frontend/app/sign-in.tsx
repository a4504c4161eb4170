export { SignInScreen as default } from '@/src/auth/sign-in-screen';
