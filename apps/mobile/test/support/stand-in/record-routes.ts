import type { ErrorBody } from '@spotset/core';
import {
  judgeChange,
  type Change,
  type ChangeResult,
  type SyncAnswer,
  type Version,
} from '@spotset/core/sync';

/** Far smaller than the server's, so that a few records already take several pages. */
const PAGE_SIZE = 3;

export function recordRoutes() {
  const stored = new Map<string, { change: Change; version: Version; seq: number }>();
  const refusedIds = new Map<string, ErrorBody>();
  let seq = 0;

  function receive(change: Change): ChangeResult {
    const { type, id } = change;
    const error = refusedIds.get(id);
    if (error) return { type, id, status: 'refused', error };
    const verdict = judgeChange(stored.get(type + id)?.version, change, new Date());
    if (verdict.status === 'applied') {
      const updatedAt = new Date(verdict.version.updatedAt).toISOString();
      stored.set(type + id, {
        change: { ...change, updatedAt },
        version: verdict.version,
        seq: ++seq,
      });
    }
    return { type, id, status: verdict.status };
  }

  const recordsOf = (type: string) =>
    [...stored.values()]
      .filter(({ change }) => change.type === type && !change.deleted)
      .map(({ change }) => ({ ...(change.record as object), id: change.id }));

  const routes = {
    'POST /sync'({ changes, cursor = '0' }: { changes: Change[]; cursor?: string }): SyncAnswer {
      const results = changes.map(receive);
      const news = [...stored.values()].filter((each) => each.seq > Number(cursor));
      const page = news.sort((a, b) => a.seq - b.seq).slice(0, PAGE_SIZE);
      return {
        results,
        changes: page.map(({ change }) => change),
        cursor: String(page.at(-1)?.seq ?? cursor),
        more: news.length > page.length,
      };
    },
    'GET /history': () => ({ items: recordsOf('history'), next: null }),
    'GET /metrics': () => ({ items: recordsOf('metric'), next: null }),
    'POST /metrics'(record: object) {
      const { id } = receive({
        type: 'metric',
        id: crypto.randomUUID(),
        updatedAt: new Date().toISOString(),
        record,
      });
      return { ...record, id };
    },
  };
  return { routes, state: { recordsOf, refusedIds } };
}
