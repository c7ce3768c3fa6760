import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { commonErrors } from '@spotset/core';
import { IMPORT_MAX_ROWS, membershipErrors } from '@spotset/core/accounts';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { Refusal } from '../../../platform/errors/refusal.js';
import { bestByHeadings, HEADING_SEARCH_ROWS } from './headings.js';
import { MAX_CELLS, sheetRow, type SheetRow } from './sheet-row.js';

const PIECE_LENGTH = 64 * 1024;
/** No spreadsheet saves more, even of empty ones. */
const MAX_LINES = 2 ** 20;

/** What is not Unicode is in the code page in which Windows saves all four of our languages. */
function decode(bytes: Buffer): string {
  if (isUtf8(bytes)) return iconv.decode(bytes, 'utf8');
  const detected = chardet.detect(bytes.subarray(0, PIECE_LENGTH));
  return iconv.decode(bytes, detected && /^UTF-(16|32)/.test(detected) ? detected : 'windows-1252');
}

/** Empty when no heading is known, which leaves the choice to the parser. */
function delimiterOf(text: string): string {
  const sample = text.slice(0, PIECE_LENGTH);
  const rowsWith = (delimiter: string): string[][] =>
    Papa.parse<string[]>(sample, { delimiter, preview: HEADING_SEARCH_ROWS }).data;
  return bestByHeadings([',', ';', '\t', '|'], rowsWith) ?? '';
}

/** Hands the parser a piece at a time, so that the server answers others meanwhile. */
async function* piecesOf(text: string): AsyncGenerator<string> {
  for (let start = 0; start < text.length; start += PIECE_LENGTH) {
    const piece = text.slice(start, start + PIECE_LENGTH);
    const isOneEndlessLine = piece.length === PIECE_LENGTH && !piece.includes('\n');
    if (isOneEndlessLine) throw new Refusal(membershipErrors.import_unreadable);
    yield piece;
    await letOthersRun();
  }
}

export async function readCsv(bytes: Buffer): Promise<SheetRow[]> {
  const text = decode(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(/([,;]) +"(?!")/g, '$1"');
  const pieces = Readable.from(piecesOf(text));
  const rows: SheetRow[] = [];
  let number = 0;
  let cells = 0;

  function step({ data, errors }: Papa.ParseStepResult<string[]>): void {
    number += 1;
    cells += data.length;
    if (number > MAX_LINES || cells > MAX_CELLS) throw new Refusal(commonErrors.too_large);
    if (errors.some((error) => error.type === 'Quotes')) {
      throw new Refusal(membershipErrors.import_broken_quotes, { details: { row: number } });
    }
    const row = sheetRow(number, data);
    if (row && rows.push(row) > IMPORT_MAX_ROWS + HEADING_SEARCH_ROWS) {
      throw new Refusal(membershipErrors.import_too_many_rows);
    }
  }

  // After its first error the parser stops listening, and a second must not go uncaught.
  await new Promise((complete, error) => {
    Papa.parse<string[]>(pieces, {
      delimiter: delimiterOf(text),
      newline: '\n',
      step,
      complete,
      error,
    });
  }).finally(() => pieces.on('error', () => undefined).destroy());
  return rows;
}
