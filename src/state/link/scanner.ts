import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EncoderIds } from '@/domain/encoder';
import type { EncoderTransport, Radio, Sighting, Trouble } from '@/ports/encoder';
import type { FaultReporter } from '@/ports/faults';
import type { Unsubscribe } from '@/ports/subscription';

const SCAN_FOR_MS = 10_000;
/** An encoder may advertise fifty times a second. */
const REFRESH_EVERY_MS = 500;

export type NearbyEncoder = Sighting & { name: string };

export interface ScanState {
  phase: 'idle' | 'scanning' | 'done';
  /** In the order in which they were found, so that no row moves under a thumb. */
  nearby: NearbyEncoder[];
  trouble: Trouble | null;
}

export interface Scanner {
  store: StoreApi<ScanState>;
  /** Asks for permission if need be, and looks for ten seconds. */
  start(): Promise<void>;
  /** Stops looking, and clears the list. */
  stop(): void;
}

interface ScannerParts {
  transport: EncoderTransport;
  faults: FaultReporter;
  currentIds(): EncoderIds | null;
  wake(ask: boolean): Promise<Radio>;
}

const IDLE: ScanState = { phase: 'idle', nearby: [], trouble: null };

function withSighting(nearby: NearbyEncoder[], { id, name, rssiDbm }: Sighting): NearbyEncoder[] {
  const known = nearby.find((encoder) => encoder.id === id);
  // Not every advertisement carries the name.
  const seen = {
    id,
    name: name ?? known?.name ?? 'Unnamed encoder',
    rssiDbm: rssiDbm ?? known?.rssiDbm ?? null,
  };
  return known ? nearby.map((encoder) => (encoder === known ? seen : encoder)) : [...nearby, seen];
}

export function createScanner({ transport, faults, currentIds, wake }: ScannerParts): Scanner {
  const store = createStore<ScanState>(() => IDLE);
  let run: { halt?: Unsubscribe } = {};

  function end(next: Partial<ScanState>): void {
    run.halt?.();
    run = {};
    store.setState(next);
  }

  async function start(): Promise<void> {
    const ids = currentIds();
    if (!ids) return;
    end({ ...IDLE, phase: 'scanning' });
    const mine = run;
    const radio = await wake(true);
    if (mine !== run) return;
    if (radio !== 'on') return end(IDLE);

    let nearby: NearbyEncoder[] = [];
    const refresh = setInterval(() => store.setState({ nearby }), REFRESH_EVERY_MS);
    const timer = setTimeout(() => end({ phase: 'done', nearby }), SCAN_FOR_MS);
    const stopScan = transport.scan(
      ids,
      (sighting) => (nearby = withSighting(nearby, sighting)),
      (error) => {
        end({ phase: 'done', trouble: error.trouble });
        if (error.trouble === 'failed') faults.report(error, 'bluetooth');
      },
    );
    mine.halt = () => {
      clearInterval(refresh);
      clearTimeout(timer);
      stopScan();
    };
  }

  transport.onRadio((radio) => {
    if (radio !== 'on') end(IDLE);
  });
  return { store, start, stop: () => end(IDLE) };
}
