import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { commonErrors } from '@spotset/core';
import { membershipErrors } from '@spotset/core/accounts';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { Refusal } from '../../../platform/errors/refusal.js';
import { bestByHeadings, HEADING_SEARCH_ROWS } from './headings.js';
import { MAX_CELLS, PIECE_LENGTH, type TakeRow } from './sheet-row.js';

/** No spreadsheet saves more, even of empty ones. */
const MAX_LINES = 2 ** 20;

/**
 * Excel also saves CSV for MS-DOS and the Macintosh, which the detector does not know. Their é and
 * ü are bytes that Windows text never has within a word.
 */
const oldCodePages = [
  { name: 'cp850', sign: /[a-z][\x81\x82]|[A-Z][\x81\x82][a-z]/ },
  { name: 'macintosh', sign: /[a-z][\x8e\x9f]|[A-Z][\x8e\x9f][a-z]/ },
];

function encodingOf(bytes: Buffer): string {
  if (isUtf8(bytes)) return 'utf8';
  const sample = bytes.subarray(0, PIECE_LENGTH);
  const detected = chardet.detect(sample);
  if (detected && /^UTF-(16|32)/.test(detected)) return detected;
  const old = oldCodePages.find(({ sign }) => sign.test(sample.toString('latin1')));
  return old?.name ?? 'windows-1252';
}

function evenedOut(lines: string): string {
  return lines.replace(/\r\n?/g, '\n').replace(/([,;]) +"(?!")/g, '$1"');
}

/** Where no heading is known, the parser guesses it. */
function delimiterOf(sample: string): string {
  const rowsWith = (delimiter: string): string[][] =>
    Papa.parse<string[]>(sample, { delimiter, preview: HEADING_SEARCH_ROWS }).data;
  return (
    bestByHeadings([',', ';', '\t', '|'], rowsWith) ??
    Papa.parse(sample, { skipEmptyLines: true }).meta.delimiter
  );
}

/** Hands the parser some whole lines at a time, so that the server answers others meanwhile. */
async function* piecesOf(bytes: Buffer, encoding: string): AsyncGenerator<string> {
  const decoder = iconv.getDecoder(encoding);
  let rest = '';
  for (let start = 0; start < bytes.length; start += PIECE_LENGTH) {
    const text = rest + decoder.write(bytes.subarray(start, start + PIECE_LENGTH));
    // A return at the very end may be the first half of a line break.
    const end = Math.max(text.lastIndexOf('\n'), text.slice(0, -1).lastIndexOf('\r')) + 1;
    rest = text.slice(end);
    if (rest.length >= PIECE_LENGTH) throw new Refusal(membershipErrors.import_unreadable);
    yield evenedOut(text.slice(0, end));
    await letOthersRun();
  }
  yield evenedOut(rest + (decoder.end() ?? ''));
}

export async function readCsv(bytes: Buffer, take: TakeRow): Promise<void> {
  const encoding = encodingOf(bytes);
  const pieces = Readable.from(piecesOf(bytes, encoding));
  let number = 0;
  let cells = 0;

  function step({ data, errors }: Papa.ParseStepResult<string[]>): void {
    number += 1;
    cells += data.length;
    if (number > MAX_LINES || cells > MAX_CELLS) throw new Refusal(commonErrors.too_large);
    if (errors.some((error) => error.type === 'Quotes')) {
      throw new Refusal(membershipErrors.import_broken_quotes, { details: { row: number } });
    }
    take(number, data);
  }

  // After its first error the parser stops listening, and a second must not go uncaught.
  await new Promise((complete, error) => {
    Papa.parse<string[]>(pieces, {
      delimiter: delimiterOf(evenedOut(iconv.decode(bytes.subarray(0, PIECE_LENGTH), encoding))),
      newline: '\n',
      step,
      complete,
      error,
    });
  }).finally(() => pieces.on('error', () => undefined).destroy());
}
