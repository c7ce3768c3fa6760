import type {
  Message,
  NewMessage,
  NewThread,
  Thread,
  ThreadChange,
  ThreadEvent,
  ThreadsQuery,
  ThreadSummary,
} from '@spotset/core/contact';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { api, queryClient, refresh, usePagedList, type PagedList } from '../../data';

export const threadsKey = ['contact', 'threads'];
const threadKey = (id: string): string[] => ['contact', 'thread', id];

type ThreadPages = InfiniteData<Thread, string | null>;

/** The first page is the thread's end; each further one brings earlier messages. */
function joinPages({ pages }: ThreadPages): Thread {
  return pages.reduce((later, { messages }) => ({
    ...later,
    messages: [...messages, ...later.messages],
  }));
}

const threadQuery = (id: string) =>
  infiniteQueryOptions({
    queryKey: threadKey(id),
    queryFn: ({ pageParam, signal }) =>
      api.get<Thread>(`/threads/${id}`, { params: { cursor: pageParam }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: joinPages,
  });

export function useThread(id: string): UseInfiniteQueryResult<Thread> {
  return useInfiniteQuery(threadQuery(id));
}

export function useThreads(params: Partial<ThreadsQuery> = {}): PagedList<ThreadSummary> {
  const searching = !!params.q;
  return usePagedList({
    queryKey: threadsKey,
    path: '/threads',
    params,
    kept: !searching,
    keepPrevious: searching,
  });
}

/** Reads the thread for offline use, unless the phone has its last message already. */
export async function keepThread({ id, preview }: ThreadSummary): Promise<void> {
  const kept = queryClient.getQueryData<ThreadPages>(threadKey(id))?.pages[0];
  if (kept?.preview.at !== preview.at) await queryClient.prefetchInfiniteQuery(threadQuery(id));
}

export function refreshThread({ id }: ThreadEvent): Promise<void> {
  return refresh(threadKey(id), threadsKey);
}

function showAtOnce(id: string, changes: (end: Thread) => Partial<Thread>): void {
  queryClient.setQueryData<ThreadPages>(
    threadKey(id),
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) =>
          index === 0 ? { ...page, ...changes(page) } : page,
        ),
      },
  );
}

export async function startThread(input: NewThread): Promise<Thread> {
  const thread = await api.post<Thread>('/threads', input);
  queryClient.setQueryData<ThreadPages>(threadKey(thread.id), {
    pages: [thread],
    pageParams: [null],
  });
  void refresh(threadsKey);
  return thread;
}

export async function postMessage(id: string, input: NewMessage): Promise<void> {
  try {
    const sent = await api.post<Message>(`/threads/${id}/messages`, input);
    showAtOnce(id, ({ messages }) =>
      messages.some((known) => known.id === sent.id) ? {} : { messages: [...messages, sent] },
    );
  } finally {
    void refreshThread({ id });
  }
}

export async function changeThread(id: string, change: ThreadChange): Promise<void> {
  try {
    const changed = await api.patch<ThreadSummary>(`/threads/${id}`, change);
    showAtOnce(id, () => changed);
  } finally {
    void refreshThread({ id });
  }
}
