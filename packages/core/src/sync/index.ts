export { judgeChange, stampAfter, type Version } from './last-write.ts';
export {
  changeSchema,
  SYNC_PAGE_SIZE,
  syncAnswerSchema,
  syncRequestSchema,
  syncTopics,
  type Change,
  type ChangeResult,
  type ChangeStatus,
  type SentChange,
  type SyncAnswer,
  type SyncNews,
  type SyncRequest,
} from './protocol.ts';
