import { commonErrors } from '@spotset/core';
import { IMPORT_MAX_ROWS, membershipErrors } from '@spotset/core/accounts';
import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import { Refusal } from '../../../platform/errors/refusal.js';
import { isDigitMask } from './digit-masks.js';
import { HEADING_SEARCH_ROWS } from './headings.js';
import { MAX_CELLS, PIECE_LENGTH } from './sheet-row.js';

const MAX_UNPACKED_BYTES = 150 * 1024 * 1024;
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;

/** The digit masks of a sheet's cells, by column and then by row, both counted from 0. */
type SheetMasks = (string[] | undefined)[];

function unpack(bytes: Buffer): Unzipped {
  let unpacked = 0;
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      unpacked += originalSize;
      if (unpacked > MAX_UNPACKED_BYTES) throw new Refusal(commonErrors.too_large);
      return /worksheets\/|workbook\.xml|styles\.xml/.test(name);
    },
  });
}

const textOf = (part?: Uint8Array): string => (part ? strFromU8(part) : '');

function tags(xml: string, name: string): string[] {
  return xml.match(new RegExp(`<(\\w+:)?${name}\\s[^<]*`, 'g')) ?? [];
}

function attribute(tag: string, name: string): string {
  const value = new RegExp(`[\\s:]${name}="([^"]*)"`).exec(tag)?.[1] ?? '';
  return value.replaceAll('&quot;', '"').replaceAll('&amp;', '&');
}

function lookup(found: string[], key: string, value: string): Map<string, string> {
  return new Map(found.map((tag) => [attribute(tag, key), attribute(tag, value)]));
}

function masksByStyle(styles: string): (string | undefined)[] {
  const [formats = '', cellStyles = ''] = styles.split('cellXfs');
  const codes = lookup(tags(formats, 'numFmt'), 'numFmtId', 'formatCode');
  return tags(cellStyles, 'xf').map((style) => {
    const code = codes.get(attribute(style, 'numFmtId'));
    return code && isDigitMask(code) ? code : undefined;
  });
}

function sheetPaths(parts: Unzipped): string[] {
  const relations = tags(textOf(parts['xl/_rels/workbook.xml.rels']), 'Relationship');
  const targets = lookup(relations, 'Id', 'Target');
  return tags(textOf(parts['xl/workbook.xml']), 'sheet').map((sheet) =>
    (targets.get(attribute(sheet, 'id')) ?? '').replace(/^(\/xl\/)?/, 'xl/'),
  );
}

/** Cut between tags, so that no copy of a whole sheet is made. */
function* piecesOf(xml: Uint8Array): Generator<string> {
  for (let start = 0, end = 0; end >= 0; start = end) {
    end = xml.indexOf('<'.charCodeAt(0), start + PIECE_LENGTH);
    yield strFromU8(xml.subarray(start, end < 0 ? undefined : end));
  }
}

function columnNumber(letters: string): number {
  return [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
}

function surveySheet(
  xml: Uint8Array,
  styleMasks: (string | undefined)[],
): { cells: number; masks: SheetMasks } {
  const masks: SheetMasks = [];
  let [height, width] = [0, 0];
  for (const piece of piecesOf(xml)) {
    for (const [tag, letters = '', digits] of piece.matchAll(FILLED_CELL)) {
      const [row, column] = [Number(digits), columnNumber(letters)];
      [height, width] = [Math.max(height, row), Math.max(width, column)];
      const mask = styleMasks[Number(/\ss="(\d+)"/.exec(tag)?.[1] ?? 0)];
      if (mask) (masks[column - 1] ??= [])[row - 1] = mask;
    }
    if (height > IMPORT_MAX_ROWS + HEADING_SEARCH_ROWS) {
      throw new Refusal(membershipErrors.import_too_many_rows);
    }
  }
  return { cells: height * width, masks };
}

/**
 * Makes up for two things that the reader lacks. It lays out every cell up to the furthest filled
 * one, so a small file can ask for more memory than there is: that is refused here. And it tells no
 * formats, so 00042 would be 42: this answers the masks of each sheet, in the reader's order.
 */
export function surveyWorkbook(bytes: Buffer): SheetMasks[] {
  const parts = unpack(bytes);
  const styleMasks = masksByStyle(textOf(parts['xl/styles.xml']));
  const sheets = new Map(
    Object.entries(parts).map(([path, xml]) => [path, surveySheet(xml, styleMasks)]),
  );
  const cells = [...sheets.values()].reduce((sum, sheet) => sum + sheet.cells, 0);
  if (cells > MAX_CELLS) throw new Refusal(commonErrors.too_large);
  return sheetPaths(parts).map((path) => sheets.get(path)?.masks ?? []);
}
