import type { Account } from '../account/account';
import { createPace, unlessCancelled } from '../pace';
import { rowsBySet } from './repRows';
import { ROW_WRITERS, type Tally } from './rowWriters';
import { surveyScope, type ExportScope } from './survey';
import type { Logbook } from '@/data/api';
import type { RepRow } from '@/domain/csv/columns';
import { exportFileName } from '@/domain/csv/fileName';
import { headerLine, type Dialect, type ExportLevel } from '@/domain/csv/lines';
import type { FileDraft, Files } from '@/ports/files';

/** Repetitions that are held in memory, and asked of the cloud, at a time. */
const BATCH_SIZE = 100;

interface ExportNeeds {
  logbook: Logbook;
  files: Pick<Files, 'create'>;
  account: Pick<Account, 'fetchTraces'>;
}

export interface ExportRequest {
  scope: ExportScope;
  level: ExportLevel;
  dialect: Dialect;
  withDiscarded: boolean;
}

interface ExportControls {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}

export interface ExportResult extends Tally {
  /** Ready to share. Null when there was no row to write. */
  file: { name: string; draft: FileDraft } | null;
}

/**
 * Writes a CSV file in pieces, with pauses for the screen. If it fails, or is cancelled and throws
 * `Cancelled`, no file is left.
 */
export async function writeExport(
  { logbook, files, account }: ExportNeeds,
  { scope, level, dialect, withDiscarded }: ExportRequest,
  { signal, onProgress }: ExportControls = {},
): Promise<ExportResult> {
  let share = 0;
  const pace = createPace(signal, () => onProgress?.(share));
  const tally: Tally = { rowCount: 0, withoutSamples: 0, cloud: null };
  const { sessions, setCount, who } = await surveyScope(logbook, scope, pace);
  const [first, last] = [sessions[0], sessions.at(-1)];
  if (!first || !last) return { ...tally, file: null };

  const name = exportFileName(who, first.startedAt, last.startedAt, level);
  const draft = files.create(name);
  const writeRows = ROW_WRITERS[level]({
    logbook,
    dialect,
    tally,
    pace,
    write: (lines) => draft.append(lines),
    fetchTraces: (repIds) => unlessCancelled(account.fetchTraces(repIds), signal),
  });

  let file: ExportResult['file'] = null;
  try {
    draft.append(headerLine(level, dialect));
    const batch: RepRow[] = [];
    for (const rows of rowsBySet(logbook, sessions, withDiscarded)) {
      batch.push(...rows);
      await pace();
      if (batch.length >= BATCH_SIZE) await writeRows(batch.splice(0));
      share = Math.min(1, share + 1 / setCount);
    }
    await writeRows(batch);
    if (tally.rowCount > 0) file = { name, draft };
    return { ...tally, file };
  } finally {
    if (!file) draft.discard();
  }
}
