import { useEffect, useState } from 'react';
import { useServices } from '../services';
import { useLogbook } from '../useLogbook';
import { useSettings } from '../useSettings';
import type { Trace } from '@/domain/records';

export type TraceAbsence = 'fetching' | 'neverSynced' | 'damaged' | 'unreachable' | 'signedOut';

interface FoundTrace {
  trace: Trace | null;
  /** Why the trace is null, when it is. */
  absence: TraceAbsence;
  fetchAgain: () => void;
}

/** A repetition's samples, from this phone or else from the cloud. */
export function useTrace(repId: string): FoundTrace {
  const { account } = useServices();
  const { userId } = useSettings();
  const trace = useLogbook((logbook) => logbook.reps.trace(repId));
  const place = useLogbook((logbook) => logbook.sync.samplesPlace(repId));
  // Signing in makes it a new request.
  const request = `${userId} ${repId}`;
  const [answer, setAnswer] = useState<{ request: string; absence: TraceAbsence } | null>(null);
  const cloud = answer?.request === request ? answer.absence : 'fetching';
  const absence = ({ cloud, phone: 'damaged', nowhere: 'neverSynced' } as const)[place];

  useEffect(() => {
    if (absence !== 'fetching') return;
    let current = true;
    void account.fetchTraces([repId]).then((outcome) => {
      if (current) setAnswer({ request, absence: outcome === 'done' ? 'neverSynced' : outcome });
    });
    return () => {
      current = false;
    };
  }, [absence, account, repId, request]);

  return { trace, absence, fetchAgain: () => setAnswer(null) };
}
