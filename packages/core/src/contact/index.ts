export {
  faqEntrySchema,
  faqInputSchema,
  fillSavedReply,
  matchFaq,
  NAME_MARK,
  savedReplyInputSchema,
  savedReplySchema,
  type FaqEntry,
  type FaqInput,
  type SavedReply,
  type SavedReplyInput,
} from './answers.ts';
export {
  correspondentSchema,
  deskFiguresSchema,
  FIGURES_DAYS,
  type Correspondent,
  type DeskFigures,
} from './desk.ts';
export { contactErrors } from './errors.ts';
export {
  MAX_MESSAGE_LENGTH,
  MAX_MESSAGES_AN_HOUR,
  messageSchema,
  newMessageSchema,
  seenMarkSchema,
  threadPhotoSchema,
  type Message,
  type NewMessage,
  type SeenMark,
  type Side,
  type ThreadPhoto,
} from './message.ts';
export { reminderDueAt } from './reminder.ts';
export { searchWords, wordsOf } from './search-words.ts';
export {
  afterMessage,
  sideOf,
  withStatus,
  writtenSince,
  type ThreadState,
} from './thread-rules.ts';
export {
  MAX_SEARCH_LENGTH,
  newThreadSchema,
  threadChangeSchema,
  threadFormSchema,
  threadSchema,
  threadsQuerySchema,
  threadStatuses,
  threadSummarySchema,
  threadTopics,
  threadTopicSchema,
  type NewThread,
  type Thread,
  type ThreadChange,
  type ThreadContext,
  type ThreadForm,
  type ThreadsQuery,
  type ThreadStatus,
  type ThreadSummary,
  type ThreadTopic,
} from './thread.ts';
export { contactTopics, type ThreadEvent } from './topics.ts';
