export { ImportScreen as default } from '@/src/contacts/import-screen';
