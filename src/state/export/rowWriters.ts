import type { Account } from '../account/account';
import type { Pace } from '../pace';
import type { Logbook } from '@/data/api';
import type { RepRow } from '@/domain/csv/columns';
import { repetitionLines, sampleLines, type Dialect, type ExportLevel } from '@/domain/csv/lines';

export interface Tally {
  /** Without the header. */
  rowCount: number;
  /** Repetitions left out of a raw export because their samples could not be had. */
  withoutSamples: number;
  /** The cloud's last answer, if it was asked for samples. */
  cloud: Awaited<ReturnType<Account['fetchTraces']>> | null;
}

interface Writing extends Pick<Account, 'fetchTraces'> {
  logbook: Logbook;
  dialect: Dialect;
  tally: Tally;
  pace: Pace;
  write(lines: string): void;
}

type RowWriter = (rows: readonly RepRow[]) => Promise<void>;

function repetitionWriter({ dialect, tally, pace, write }: Writing): RowWriter {
  const lineOf = repetitionLines(dialect);
  return async (rows) => {
    write(rows.map(lineOf).join(''));
    tally.rowCount += rows.length;
    await pace();
  };
}

function sampleWriter({ logbook, fetchTraces, dialect, tally, pace, write }: Writing): RowWriter {
  const piecesOf = sampleLines(dialect);
  return async (rows) => {
    const absent = rows
      .map(({ rep }) => rep.id)
      .filter((id) => logbook.sync.samplesPlace(id) !== 'phone');
    // A cloud that is out of reach is not waited for again.
    const worthAsking = tally.cloud === null || tally.cloud === 'done';
    if (absent.length > 0 && worthAsking) tally.cloud = await fetchTraces(absent);

    for (const row of rows) {
      const trace = logbook.reps.trace(row.rep.id);
      if (!trace) {
        tally.withoutSamples += 1;
        continue;
      }
      tally.rowCount += trace.tMs.length;
      for (const piece of piecesOf(row, trace)) {
        write(piece);
        await pace();
      }
    }
  };
}

export const ROW_WRITERS: Record<ExportLevel, (writing: Writing) => RowWriter> = {
  repetitions: repetitionWriter,
  samples: sampleWriter,
};
