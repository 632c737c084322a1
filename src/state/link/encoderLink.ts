import { createStore, type StoreApi } from 'zustand/vanilla';
import { holdConnection, RECONNECT_FOR_MS } from './holdConnection';
import { linkMemorySchema, type LinkMemory, type LinkState } from './linkState';
import { createScanner, type Scanner } from './scanner';
import type { Logbook } from '@/data/api';
import type { Device, EncoderIds } from '@/domain/encoder';
import { createChannel } from '@/ports/channel';
import type { EncoderTransport, Radio } from '@/ports/encoder';
import type { FaultReporter } from '@/ports/faults';
import type { Phone } from '@/ports/phone';
import type { Unsubscribe } from '@/ports/subscription';

const CONNECT_FOR_MS = 15_000;

/** What recording needs of the link. */
export interface FrameSource {
  /** `direction` is -1 for an encoder mounted overhead. */
  onFrame(listener: (bytes: Uint8Array, direction: 1 | -1) => void): Unsubscribe;
  /** The stream has ended or changed direction: what follows does not continue it. */
  onBreak(listener: () => void): Unsubscribe;
}

export interface EncoderLink extends FrameSource {
  store: StoreApi<LinkState>;
  scanner: Scanner;
  builtInIds: EncoderIds | null;
  connect(device: Pick<Device, 'id' | 'name'>): void;
  /** The user asks for the current encoder again. */
  retry(): void;
  /** Tries again if the link was lost or could not be made. It never shows a prompt. */
  resume(): void;
  disconnect(): void;
  forget(): void;
  setOverhead(overhead: boolean): void;
  /** Null goes back to the build's identifiers. */
  enterIds(ids: EncoderIds | null): void;
}

interface LinkParts {
  transport: EncoderTransport;
  logbook: Pick<Logbook, 'memo'>;
  phone: Pick<Phone, 'onForeground'>;
  faults: FaultReporter;
}

export function createEncoderLink({ transport, logbook, phone, faults }: LinkParts): EncoderLink {
  const memo = logbook.memo('encoder', linkMemorySchema);
  const memory = memo.get() ?? linkMemorySchema.parse({});
  const store = createStore<LinkState>(() => ({
    ...memory,
    phase: 'disconnected',
    device: memory.remembered,
    radio: null,
    trouble: null,
    batteryPct: null,
  }));
  const { getState: state, setState: update } = store;
  const frames = createChannel<[Uint8Array, 1 | -1]>();
  const breaks = createChannel();
  /** The try in hand. One that has been replaced while the radio woke goes no further. */
  let pursuit: { release?: Unsubscribe } = {};

  const currentIds = (): EncoderIds | null => state().enteredIds ?? transport.builtInIds;

  function remember(change: Partial<LinkMemory>): void {
    update(change);
    memo.set(linkMemorySchema.parse(state()));
  }

  function noteDevice(change: Partial<Device>): void {
    const device = { ...state().device!, ...change };
    update({ device });
    if (state().phase === 'connected') remember({ remembered: device, autoConnect: true });
  }

  async function wake(ask: boolean): Promise<Radio> {
    const radio = await transport.wake(ask).catch((error: unknown): Radio => {
      faults.report(error, 'bluetooth');
      return 'unsupported';
    });
    update({ radio });
    return radio;
  }

  function letGo(next: Pick<LinkState, 'phase'> & Partial<LinkState>): void {
    pursuit.release?.();
    pursuit = {};
    if (state().phase === 'connected') breaks.emit();
    update({ trouble: null, batteryPct: null, ...next });
  }

  async function pursue(asked: boolean): Promise<void> {
    const { device, phase } = state();
    const ids = currentIds();
    if (!device || !ids) return letGo({ phase: 'disconnected' });
    letGo({ phase: phase === 'lost' || phase === 'reconnecting' ? 'reconnecting' : 'connecting' });
    const mine = pursuit;
    const giveUp = (trouble: LinkState['trouble']): void =>
      letGo({ phase: state().phase === 'connecting' ? 'failed' : 'lost', trouble });

    const radio = await wake(asked);
    if (mine !== pursuit) return;
    if (radio !== 'on') return giveUp(null);
    const patienceMs = state().phase === 'connecting' ? CONNECT_FOR_MS : RECONNECT_FOR_MS;
    mine.release = holdConnection({ transport, deviceId: device.id, ids }, patienceMs, {
      onUp() {
        update({ phase: 'connected' });
        noteDevice({ lastConnectedAt: new Date().toISOString() });
      },
      onFrame: (bytes) => frames.emit(bytes, state().overhead ? -1 : 1),
      onDrop(error) {
        breaks.emit();
        update({ phase: 'reconnecting', batteryPct: null });
        if (state().radio === 'on') faults.report(error, 'bluetooth');
      },
      onGiveUp(error) {
        // A drop is reported already, and an encoder that is not there at launch is no fault.
        if (asked && state().phase === 'connecting') faults.report(error, 'bluetooth');
        giveUp(error.trouble);
      },
    });
  }

  function resume(): void {
    if (state().phase === 'failed' || state().phase === 'lost') void pursue(false);
  }

  function disconnect(): void {
    letGo({ phase: 'disconnected', device: state().remembered });
    remember({ autoConnect: false });
  }

  const scanner = createScanner({ transport, faults, currentIds, wake });
  transport.onBattery((batteryPct) => update({ batteryPct }));
  transport.onFirmware((firmware) => noteDevice({ firmware }));
  transport.onRadio((radio) => {
    update({ radio });
    if (radio === 'on') resume();
  });
  phone.onForeground((inFront) => {
    if (!inFront) return;
    // Timers stood still while the app was away, so reconnecting gets its full time again.
    if (state().phase !== 'connected' && state().phase !== 'disconnected') void pursue(false);
    else if (state().radio === 'refused') void wake(false);
  });
  if (memory.autoConnect) void pursue(false);

  return {
    store,
    scanner,
    builtInIds: transport.builtInIds,
    onFrame: frames.on,
    onBreak: breaks.on,
    connect({ id, name }) {
      scanner.stop();
      letGo({ phase: 'connecting', device: { id, name, lastConnectedAt: null, firmware: null } });
      void pursue(true);
    },
    retry: () => void pursue(true),
    resume,
    disconnect,
    forget() {
      remember({ remembered: null });
      disconnect();
    },
    setOverhead(overhead) {
      breaks.emit();
      remember({ overhead });
    },
    enterIds(enteredIds) {
      scanner.stop();
      remember({ enteredIds });
      if (state().phase !== 'disconnected') void pursue(true);
    },
  };
}
