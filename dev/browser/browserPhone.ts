import { createPhone } from '@/lib/phone';
import type { FaultReporter } from '@/ports/faults';
import type { Phone, SettingsPage } from '@/ports/phone';
import type { RestAlarm } from '@/ports/restAlarm';

/** What the app has asked of the phone, for the panel and the tests to read. */
interface PhoneRequests {
  settingsOpened: SettingsPage[];
  awakeHolds: number;
  alarm: { atMs: number; message: string } | null;
}

export interface BrowserPhone {
  phone: Phone;
  restAlarm: RestAlarm;
  faults: FaultReporter;
  phoneRequests: PhoneRequests;
}

/** The real phone adapter, with a note in place of each thing that a browser cannot do. */
export function createBrowserPhone(): BrowserPhone {
  const requests: PhoneRequests = { settingsOpened: [], awakeHolds: 0, alarm: null };
  const faults: FaultReporter = { report: (error, area) => console.warn(area, error) };
  return {
    phone: {
      ...createPhone(faults),
      openSystemSettings: (page) => void requests.settingsOpened.push(page),
      stayAwake() {
        requests.awakeHolds += 1;
        return () => void (requests.awakeHolds -= 1);
      },
    },
    restAlarm: {
      prepare: () => {},
      set: (atMs, message) => void (requests.alarm = { atMs, message }),
      clear: () => void (requests.alarm = null),
    },
    faults,
    phoneRequests: requests,
  };
}
