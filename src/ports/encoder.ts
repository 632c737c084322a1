import type { Unsubscribe } from './subscription';
import type { EncoderIds } from '@/domain/encoder';

/** `refused` means that the app has no permission to use Bluetooth. */
export type Radio = 'on' | 'off' | 'refused' | 'unsupported';

/** One advertisement. The id is this phone's own: another phone sees a different one. */
export interface Sighting {
  id: string;
  name: string | null;
  rssiDbm: number | null;
}

const TROUBLES = {
  unreachable: 'The encoder did not answer.',
  dropped: 'The connection to the encoder ended.',
  silent: 'The encoder is connected but sends nothing.',
  incompatible: 'The device does not send frames under the given identifiers.',
  locationOff: 'Scanning needs location services on this phone.',
  failed: 'A Bluetooth call failed.',
};

export type Trouble = keyof typeof TROUBLES;

export class EncoderError extends Error {
  override name = 'EncoderError';

  /** `code` holds the library's and the system's error numbers, for a fault report. */
  constructor(
    readonly trouble: Trouble,
    readonly code: string = trouble,
  ) {
    super(TROUBLES[trouble]);
  }
}

/** One scan and one connection at a time. No listener is called from inside one of these calls. */
export interface EncoderTransport {
  /** The identifiers that this build was made with. */
  builtInIds: EncoderIds | null;
  /** Starts the radio and reports on it. Only with `ask` may the system's prompt appear. */
  wake(ask: boolean): Promise<Radio>;
  onRadio(listener: (radio: Radio) => void): Unsubscribe;
  /** Looks for encoders until the returned function is called, or it fails. */
  scan(
    ids: EncoderIds,
    onSighting: (sighting: Sighting) => void,
    onFailure: (error: EncoderError) => void,
  ): Unsubscribe;
  /**
   * Connects and subscribes, however long that takes; frames are the sign of success. The returned
   * function gives up or disconnects, and nothing more is reported after it.
   */
  connect(deviceId: string, ids: EncoderIds): Unsubscribe;
  /** Each notification's bytes: one or more 8-byte frames. */
  onFrame(listener: (bytes: Uint8Array) => void): Unsubscribe;
  /** These two stay quiet for an encoder that lacks the standard service. */
  onBattery(listener: (percent: number) => void): Unsubscribe;
  onFirmware(listener: (revision: string) => void): Unsubscribe;
  /** The connection failed, or ended without being asked to. Called once for it. */
  onDisconnect(listener: (error: EncoderError) => void): Unsubscribe;
}
