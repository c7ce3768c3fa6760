import { isUtf8 } from 'node:buffer';
import { IMPORT_MAX_ROWS, membershipErrors } from '@spotset/core/accounts';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { Refusal } from '../../../platform/errors/refusal.js';
import { bestByHeadings, HEADING_SEARCH_ROWS } from './headings.js';
import { sheetRow, type SheetRow } from './sheet-row.js';

const SAMPLE_LENGTH = 64 * 1024;

/** What is not Unicode is in the code page in which Windows saves all four of our languages. */
function decode(bytes: Buffer): string {
  if (isUtf8(bytes)) return iconv.decode(bytes, 'utf8');
  const detected = chardet.detect(bytes.subarray(0, SAMPLE_LENGTH));
  return iconv.decode(bytes, detected && /^UTF-(16|32)/.test(detected) ? detected : 'windows-1252');
}

/** Empty when no heading is known, which leaves the choice to the parser. */
function delimiterOf(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const rowsWith = (delimiter: string): string[][] =>
    Papa.parse<string[]>(sample, { delimiter, preview: HEADING_SEARCH_ROWS }).data;
  return bestByHeadings([',', ';', '\t', '|'], rowsWith) ?? '';
}

export function readCsv(bytes: Buffer): SheetRow[] {
  const text = decode(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(/([,;]) +"(?!")/g, '$1"');
  const rows: SheetRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter: delimiterOf(text),
    // Its fast mode splits the whole text before the first step, which would defeat the row limit.
    fastMode: false,
    step: ({ data, errors }) => {
      number += 1;
      if (errors.some((error) => error.type === 'Quotes')) {
        throw new Refusal(membershipErrors.import_broken_quotes, { details: { row: number } });
      }
      const row = sheetRow(number, data);
      if (row && rows.push(row) > IMPORT_MAX_ROWS + HEADING_SEARCH_ROWS) {
        throw new Refusal(membershipErrors.import_too_many_rows);
      }
    },
  });
  return rows;
}
