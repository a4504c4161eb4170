export { ResetPasswordScreen as default } from '@/src/auth/reset-password-screen';
