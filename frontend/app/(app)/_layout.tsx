export { AppLayout as default } from '@/src/shell/app-layout';
