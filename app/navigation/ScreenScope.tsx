import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CrashBoundary } from '@/components/feedback/CrashBoundary';
import { DisplayProvider } from '@/providers/display';

/** What every screen has to itself: its units and theme, and a net for a crash. */
export function ScreenScope({ children }: { children: ReactNode }): ReactNode {
  return (
    <DisplayProvider later={!useIsFocused()}>
      <CrashBoundary>{children}</CrashBoundary>
    </DisplayProvider>
  );
}
