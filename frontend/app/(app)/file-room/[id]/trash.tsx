export { TrashScreen as default } from '@/src/drive/folder/trash-screen';
