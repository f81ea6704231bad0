export { RootLayout as default } from '@/features/app-shell/views/RootLayout';
export { CrashView as ErrorBoundary } from '@/features/app-shell/views/CrashView';
