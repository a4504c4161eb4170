export { NewContactScreen as default } from '@/src/contacts/contact-form';
