import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking, Platform } from 'react-native';
import type { FaultReporter } from '@/ports/faults';
import type { Phone } from '@/ports/phone';

const ANDROID_PAGES = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export function appVersion(): string {
  return Constants.expoConfig?.version ?? 'unknown';
}

export function createPhone(faults: FaultReporter): Phone {
  const report = (error: unknown): void => faults.report(error, 'device');
  return {
    appVersion: appVersion(),
    randomId: randomUUID,

    openSystemSettings(page) {
      const opening =
        Platform.OS === 'android' && page !== 'app'
          ? Linking.sendIntent(ANDROID_PAGES[page])
          : Linking.openSettings();
      opening.catch(report);
    },

    stayAwake() {
      const tag = randomUUID();
      const held = activateKeepAwakeAsync(tag).catch(report);
      return () => void held.then(() => deactivateKeepAwake(tag)).catch(report);
    },

    onForeground(listener) {
      let inFront = AppState.currentState !== 'background';
      // "inactive" is a system prompt or Control Centre over an app that still runs.
      const watch = AppState.addEventListener('change', (state) => {
        if (state === (inFront ? 'background' : 'active')) listener((inFront = !inFront));
      });
      return () => watch.remove();
    },
  };
}
