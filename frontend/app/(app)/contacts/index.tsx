export { ContactsScreen as default } from '@/src/contacts/contacts-screen';
