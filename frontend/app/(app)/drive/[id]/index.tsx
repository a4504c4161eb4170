export { FolderScreen as default } from '@/src/drive/folder/folder-screen';
