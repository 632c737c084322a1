export const MOST_BYTES = 5_000_000;
export const MOST_ROWS = 10_000;

export const TOO_LARGE = 'This list is over 5 MB. Keep only the columns you need, or split it.';
export const TOO_LONG = 'This list has over 10,000 rows. Split it, and import each part.';
export const SAVE_AS_UTF8 =
  'In your spreadsheet, save the list as “CSV UTF-8”, or copy the cells and paste them here.';

/** Why a list, a row or a cell cannot be read, and what to do about it. */
export class Unreadable extends Error {}

/** Bytes that are not UTF-8, and UTF-8 that another program has misread, as in "JosÃ©". */
const GARBLED = /[\uFFFD\0]|[ÃÄÅ][\u0080-\u009f\u00a1-\u00bf‚„…†‡ˆ‰›œŸ]|Ã–|â€|ï»¿/;
const INVISIBLE = /[\x01-\x08\x0e-\x1f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
/** Quotes that the parser leaves after a space, and a spreadsheet's ="…" around text. */
const WRAPPED = /^=?"([^"]*)"$/;
const QUOTED_LENGTH = 40;

export function decodeList(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

export function checkText(text: string): void {
  if (text.length > MOST_BYTES) throw new Unreadable(TOO_LARGE);
  if (GARBLED.test(text)) {
    throw new Unreadable(
      `This is not clean UTF-8 text, so names would be garbled. ${SAVE_AS_UTF8}`,
    );
  }
}

export function tidyCell(cell = ''): string {
  return cell.replace(INVISIBLE, '').trim().replace(WRAPPED, '$1');
}

/** A cell as a message shows it. */
export function quote(cell: string): string {
  return `“${cell.length > QUOTED_LENGTH ? `${cell.slice(0, QUOTED_LENGTH)}…` : cell}”`;
}
