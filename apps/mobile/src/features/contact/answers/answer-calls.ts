import type { FaqEntry, SavedReply } from '@spotset/core/contact';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, refresh } from '../../../data';
import { readAll } from '../../../data/read-all';

interface AnswerCalls<Answer> {
  useAll: () => UseQueryResult<Answer[]>;
  reread: () => Promise<void>;
  /** Without an id, it adds one. */
  save: (id: string | undefined, input: Omit<Answer, 'id'>) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

function answerCalls<Answer>(path: string): AnswerCalls<Answer> {
  const queryKey = ['contact', path];
  const reread = (): Promise<void> => refresh(queryKey);
  return {
    useAll: function useAll() {
      return useQuery({ queryKey, queryFn: () => readAll<Answer>(path) });
    },
    reread,
    save: (id, input) =>
      (id ? api.put(`${path}/${id}`, input) : api.post(path, input)).then(reread),
    remove: (id) => api.delete(`${path}/${id}`).then(() => void reread()),
  };
}

export const faq = answerCalls<FaqEntry>('/faq');
export const savedReplies = answerCalls<SavedReply>('/saved-replies');
