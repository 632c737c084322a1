export { RecoveryScreen as ErrorBoundary } from '@/screens/recovery/RecoveryScreen';
export { AppShell as default } from '@/screens/shell/AppShell';

export const unstable_settings = { anchor: '(tabs)' };
