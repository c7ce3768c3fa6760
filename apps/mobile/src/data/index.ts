export { api, apiUrl } from './api';
export type { ApiClient, CallOptions } from './api-client';
export { ApiError, isApiError, isOffline } from './api-error';
export { clock, useNow } from './clock';
export {
  isInFront,
  isOnline,
  onFrontChange,
  onOnlineChange,
  useInFront,
  useOnline,
} from './connection';
export { database, defineTables, type Database, type Sql, type SqlValue } from './database';
export { takeTurns } from './in-turn';
export { onLive, useLive } from './live';
export { notKept, queryClient, refresh } from './query-cache';
export { report } from './report';
export { currentSignIn, currentUser, updateUser, useSignIn } from './sign-in';
export { defineStored, type Stored } from './stored';
export { usePagedList, type PagedList } from './use-paged-list';
export { useOptionalUser, useToday, useUser } from './use-user';
