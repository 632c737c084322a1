/** The longest that work goes on before the screen gets a turn. */
const SLICE_MS = 20;

/** Thrown out of long work whose signal was aborted. */
export class Cancelled extends Error {}

/** Long work awaits this between small steps. */
export type Pace = () => Promise<void> | undefined;

/** Rejects as soon as the signal is aborted, without waiting for the work. */
export function unlessCancelled<T>(work: Promise<T>, signal?: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = (): void => reject(new Cancelled());
    if (signal?.aborted) cancel();
    signal?.addEventListener('abort', cancel);
    void work.then(resolve, reject).finally(() => signal?.removeEventListener('abort', cancel));
  });
}

export function createPace(signal?: AbortSignal, onPause?: () => void): Pace {
  let resumedAt = performance.now();
  const pause = async (): Promise<void> => {
    onPause?.();
    await unlessCancelled(new Promise((resolve) => setTimeout(resolve)), signal);
    resumedAt = performance.now();
  };
  return () => (signal?.aborted || performance.now() - resumedAt > SLICE_MS ? pause() : undefined);
}
