/** A row that holds something, with the number that a spreadsheet shows beside it. */
export interface SheetRow {
  number: number;
  cells: string[];
}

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
  const cells = raw.map((cell) => cell && tidy(cell));
  return cells.some(Boolean) ? { number, cells } : null;
}
