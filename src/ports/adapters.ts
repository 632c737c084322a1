import type { Backend } from './backend';
import type { CuePlayer } from './cues';
import type { EncoderTransport } from './encoder';
import type { FaultReporter } from './faults';
import type { Files } from './files';
import type { Phone } from './phone';
import type { RestAlarm } from './restAlarm';
import type { Storage } from './storage';

/** What an entry point hands to the app. */
export interface Adapters {
  storage: Storage;
  encoder: EncoderTransport;
  cues: CuePlayer;
  files: Files;
  phone: Phone;
  restAlarm: RestAlarm;
  faults: FaultReporter;
  /** Null in a build with no Firebase configuration. */
  backend: Backend | null;
}
