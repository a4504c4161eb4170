export { EditContactScreen as default } from '@/src/contacts/contact-form';
