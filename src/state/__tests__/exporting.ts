import { parse } from 'papaparse';
import { writeExport, type ExportRequest } from '../export/writeExport';
import type { Logbook } from '@/data/api';

const EVERYTHING: ExportRequest = {
  scope: { days: { first: null, last: null } },
  level: 'repetitions',
  dialect: 'comma',
  withDiscarded: false,
};

/** An exporter whose files are lists of the pieces written. */
export function exporterFor(logbook: Logbook) {
  const disk = new Map<string, string[]>();
  const beforeWrite = jest.fn();
  const fetchTraces = jest.fn().mockResolvedValue('signedOut');
  const create = (name: string) => {
    const pieces: string[] = [];
    disk.set(name, pieces);
    return {
      append(text: string) {
        beforeWrite(pieces.length);
        pieces.push(text);
      },
      share: async () => {},
      discard: () => void disk.delete(name),
    };
  };

  async function run(choices: Partial<ExportRequest> = {}, signal?: AbortSignal) {
    const request = { ...EVERYTHING, ...choices };
    const result = await writeExport(
      { logbook, files: { create }, account: { fetchTraces } },
      request,
      { signal },
    );
    const pieces = disk.get(result.file?.name ?? '') ?? [];
    const text = pieces.join('');
    const delimiter = request.dialect === 'comma' ? ',' : ';';
    const { data, errors, meta } = parse<Record<string, string>>(text, {
      header: true,
      delimiter,
      newline: '\r\n',
      skipEmptyLines: true,
    });
    expect(errors).toEqual([]);
    return { ...result, pieces, text, rows: data, headers: meta.fields };
  }
  return { run, disk, beforeWrite, fetchTraces };
}

/** Reads a number as a spreadsheet would, which takes only its own decimal mark. */
export function numberIn(cell: string | undefined, dialect: ExportRequest['dialect']) {
  const shape = dialect === 'comma' ? /^-?\d+(\.\d+)?$/ : /^-?\d+(,\d+)?$/;
  return shape.test(cell ?? '') ? Number(cell!.replace(',', '.')) : NaN;
}
