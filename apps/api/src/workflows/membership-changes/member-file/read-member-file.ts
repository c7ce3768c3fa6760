import {
  IMPORT_MAX_ROWS,
  membershipErrors,
  type ColumnMatch,
  type DateOrder,
  type ImportField,
  type ImportLayout,
  type ImportOptions,
} from '@spotset/core/accounts';
import { fileTypeFromBuffer } from 'file-type';
import { Refusal } from '../../../platform/errors/refusal.js';
import { findHeadings, HEADING_SEARCH_ROWS, matchHeadings } from './headings.js';
import { readCsv } from './read-csv.js';
import { readWorkbook } from './read-workbook.js';
import { sheetRow, type SheetRow } from './sheet-row.js';
import { findDateOrder, readDate } from './written-dates.js';

const MAX_OFFERED_COLUMNS = 200;
const EXAMPLE_ROWS = 50;

/** A row's matched cells, as they are written. A field without a column is blank. */
export interface MemberRow extends Record<ImportField, string> {
  number: number;
  hasExtraCells: boolean;
}

export interface MemberFile {
  layout: ImportLayout;
  dateOrder: DateOrder | null;
  rows: MemberRow[];
}

interface Table extends Omit<MemberFile, 'dateOrder'> {
  add: (row: SheetRow) => void;
}

/** The content decides, since a file's name and declared type are often wrong. */
export async function formatOf(bytes: Buffer): Promise<'workbook' | 'text'> {
  const type = await fileTypeFromBuffer(bytes).catch(() => ({ ext: 'zip', mime: '' }));
  if (type?.ext === 'xlsx' || type?.ext === 'zip') return 'workbook';
  // UTF-16's byte-order mark passes for the start of MPEG audio.
  if (!type || type.mime.startsWith('audio/')) return 'text';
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
  const sample = body.slice(0, EXAMPLE_ROWS);
  const examples = headings.map(
    (_, column) => sample.find((row) => row.cells[column])?.cells[column]?.slice(0, 100) ?? '',
  );
  return { headings, examples, columns };
}

/** A file's first rows show how to read all of them. */
function tableFrom(top: SheetRow[], chosen: ColumnMatch | undefined): Table {
  const { headings, body } = splitAtHeadings(top);
  const columns = chosen ?? matchHeadings(headings);
  const rows: MemberRow[] = [];

  function add({ number, cells }: SheetRow): void {
    if (rows.length === IMPORT_MAX_ROWS) throw new Refusal(membershipErrors.import_too_many_rows);
    const cell = (column?: number): string => (column === undefined ? '' : (cells[column] ?? ''));
    rows.push({
      number,
      hasExtraCells: cells.slice(headings.length).some(Boolean),
      memberNo: cell(columns.memberNo),
      firstName: cell(columns.firstName),
      lastName: cell(columns.lastName),
      email: cell(columns.email),
      validUntil: cell(columns.validUntil),
    });
  }

  body.forEach(add);
  return { layout: describe(headings, body, columns), rows, add };
}

async function readTable(bytes: Buffer, chosen: ColumnMatch | undefined): Promise<Table> {
  const top: SheetRow[] = [];
  let table: Table | undefined;
  const readRows = (await formatOf(bytes)) === 'workbook' ? readWorkbook : readCsv;
  await readRows(bytes, (number, raw) => {
    const row = sheetRow(number, raw);
    if (!row) return;
    if (table) table.add(row);
    else if (top.push(row) === HEADING_SEARCH_ROWS + EXAMPLE_ROWS) table = tableFrom(top, chosen);
  });
  return table ?? tableFrom(top, chosen);
}

/** Reads an upload as a table, or stops with the question that only the admin can answer. */
export async function readMemberFile(
  bytes: Buffer,
  options: Pick<ImportOptions, 'columns' | 'dateOrder'>,
): Promise<MemberFile> {
  const { layout, rows } = await readTable(bytes, options.columns);
  if (rows.length === 0) throw new Refusal(membershipErrors.import_empty);
  if (layout.columns.memberNo === undefined) {
    throw new Refusal(membershipErrors.import_columns_unmatched, { details: layout });
  }

  if (options.dateOrder) return { layout, rows, dateOrder: options.dateOrder };
  const found = findDateOrder(rows.map((row) => row.validUntil));
  if ('example' in found) {
    throw new Refusal(membershipErrors.import_date_order, { details: { ...layout, ...found } });
  }
  return { layout, rows, dateOrder: found.order };
}
