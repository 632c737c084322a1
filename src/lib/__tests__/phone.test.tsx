import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { createPhone } from '../phone';
import { createRestAlarm } from '../restAlarm';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const faults = { report: jest.fn() };
const scheduled = new Map();

beforeEach(() => {
  jest.useFakeTimers();
  scheduled.clear();
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    await new Promise((resolve) => setTimeout(resolve, 50));
    scheduled.set(request.identifier, request);
  });
  Notifications.cancelScheduledNotificationAsync.mockImplementation((id) => scheduled.delete(id));
});
afterEach(() => jest.restoreAllMocks());

it('keeps one notification, for the latest end of rest', async () => {
  const alarm = createRestAlarm(faults);
  alarm.set(Date.now() + 60_000, 'First');
  alarm.set(Date.now() + 90_000, 'Second');
  await jest.runAllTimersAsync();
  expect([...scheduled.values()]).toMatchObject([
    { content: { body: 'Second' }, trigger: { seconds: 90 } },
  ]);
});

it('withdraws a notification that was still being scheduled', async () => {
  const alarm = createRestAlarm(faults);
  alarm.set(Date.now() + 60_000, 'Next set');
  alarm.clear();
  await jest.runAllTimersAsync();
  expect(scheduled.size).toBe(0);
});

it('schedules nothing for a rest that is over already', async () => {
  createRestAlarm(faults).set(Date.now() - 1, 'Next set');
  await jest.runAllTimersAsync();
  expect(scheduled.size).toBe(0);
});

it('does not take a system prompt over the app for leaving it', () => {
  const subscribe = jest.spyOn(AppState, 'addEventListener');
  const seen = [];
  createPhone(faults).onForeground((inFront) => seen.push(inFront));
  const [, change] = subscribe.mock.lastCall;
  ['inactive', 'active', 'inactive', 'background', 'active'].forEach((state) => change(state));
  expect(seen).toEqual([false, true]);
});

it('opens Android’s Bluetooth page when Bluetooth is off', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  createPhone(faults).openSystemSettings('bluetooth');
  expect(sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS');
});
