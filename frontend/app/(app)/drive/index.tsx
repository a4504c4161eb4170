export { DriveScreen as default } from '@/src/drive/lists/drive-screen';
