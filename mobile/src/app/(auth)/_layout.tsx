export { AuthLayout as default } from '@/features/shell/auth-layout';
export { CrashScreen as ErrorBoundary } from '@/features/shell/fallback-screens';
