import { useEffect, useRef, useState } from 'react';
import { Cancelled } from '../pace';
import { useServices, type Services } from '../services';
import { writeExport, type ExportRequest, type ExportResult } from './writeExport';

export type ExportStatus =
  | { step: 'choosing' }
  | { step: 'writing'; share: number }
  | { step: 'sharing' | 'done'; result: ExportResult }
  | { step: 'failed'; reason: string };

const CHOOSING: ExportStatus = { step: 'choosing' };

async function runExport(
  services: Services,
  request: ExportRequest,
  signal: AbortSignal,
  show: (status: ExportStatus) => void,
): Promise<void> {
  const letSleep = services.phone.stayAwake();
  const onProgress = (share: number): void => show({ step: 'writing', share });
  try {
    onProgress(0);
    const result = await writeExport(services, request, { signal, onProgress }).finally(letSleep);
    show({ step: 'sharing', result });
    await result.file?.draft.share();
    show({ step: 'done', result });
  } catch (error) {
    // Shown and not reported: the system's message can hold the file's name, and so an athlete's.
    const reason = error instanceof Error ? error.message : String(error);
    show(error instanceof Cancelled ? CHOOSING : { step: 'failed', reason });
  }
}

interface Exporting {
  status: ExportStatus;
  start: (request: ExportRequest) => Promise<void>;
  cancel: () => void;
  /** Puts away the last export's outcome. */
  dismiss: () => void;
}

/** Runs one export at a time. Leaving the screen cancels it. */
export function useExport(): Exporting {
  const services = useServices();
  const [status, setStatus] = useState(CHOOSING);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  return {
    status,
    async start(request) {
      if (running.current) return;
      running.current = new AbortController();
      await runExport(services, request, running.current.signal, setStatus);
      running.current = null;
    },
    cancel: () => running.current?.abort(),
    dismiss() {
      if (!running.current) setStatus(CHOOSING);
    },
  };
}
