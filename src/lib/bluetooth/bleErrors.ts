import { BleError, BleErrorCode } from 'react-native-ble-plx';
import { EncoderError, type Trouble } from '@/ports/encoder';

const TROUBLES: Partial<Record<BleErrorCode, Trouble>> = {
  [BleErrorCode.OperationCancelled]: 'unreachable',
  [BleErrorCode.OperationTimedOut]: 'unreachable',
  [BleErrorCode.BluetoothPoweredOff]: 'unreachable',
  [BleErrorCode.BluetoothResetting]: 'unreachable',
  [BleErrorCode.DeviceConnectionFailed]: 'unreachable',
  [BleErrorCode.DeviceNotFound]: 'unreachable',
  [BleErrorCode.DeviceDisconnected]: 'dropped',
  [BleErrorCode.DeviceNotConnected]: 'dropped',
  [BleErrorCode.ServiceNotFound]: 'incompatible',
  [BleErrorCode.CharacteristicNotFound]: 'incompatible',
  [BleErrorCode.CharacteristicNotifyChangeFailed]: 'incompatible',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

/** Keeps the error's numbers and leaves its text, which names the device. */
export function toEncoderError(error: unknown): EncoderError {
  if (!(error instanceof BleError)) return new EncoderError('failed');
  const { errorCode, attErrorCode, iosErrorCode, androidErrorCode } = error;
  const trouble = TROUBLES[errorCode] ?? 'failed';
  const systemCode = attErrorCode ?? iosErrorCode ?? androidErrorCode ?? 'none';
  return new EncoderError(trouble, `${trouble}/${errorCode}/${systemCode}`);
}
