export { FileRoomScreen as default } from '@/src/drive/folder/folder-screen';
