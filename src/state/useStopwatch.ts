import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from './services';
import { useLogbook } from './useLogbook';
import type { Logbook, Memo } from '@/data/api';
import {
  afterPress,
  AT_ZERO,
  stopwatchSchema,
  type Stopwatch,
  type StopwatchPress,
} from '@/domain/stopwatch';

const memoOf = (logbook: Logbook): Memo<Stopwatch> => logbook.memo('stopwatch', stopwatchSchema);
const stored = (logbook: Logbook): Stopwatch => memoOf(logbook).get() ?? AT_ZERO;

/** The stored stopwatch and its buttons. The screen stays on while it is shown running. */
export function useStopwatch(): {
  watch: Stopwatch;
  running: boolean;
  press: (press: StopwatchPress) => void;
} {
  const { logbook, cues, phone } = useServices();
  const watch = useLogbook(stored);
  const running = watch.runningSinceMs !== null;
  const watched = useIsFocused() && running;
  useEffect(() => (watched ? phone.stayAwake() : undefined), [watched, phone]);

  return {
    watch,
    running,
    press(press) {
      memoOf(logbook).set(afterPress(stored(logbook), press, Date.now()));
      cues.tap();
    },
  };
}
