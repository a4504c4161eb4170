export { ArchiveScreen as default } from '@/src/documents/archive-screen';
