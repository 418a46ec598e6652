import type { ReactNode } from 'react';

import { AppRoot } from '@/ui/shell/AppRoot';

export { CrashScreen as ErrorBoundary } from '@/ui/shell/CrashScreen';

export default function RootLayout(): ReactNode {
  return <AppRoot />;
}
