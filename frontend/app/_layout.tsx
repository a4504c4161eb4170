export { CrashScreen as ErrorBoundary } from '@/src/shell/dead-ends';
export { RootLayout as default } from '@/src/shell/root-layout';
