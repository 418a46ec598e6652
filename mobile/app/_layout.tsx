export { CrashScreen as ErrorBoundary } from '@/ui/shell/CrashScreen';
export { AppRoot as default } from '@/ui/shell/AppRoot';
