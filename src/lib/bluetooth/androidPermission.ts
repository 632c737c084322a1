import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12 = 31;

/** Whether Android lets the app use Bluetooth. iOS asks by itself, and answers with its state. */
export async function hasAndroidPermission(ask: boolean): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const needed =
    Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  if (ask) await PermissionsAndroid.requestMultiple(needed);
  const granted = await Promise.all(needed.map((each) => PermissionsAndroid.check(each)));
  return granted.every(Boolean);
}
