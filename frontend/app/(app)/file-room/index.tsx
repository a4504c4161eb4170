export { FileRoomScreen as default } from '@/src/drive/folder/file-room';
