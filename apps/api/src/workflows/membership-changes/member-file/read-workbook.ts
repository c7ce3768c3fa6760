import { membershipErrors } from '@spotset/core/accounts';
import readXlsxFile, { type SheetData } from 'read-excel-file/node';
import { Refusal } from '../../../platform/errors/refusal.js';
import { masked } from './digit-masks.js';
import { bestByHeadings, HEADING_SEARCH_ROWS } from './headings.js';
import type { TakeRow } from './sheet-row.js';
import { surveyWorkbook } from './survey-workbook.js';

/** The reader gives a date cell as that day in UTC. */
function shown(cell: SheetData[number][number], mask?: string): string {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  return mask && Number.isInteger(cell) ? masked(Number(cell), mask) : String(cell ?? '');
}

/** Reads the sheet whose headings look most like a member list. */
export async function readWorkbook(bytes: Buffer, take: TakeRow): Promise<void> {
  try {
    const masksBySheet = surveyWorkbook(bytes);
    // A sheet that holds only a chart has no data.
    const sheets = (await readXlsxFile(bytes)).map(({ data = [] }, index) => ({
      data,
      masks: masksBySheet[index] ?? [],
    }));
    const sheet =
      bestByHeadings(sheets, ({ data }) =>
        data.slice(0, HEADING_SEARCH_ROWS).map((row) => row.map((cell) => shown(cell))),
      ) ?? sheets[0];
    sheet?.data.forEach((row, index) => {
      const texts = row.map((cell, column) => shown(cell, sheet.masks[column]?.[index]));
      take(index + 1, texts);
    });
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(membershipErrors.import_unreadable);
  }
}
