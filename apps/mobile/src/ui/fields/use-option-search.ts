import { useEffect, useEffectEvent, useState } from 'react';
import { matchesSearch } from '../base/matches-search';
import { useDebounced } from '../base/use-debounced';
import type { QueryLike } from '../states/query-state';
import type { Option, OptionValue } from './choice-field';

export interface OptionSource<Value extends OptionValue> {
  /** All that can be picked. With `search`, only those picked already, for their labels. */
  options?: readonly Option<Value>[];
  /** The read that `options` come from. Until it has data, the sheet shows how it stands. */
  query?: QueryLike;
  /** Asks the server for the options that match, starting with the empty text. */
  search?: (text: string) => Promise<readonly Option<Value>[]>;
}

export function useOptionSearch<Value extends OptionValue>(
  { options = [], query, search }: OptionSource<Value>,
  typed: string,
): QueryLike<readonly Option<Value>[]> {
  const settled = useDebounced(typed.trim());
  const [tries, setTries] = useState(0);
  const [answer, setAnswer] = useState<{ data?: readonly Option<Value>[]; error?: unknown }>({});
  const ask = useEffectEvent((text: string) => search?.(text));

  useEffect(() => {
    let latest = true;
    ask(settled)?.then(
      (data) => latest && setAnswer({ data }),
      (error: unknown) => latest && setAnswer({ error }),
    );
    return () => {
      latest = false;
    };
  }, [settled, tries]);

  if (query && query.data === undefined) return { ...query, data: undefined };
  return {
    data: search
      ? answer.data
      : options.filter(({ label, detail }) => matchesSearch(typed, label, detail)),
    error: answer.error,
    refetch: () => setTries(tries + 1),
  };
}
