export { AppLayout as default } from '@/features/shell/app-layout';
export { CrashScreen as ErrorBoundary } from '@/features/shell/fallback-screens';
