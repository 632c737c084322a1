import { BleManager } from 'react-native-ble-plx';
import { createBleTransport } from '@/lib/bluetooth/bleTransport';
import { readBuildConfig } from '@/lib/buildConfig';
import { createCuePlayer } from '@/lib/cuePlayer';
import { createMmkvStorage } from '@/lib/mmkvStorage';
import { appVersion, createPhone } from '@/lib/phone';
import { createPhoneFiles } from '@/lib/phoneFiles';
import { createRestAlarm } from '@/lib/restAlarm';
import { createFirebaseBackend } from '@/services/firebase';
import { createSentryFaults } from '@/services/sentry/sentryFaults';
import { startApp } from '@/start';

const { encoderIds, sentryDsn } = readBuildConfig();
const faults = createSentryFaults(sentryDsn, appVersion());
const storage = createMmkvStorage();

startApp({
  faults,
  storage,
  encoder: createBleTransport({
    createManager: () => new BleManager(),
    builtInIds: encoderIds,
    faults,
  }),
  cues: createCuePlayer(faults),
  files: createPhoneFiles(),
  phone: createPhone(faults),
  restAlarm: createRestAlarm(faults),
  backend: createFirebaseBackend(storage),
});
