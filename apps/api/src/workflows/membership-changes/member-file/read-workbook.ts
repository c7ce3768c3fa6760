import { commonErrors } from '@spotset/core';
import { IMPORT_MAX_ROWS, membershipErrors } from '@spotset/core/accounts';
import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile, { type SheetData } from 'read-excel-file/node';
import { Refusal } from '../../../platform/errors/refusal.js';
import { bestByHeadings, HEADING_SEARCH_ROWS } from './headings.js';
import { MAX_CELLS, sheetRow, type SheetRow } from './sheet-row.js';

const MAX_UNPACKED_BYTES = 150 * 1024 * 1024;
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;

function columnNumber(letters: string): number {
  return [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
}

/**
 * The reader lays out every cell up to the furthest filled one, so a small file can ask for more
 * memory than there is. This looks at its extent first.
 */
function refuseOversized(bytes: Buffer): void {
  let unpacked = 0;
  const sheets = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      unpacked += originalSize;
      if (unpacked > MAX_UNPACKED_BYTES) throw new Refusal(commonErrors.too_large);
      return name.includes('worksheets/');
    },
  });
  let cells = 0;
  for (const sheet of Object.values(sheets)) {
    let [height, width] = [0, 0];
    for (const [, letters = '', row] of strFromU8(sheet).matchAll(FILLED_CELL)) {
      height = Math.max(height, Number(row));
      width = Math.max(width, columnNumber(letters));
    }
    if (height > IMPORT_MAX_ROWS + HEADING_SEARCH_ROWS) {
      throw new Refusal(membershipErrors.import_too_many_rows);
    }
    cells += height * width;
  }
  if (cells > MAX_CELLS) throw new Refusal(commonErrors.too_large);
}

/** The reader gives a date cell as that day in UTC. */
function textsOf(row: SheetData[number]): string[] {
  return row.map((cell) =>
    cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''),
  );
}

/** Reads the sheet whose headings look most like a member list. */
export async function readWorkbook(bytes: Buffer): Promise<SheetRow[]> {
  try {
    refuseOversized(bytes);
    const sheets = await readXlsxFile(bytes);
    const sheet =
      bestByHeadings(sheets, ({ data }) => data.slice(0, HEADING_SEARCH_ROWS).map(textsOf)) ??
      sheets[0];
    return sheet?.data.flatMap((row, index) => sheetRow(index + 1, textsOf(row)) ?? []) ?? [];
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(membershipErrors.import_unreadable);
  }
}
