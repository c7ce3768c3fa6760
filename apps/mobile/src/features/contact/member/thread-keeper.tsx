import { useEffect, type ReactNode } from 'react';
import { useUser } from '../../../data';
import { faq } from '../answers/answer-calls';
import { keepThread, useThreads } from '../thread-calls';

const THREADS_KEPT = 20;

function KeepHerThreads(): null {
  const threads = useThreads().data;
  faq.useAll();
  useEffect(() => {
    for (const thread of threads?.slice(0, THREADS_KEPT) ?? []) void keepThread(thread);
  }, [threads]);
  return null;
}

/** Keeps a member's latest threads and the FAQ on the phone before their screens are opened. */
export function ThreadKeeper(): ReactNode {
  return useUser().role === 'member' && <KeepHerThreads />;
}
