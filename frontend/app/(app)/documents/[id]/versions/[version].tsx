export { VersionScreen as default } from '@/src/documents/version-screen';
