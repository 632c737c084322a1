export { markDuplicates, type Candidate } from './duplicates';
export { readList, refusedList, type BareUnit, type ListReading } from './readList';
export { decodeList, MOST_BYTES, TOO_LARGE } from './text';
