import type { Phone } from '@/ports/phone';

/** A set with no lift for this long has been left open, and should be backed up. */
const LAPSES_AFTER_MS = 180_000;

/** Keeps sync out of the way of a set, which is recorded only while the app is in front. */
export interface Hold {
  /** Holding again renews it. */
  set(holding: boolean): void;
  /** Null while sync may work. */
  whenReleased(): Promise<void> | null;
}

export function createHold(phone: Pick<Phone, 'onForeground'>): Hold {
  let wanted = false;
  let inFront = true;
  let lapse: ReturnType<typeof setTimeout> | undefined;
  let released: Promise<void> | null = null;
  let release = (): void => {};

  function apply(): void {
    if (wanted && inFront) {
      released ??= new Promise((resolve) => (release = resolve));
    } else {
      released = null;
      release();
    }
  }

  function set(holding: boolean): void {
    wanted = holding;
    clearTimeout(lapse);
    if (holding) lapse = setTimeout(() => set(false), LAPSES_AFTER_MS);
    apply();
  }

  phone.onForeground((front) => {
    inFront = front;
    apply();
  });
  return { set, whenReleased: () => released };
}
