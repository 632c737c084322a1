import type { FaultReporter } from '@/ports/faults';
import type { Phone } from '@/ports/phone';
import type { RestAlarm } from '@/ports/restAlarm';

export interface BrowserPhone {
  phone: Phone;
  restAlarm: RestAlarm;
  faults: FaultReporter;
}

export function createBrowserPhone(): BrowserPhone {
  return {
    phone: {
      appVersion: '1.0.0',
      randomId: () => crypto.randomUUID(),
      openSystemSettings: () => {},
      stayAwake: () => () => {},
      onForeground: () => () => {},
    },
    restAlarm: { prepare: () => {}, set: () => {}, clear: () => {} },
    faults: { report: (error, area) => console.warn(area, error) },
  };
}
