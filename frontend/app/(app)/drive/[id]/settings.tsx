export { FolderSettingsScreen as default } from '@/src/drive/lists/folder-form';
