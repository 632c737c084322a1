/** A shelf is one storage instance. These few are fixed; there is also one a month and one a day. */
export const SHELF = {
  /** Settings and memos. */
  phone: 'phone',
  /** Athletes, exercises, and when each was trained. */
  roster: 'roster',
  /** What is under way: the change being written, unfinished sessions, an erasure. */
  journal: 'journal',
  /** The name of each month and day shelf. */
  catalogue: 'catalogue',
  /** The account that the records belong to, and how far they have been pulled. */
  sync: 'sync',
  /** How much work sync has on each other shelf. */
  backlog: 'backlog',
  /** What has been worked out from each athlete's older sessions. */
  digests: 'digests',
  /** Copies of values that could not be read. */
  damaged: 'damaged',
} as const;

const RANDOM_LENGTH = 16;

/** The UTC day of an ISO time, as YYYYMMDD. */
export const dayOfTime = (instant: string): string =>
  new Date(instant).toISOString().slice(0, 10).replace(/-/g, '');

/** The end of a UUID holds 62 random bits, and ids are a good part of what a repetition stores. */
export const shortId = (random: string): string => random.replace(/-/g, '').slice(-RANDOM_LENGTH);

/** Ids of a session, its sets and its repetitions begin with its day, which names their shelves. */
export const datedId = (day: string, random: string): string => `${day}-${shortId(random)}`;

export const isDatedId = (id: string): boolean => /^\d{8}-/.test(id);
export const dayOf = (id: string): string => id.slice(0, 8);
export const monthOf = (idOrDay: string): string => idOrDay.slice(0, 6);
export const dayShelf = (idOrDay: string): string => `day-${dayOf(idOrDay)}`;
export const monthShelf = (idOrMonth: string): string => `month-${monthOf(idOrMonth)}`;
