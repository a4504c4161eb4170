export { SignUpScreen as default } from '@/src/auth/sign-up-screen';
