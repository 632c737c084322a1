import { openWatched, type Target } from './watchedConnection';
import { EncoderError } from '@/ports/encoder';
import type { Unsubscribe } from '@/ports/subscription';

export const RECONNECT_FOR_MS = 30_000;
const BETWEEN_TRIES_MS = 500;

interface HoldEvents {
  onUp(): void;
  onFrame(bytes: Uint8Array): void;
  onDrop(error: EncoderError): void;
  /** Nothing is left running after this. */
  onGiveUp(error: EncoderError): void;
}

/**
 * Tries to connect for `patienceMs`, and for 30 seconds after each drop, until the returned
 * function is called.
 */
export function holdConnection(
  target: Target,
  patienceMs: number,
  events: HoldEvents,
): Unsubscribe {
  let lastError = new EncoderError('unreachable');
  let deadline = setTimeout(giveUp, patienceMs);
  let cancelStep: Unsubscribe;
  let everUp = false;

  function attempt(): void {
    cancelStep = openWatched(target, {
      onUp() {
        everUp = true;
        clearTimeout(deadline);
        events.onUp();
      },
      onFrame: events.onFrame,
      onDown(error, wasUp) {
        lastError = error;
        // The wrong device, or the wrong identifiers, will be as wrong the next time.
        if (!everUp && error.trouble === 'incompatible') return giveUp();
        const retry = setTimeout(attempt, BETWEEN_TRIES_MS);
        cancelStep = () => clearTimeout(retry);
        if (!wasUp) return;
        deadline = setTimeout(giveUp, RECONNECT_FOR_MS);
        events.onDrop(error);
      },
    });
  }

  function release(): void {
    clearTimeout(deadline);
    cancelStep();
  }

  function giveUp(): void {
    release();
    events.onGiveUp(lastError);
  }

  attempt();
  return release;
}
