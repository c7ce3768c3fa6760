import type { ErrorBody } from '@spotset/core';
import {
  METRIC_RECORD_TYPE,
  metricRecordSchema,
  newMetricEntrySchema,
} from '@spotset/core/assessment';
import {
  judgeChange,
  type Change,
  type ChangeResult,
  type SyncAnswer,
  type Version,
} from '@spotset/core/sync';
import { historyEntryOf } from '@spotset/core/training';
import type { Member } from './member';

/** Far smaller than the server's, so that a few records already take several pages. */
const PAGE_SIZE = 3;

export function recordRoutes(member: Member) {
  const stored = new Map<string, { change: Change; version: Version; seq: number }>();
  const refusedIds = new Map<string, ErrorBody>();
  let seq = 0;

  /** With the fields that the server works out itself. */
  function completed({ type, record }: Change, createdAt: string) {
    const userId = member.id;
    if (type === 'history') return { ...(record as object), userId };
    if (type !== METRIC_RECORD_TYPE) return record;
    return { createdAt, ...metricRecordSchema.parse(record), userId, authorId: userId };
  }

  function receive(change: Change): ChangeResult {
    const { type, id } = change;
    const error = refusedIds.get(id);
    if (error) return { type, id, status: 'refused', error };
    const verdict = judgeChange(stored.get(type + id)?.version, change, new Date());
    if (verdict.status === 'applied') {
      const updatedAt = new Date(verdict.version.updatedAt).toISOString();
      stored.set(type + id, {
        change: {
          ...change,
          updatedAt,
          ...(!change.deleted && { record: completed(change, updatedAt) }),
        },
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
    'GET /history': () => ({ items: recordsOf('history').map(historyEntryOf), next: null }),
    'GET /metrics': () => ({ items: recordsOf(METRIC_RECORD_TYPE), next: null }),
    'POST /metrics'(body: unknown) {
      const { id } = receive({
        type: METRIC_RECORD_TYPE,
        id: crypto.randomUUID(),
        updatedAt: new Date().toISOString(),
        record: newMetricEntrySchema.parse(body),
      });
      return recordsOf(METRIC_RECORD_TYPE).find((entry) => entry.id === id) ?? null;
    },
  };
  return { routes, state: { recordsOf, refusedIds } };
}
