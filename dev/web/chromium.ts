import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** The installed Chromium: the one that CHROMIUM names, or else `chromium` on the PATH. */
export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: which.sync(process.env.CHROMIUM ?? 'chromium'),
    args: [
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
