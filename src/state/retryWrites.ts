import type { Logbook } from '@/data/api';
import type { Phone } from '@/ports/phone';

const RETRY_EVERY_MS = 3000;

/** Keeps trying writes that the disk refused: at intervals, and as the app leaves or returns. */
export function retryWrites(logbook: Logbook, phone: Pick<Phone, 'onForeground'>): void {
  let timer: ReturnType<typeof setInterval> | undefined;
  logbook.subscribe(() => {
    if (logbook.health().unsavedWrites > 0) {
      timer ??= setInterval(logbook.retryUnsaved, RETRY_EVERY_MS);
    } else {
      clearInterval(timer);
      timer = undefined;
    }
  });
  phone.onForeground(() => timer !== undefined && logbook.retryUnsaved());
}
