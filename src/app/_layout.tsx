export { RootLayout as default } from '@/screens/shell/root_layout';
export { CrashScreen as ErrorBoundary } from '@/screens/shell/crash_screen';
