export { ProfileScreen as default } from '@/src/more/profile-screen';
