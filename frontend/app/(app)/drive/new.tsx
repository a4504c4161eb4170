export { NewFolderScreen as default } from '@/src/drive/lists/folder-form';
