export { EditScreen as default } from '@/src/documents/edit-screen';
