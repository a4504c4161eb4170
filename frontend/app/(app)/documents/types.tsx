export { TypesScreen as default } from '@/src/documents/types-screen';
