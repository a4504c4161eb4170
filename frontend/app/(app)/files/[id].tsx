export { FileScreen as default } from '@/src/files/viewer/file-screen';
