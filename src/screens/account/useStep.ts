import { useState } from 'react';
import { PROBLEM_WORDS } from './problemWords';
import { showToast, useAsk } from '@/components/ui';
import type { Problem } from '@/state/account/accountState';
import { useAccountActions } from '@/state/account/useAccount';
import { useServices } from '@/state/services';

type Question = Parameters<ReturnType<typeof useAsk>>[0];

interface Step {
  busy: boolean;
  take(): Promise<void>;
}

/** An account action that is confirmed first, and says so if it fails. */
export function useStep(action: () => Promise<Problem | null>, question: Question): Step {
  const ask = useAsk();
  const [busy, setBusy] = useState(false);
  return {
    busy,
    take: async () => {
      if (!(await ask(question))) return;
      setBusy(true);
      const problem = await action();
      setBusy(false);
      if (problem) showToast(PROBLEM_WORDS[problem].message);
    },
  };
}

export function useEraseStep(warning: string): Step {
  const { training } = useServices();
  const { erasePhone } = useAccountActions();
  const erase = (): Promise<Problem | null> => {
    training.finish();
    return erasePhone();
  };
  return useStep(erase, {
    title: 'Erase this phone’s data?',
    message: `Every athlete, exercise and session is removed from this phone. ${warning}`,
    yes: 'Erase',
    danger: true,
  });
}
