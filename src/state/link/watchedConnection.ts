import type { EncoderIds } from '@/domain/encoder';
import { FRAME_BYTES } from '@/kinematics';
import { EncoderError, type EncoderTransport, type Trouble } from '@/ports/encoder';
import type { Unsubscribe } from '@/ports/subscription';

const FIRST_FRAME_MS = 10_000;
const SILENCE_MS = 2000;
const CHECK_EVERY_MS = 500;

export interface Target {
  transport: EncoderTransport;
  deviceId: string;
  ids: EncoderIds;
}

interface ConnectionEvents {
  onUp(): void;
  onFrame(bytes: Uint8Array): void;
  /** Called once, with the connection already closed. */
  onDown(error: EncoderError, wasUp: boolean): void;
}

/** One connection, which is up from its first frame and down when the frames stop. */
export function openWatched(
  { transport, deviceId, ids }: Target,
  events: ConnectionEvents,
): Unsubscribe {
  let up = false;
  let quietMs = 0;
  let suspected: Trouble = 'unreachable';

  // Silence is counted in checks, not by the clock: after the app was suspended or busy, a check
  // can run before the frames that are waiting.
  const watch = setInterval(() => {
    quietMs += CHECK_EVERY_MS;
    if (quietMs >= (up ? SILENCE_MS : FIRST_FRAME_MS)) fail(new EncoderError(suspected));
  }, CHECK_EVERY_MS);

  function receive(bytes: Uint8Array): void {
    if (bytes.length === 0 || bytes.length % FRAME_BYTES !== 0) {
      suspected = 'incompatible';
      return;
    }
    quietMs = 0;
    suspected = 'silent';
    if (!up) {
      up = true;
      events.onUp();
    }
    events.onFrame(bytes);
  }

  function close(): void {
    clearInterval(watch);
    stops.forEach((stop) => stop());
  }

  function fail(error: EncoderError): void {
    close();
    events.onDown(error, up);
  }

  const stops = [
    transport.onFrame(receive),
    transport.onDisconnect(fail),
    transport.connect(deviceId, ids),
  ];
  return close;
}
