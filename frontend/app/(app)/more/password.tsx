export { PasswordScreen as default } from '@/src/more/password-screen';
