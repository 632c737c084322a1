import { captureException, init } from '@sentry/react-native';
import { Platform } from 'react-native';
import { anonymise } from './anonymise';
import type { FaultReporter } from '@/ports/faults';

/** Reports unhandled errors from now on, and the faults that it is handed. With no DSN, nothing. */
export function createSentryFaults(dsn: string | null, appVersion: string): FaultReporter {
  if (!dsn) return { report: () => {} };
  init({
    dsn,
    release: `tautline@${appVersion}`,
    beforeSend: anonymise,
    // The native SDKs send reports of their own, which never pass through `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    initialScope: {
      tags: {
        system: `${Platform.OS} ${Platform.Version}`,
        model: Platform.OS === 'android' ? Platform.constants.Model : undefined,
      },
    },
  });
  return { report: (error, area) => void captureException(error, { tags: { area } }) };
}
