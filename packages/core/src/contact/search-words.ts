import { foldText } from '../index.ts';

/** An ideograph, a run of letters and digits, or any other single sign, such as `%` or an emoji. */
const WORD = /[\u3040-\u9fff]|[\p{L}\p{N}]{1,40}|\S/gu;
const PUNCTUATION = /^[.,;:!?¿¡()"«»“”„–—-]$/;

/** A text's different words, without case or accents. */
export function wordsOf(text: string): string[] {
  const folded = foldText(text).replace(/\p{M}/gu, '').replace(/[‘’]/g, "'").replaceAll('œ', 'oe');
  return [...new Set(folded.match(WORD))];
}

/** The words that a search must find. Punctuation counts only when nothing else was typed. */
export function searchWords(typed: string): string[] {
  const all = wordsOf(typed);
  const telling = all.filter((word) => !PUNCTUATION.test(word));
  return telling.length > 0 ? telling : all;
}
