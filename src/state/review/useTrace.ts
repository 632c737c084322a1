import { useEffect, useState } from 'react';
import type { Account } from '../account/account';
import { useServices } from '../services';
import { useLogbook } from '../useLogbook';
import { useSettings } from '../useSettings';
import type { Trace } from '@/domain/records';

export type TraceSearch = 'searching' | Awaited<ReturnType<Account['fetchTraces']>>;

interface FoundTrace {
  trace: Trace | null;
  /** While there is no trace: how asking the cloud for it went. */
  search: TraceSearch;
  searchAgain: () => void;
}

/** A repetition's samples, from this phone or else from the cloud. */
export function useTrace(repId: string): FoundTrace {
  const { account } = useServices();
  const trace = useLogbook((logbook) => logbook.reps.trace(repId));
  // Signing in makes it a new question.
  const question = `${useSettings().userId} ${repId}`;
  const [answer, setAnswer] = useState<{ question: string; search: TraceSearch } | null>(null);
  const search = answer?.question === question ? answer.search : 'searching';
  const wanted = !trace && search === 'searching';

  useEffect(() => {
    if (!wanted) return;
    let current = true;
    void account.fetchTraces([repId]).then((outcome) => {
      if (current) setAnswer({ question, search: outcome });
    });
    return () => {
      current = false;
    };
  }, [account, question, repId, wanted]);

  return { trace, search, searchAgain: () => setAnswer(null) };
}
