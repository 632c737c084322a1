import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
/** Shown in place of a screen that threw. */
export function RecoveryScreen(_props: ErrorBoundaryProps): ReactElement | null {
  return null;
}
