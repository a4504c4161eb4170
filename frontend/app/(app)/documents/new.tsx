export { RegisterScreen as default } from '@/src/documents/register-screen';
