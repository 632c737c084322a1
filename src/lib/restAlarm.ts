import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { FaultReporter } from '@/ports/faults';
import type { RestAlarm } from '@/ports/restAlarm';

/** Names both the one notification and its Android channel. */
const REST_END = 'rest-end';

async function askToNotify(): Promise<void> {
  // Android shows its prompt only to an app that has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(REST_END, {
      name: 'End of rest',
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
      showBadge: false,
    });
  }
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return;
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

async function schedule(atMs: number, message: string): Promise<void> {
  const seconds = Math.ceil((atMs - Date.now()) / 1000);
  if (seconds < 1) return withdraw();
  await Notifications.scheduleNotificationAsync({
    identifier: REST_END,
    content: { title: 'Rest is over', body: message, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds,
      channelId: REST_END,
    },
  });
}

async function withdraw(): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(REST_END);
  await Notifications.dismissNotificationAsync(REST_END);
}

export function createRestAlarm(faults: FaultReporter): RestAlarm {
  const report = (error: unknown): void => faults.report(error, 'device');
  let asked: Promise<void> | undefined;
  let queue = Promise.resolve();

  /** In turn, so that a quick return to the app cannot overtake the alarm that it withdraws. */
  function inTurn(step: () => Promise<void>): void {
    queue = queue.then(step).catch(report);
  }

  return {
    prepare: () => void (asked ??= askToNotify().catch(report)),
    set: (atMs, message) => inTurn(() => schedule(atMs, message)),
    clear: () => inTurn(withdraw),
  };
}
