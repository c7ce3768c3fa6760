export { KeepSynced } from './keep-synced';
export {
  deleteRecord,
  discardChange,
  ownStore,
  readsRecords,
  recordsQuery,
  saveRecord,
  useRecord,
  useRecords,
} from './own-records';
export { countUnsent, listRecords } from './read-records';
export { recordTables, type RecordStore } from './record-table';
export {
  type LocalRecord,
  type RecordType,
  type RecordUpdate,
  type SyncState,
} from './record-type';
export { useOnceSynced } from './use-once-synced';
export { forgetSynced } from './write-records';
