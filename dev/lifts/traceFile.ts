import type { Trace } from '@/kinematics';
import Papa from 'papaparse';

/** Reads a `t_ms,pos_um` file, in the order of its lines. A clock past 2³¹ keeps its bits. */
export function parseTrace(text: string): Trace {
  const { data } = Papa.parse<Record<string, unknown>>(text, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: 'greedy',
    transformHeader: (name) => name.trim(),
  });
  if (data.length === 0) throw new Error('The file has no samples.');
  const column = (name: string): Int32Array =>
    Int32Array.from(data, (row, place) => {
      const value = row[name];
      if (typeof value !== 'number')
        throw new Error(`Sample ${place + 1} has no number under ${name}.`);
      return value;
    });
  return { tMs: column('t_ms'), posUm: column('pos_um') };
}
