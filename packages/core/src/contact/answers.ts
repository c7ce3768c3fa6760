import { z } from 'zod';
import { idSchema, textSchema } from '../index.ts';
import { MAX_MESSAGE_LENGTH } from './message.ts';
import { wordsOf } from './search-words.ts';
import { MAX_SUBJECT_LENGTH } from './thread.ts';

export const faqInputSchema = z.object({
  question: textSchema(MAX_SUBJECT_LENGTH),
  answer: textSchema(MAX_MESSAGE_LENGTH),
});
export type FaqInput = z.infer<typeof faqInputSchema>;

export const faqEntrySchema = faqInputSchema.extend({ id: idSchema });
export type FaqEntry = z.infer<typeof faqEntrySchema>;

export const savedReplyInputSchema = z.object({
  title: textSchema(80),
  body: textSchema(MAX_MESSAGE_LENGTH),
});
export type SavedReplyInput = z.infer<typeof savedReplyInputSchema>;

export const savedReplySchema = savedReplyInputSchema.extend({ id: idSchema });
export type SavedReply = z.infer<typeof savedReplySchema>;

/** Stands for the member's first name in a saved reply. */
export const NAME_MARK = '{name}';

export function fillSavedReply(body: string, firstName: string): string {
  return body.split(NAME_MARK).join(firstName);
}

const MAX_SUGGESTIONS = 3;
const SHORTEST_WORD = 3;
const STEM_LENGTH = 5;
const QUESTION_WEIGHT = 3;
/** One word of a question is a match; of an answer, it takes two. */
const LEAST_SCORE = 2;

/** Words that any question has, in the app's four languages. */
const FILLERS = new Set(
  wordsOf(`the and for are can how what when where who why does you your with have has there this that
    from about not any get our was will would could please question club
    les des une est pour que qui quoi quel quelle quels comment quand puis peut mon mes avec dans sur pas vous votre
    los las una para por como cuando donde puedo hay con del mis pregunta
    der die das ein eine einen und ich wie wann kann mein meine meinen ist mit fur gibt nicht den dem frage`),
);

function tellingWords(text: string): string[] {
  return wordsOf(text).filter((word) => word.length >= SHORTEST_WORD && !FILLERS.has(word));
}

/** A typed word may be unfinished, or end differently: "lock" and "lockers" both find "locker". */
function isAmong(words: string[], typed: string): boolean {
  const stem = typed.slice(0, STEM_LENGTH);
  return words.some(
    (word) => word.startsWith(stem) || (word.length > SHORTEST_WORD && typed.startsWith(word)),
  );
}

/** The entries that may answer a subject, the best first. */
export function matchFaq<Entry extends FaqInput>(
  entries: readonly Entry[],
  subject: string,
): Entry[] {
  const typed = tellingWords(subject);
  const hits = (text: string): number => {
    const words = tellingWords(text);
    return typed.filter((word) => isAmong(words, word)).length;
  };
  return entries
    .map((entry) => ({ entry, score: QUESTION_WEIGHT * hits(entry.question) + hits(entry.answer) }))
    .filter(({ score }) => score >= LEAST_SCORE)
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ entry }) => entry);
}
