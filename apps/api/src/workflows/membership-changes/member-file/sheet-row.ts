/** Empty cells cost a file next to nothing, and the server as much as any others. */
export const MAX_CELLS = 10_000_000;
export const PIECE_LENGTH = 64 * 1024;

/** Is handed each row as it is read, so that only what is needed of it is kept. */
export type TakeRow = (number: number, raw: string[]) => void;

/** A row that holds something, with the number that a spreadsheet shows beside it. */
export interface SheetRow {
  number: number;
  cells: string[];
}

const MAY_BE_UNTIDY = /[^ -~]|^[ =]| $| {2}/;

/** Evens out what differs between two savings of one list: accents, apostrophes and spacing. */
function tidy(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/^="(.*)"$/, '$1')
    .replace(/[‘’]/g, "'")
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();
}

export function sheetRow(number: number, raw: string[]): SheetRow | null {
  const cells = raw.map((cell) => (MAY_BE_UNTIDY.test(cell) ? tidy(cell) : cell));
  return cells.some(Boolean) ? { number, cells } : null;
}
