import {
  IMPORT_MAX_ROWS,
  membershipErrors,
  type ColumnMatch,
  type DateOrder,
  type ImportLayout,
  type ImportOptions,
} from '@spotset/core/accounts';
import { fileTypeFromBuffer } from 'file-type';
import { Refusal } from '../../../platform/errors/refusal.js';
import { findHeadings, HEADING_SEARCH_ROWS, matchHeadings } from './headings.js';
import { readCsv } from './read-csv.js';
import { readWorkbook } from './read-workbook.js';
import type { SheetRow } from './sheet-row.js';
import { findDateOrder, readDate } from './written-dates.js';

const MAX_OFFERED_COLUMNS = 200;

export interface MemberFile {
  layout: ImportLayout;
  dateOrder: DateOrder | null;
  /** The number of cells in the row of headings. */
  width: number;
  rows: SheetRow[];
}

/** The content decides, since a file's name and declared type are often wrong. */
async function readRows(bytes: Buffer): Promise<SheetRow[]> {
  const type = await fileTypeFromBuffer(bytes).catch(() => ({ ext: 'zip', mime: '' }));
  if (type?.ext === 'xlsx' || type?.ext === 'zip') return readWorkbook(bytes);
  // UTF-16's byte-order mark passes for the start of MPEG audio.
  if (!type || type.mime.startsWith('audio/')) return readCsv(bytes);
  throw new Refusal(membershipErrors.import_unreadable);
}

function looksLikeMember({ cells }: SheetRow): boolean {
  return cells.some((cell) => cell.includes('@') || readDate(cell, 'dmy') || readDate(cell, 'mdy'));
}

/** Where no heading is known, the table starts at its first full row, which may be a member's. */
function splitAtHeadings(rows: SheetRow[]): { headings: string[]; body: SheetRow[] } {
  const top = rows.slice(0, HEADING_SEARCH_ROWS);
  const found = findHeadings(top.map((row) => row.cells));
  const filled = top.map((row) => row.cells.filter(Boolean).length);
  const index = found.matched
    ? found.index
    : filled.findIndex((count) => count > Math.max(...filled) / 2);
  const first = rows[index];
  if (!first) return { headings: [], body: [] };
  if (found.matched < 2 && looksLikeMember(first)) {
    return { headings: first.cells.map(() => ''), body: rows };
  }
  return { headings: first.cells, body: rows.slice(index + 1) };
}

function describe(all: string[], body: SheetRow[], columns: ColumnMatch): ImportLayout {
  const headings = all.slice(0, MAX_OFFERED_COLUMNS).map((heading) => heading.slice(0, 100));
  const sample = body.slice(0, 50);
  const examples = headings.map(
    (_, column) => sample.find((row) => row.cells[column])?.cells[column]?.slice(0, 100) ?? '',
  );
  return { headings, examples, columns };
}

/** Reads an upload as a table, or stops with the question that only the admin can answer. */
export async function readMemberFile(
  bytes: Buffer,
  options: Pick<ImportOptions, 'columns' | 'dateOrder'>,
): Promise<MemberFile> {
  const { headings, body } = splitAtHeadings(await readRows(bytes));
  if (body.length === 0) throw new Refusal(membershipErrors.import_empty);
  if (body.length > IMPORT_MAX_ROWS) throw new Refusal(membershipErrors.import_too_many_rows);

  const layout = describe(headings, body, options.columns ?? matchHeadings(headings));
  const { memberNo, validUntil } = layout.columns;
  if (memberNo === undefined) {
    throw new Refusal(membershipErrors.import_columns_unmatched, { details: layout });
  }

  const file = { layout, width: headings.length, rows: body };
  if (options.dateOrder) return { ...file, dateOrder: options.dateOrder };
  const dates = validUntil === undefined ? [] : body.map((row) => row.cells[validUntil] ?? '');
  const found = findDateOrder(dates);
  if ('example' in found) {
    throw new Refusal(membershipErrors.import_date_order, { details: { ...layout, ...found } });
  }
  return { ...file, dateOrder: found.order };
}
