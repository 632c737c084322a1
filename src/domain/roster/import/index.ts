export { markDuplicates, type Candidate } from './duplicates';
export { readRoster, refusedList, type BareUnit, type ListReading } from './readRoster';
export { decodeList, MOST_BYTES, TOO_LARGE } from './text';
