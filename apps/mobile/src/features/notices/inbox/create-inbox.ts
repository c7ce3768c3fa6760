import type { Language } from '@spotset/core';
import {
  MAX_RECEIPTS,
  receiptStages,
  type Announcement,
  type InboxPage,
  type InboxQuery,
  type Receipts,
  type ReceiptStage,
} from '@spotset/core/notices';
import { takeTurns, type Stored } from '../../../data';
import { mergeItems, withMarks, type InboxState, type Marks } from './inbox-state';

/** Past this many entries, the next catch-up starts afresh from the newest page. */
const MAX_KEPT = 300;

interface InboxParts {
  fetchPage: (query: Partial<InboxQuery>) => Promise<InboxPage>;
  sendReceipts: (receipts: Receipts) => Promise<void>;
  state: Pick<Stored<InboxState>, 'get' | 'set'>;
  marks: Pick<Stored<Marks>, 'get' | 'set'>;
  /** Resolves once all that was set so far would outlive a restart. */
  whenKept: () => Promise<unknown>;
  language: () => Language;
  /** Gets each entry that concerns her once, oldest first, by whichever way it came first. */
  onArrival: (items: Announcement[]) => Promise<void>;
}

interface Inbox {
  catchUp(): Promise<void>;
  loadOlder(): Promise<void>;
  /** Takes an entry that came by itself, in a push. */
  take(item: Announcement): Promise<void>;
  mark(items: Announcement[], stage: ReceiptStage): void;
  sendMarks(): Promise<void>;
}

export function createInbox(parts: InboxParts): Inbox {
  const { fetchPage, state, marks } = parts;
  const [fetchInTurn, sendInTurn] = [takeTurns(), takeTurns()];

  function mark(items: Announcement[], stage: ReceiptStage): void {
    marks.set(withMarks(marks.get(), items, stage));
  }

  /** Any mark says that this device has had the entry before. */
  async function receive(items: Announcement[]): Promise<void> {
    const { stages } = marks.get();
    const news = items.filter(({ id, concernsMe, read }) => concernsMe && !read && !stages[id]);
    mark(items, 'received');
    if (news.length === 0) return;
    await parts.whenKept();
    await parts.onArrival(news.reverse());
  }

  async function fetchSince(since: string): Promise<void> {
    const first = await fetchPage({ since });
    let { items, next } = first;
    while (next !== null) {
      const page = await fetchPage({ since, cursor: next });
      [items, next] = [[...items, ...page.items], page.next];
    }
    const known = state.get();
    state.set({ ...known, items: mergeItems(known.items, items), checkpoint: first.checkpoint });
    await receive(items);
  }

  async function fetchAfresh(language: Language): Promise<void> {
    const { items, next, checkpoint } = await fetchPage({});
    if (state.get().checkpoint === null) {
      // What was there before she signed in raises no alert, and other people's news is old news.
      const general = items.filter(({ concernsMe }) => !concernsMe);
      mark(general, 'read');
      mark(items, 'received');
    }
    state.set({ items, language, checkpoint, older: next });
    await receive(items);
  }

  function sendMarks(): Promise<void> {
    return sendInTurn(async () => {
      for (const stage of receiptStages) {
        const atStage = (id: string): boolean => marks.get().stages[id] === stage;
        const ids = marks.get().unsent.filter(atStage).slice(0, MAX_RECEIPTS);
        if (ids.length === 0) continue;
        await parts.sendReceipts({ stage, ids });
        const unsent = marks.get().unsent.filter((id) => !(ids.includes(id) && atStage(id)));
        marks.set({ ...marks.get(), unsent });
      }
    });
  }

  return {
    catchUp: () =>
      fetchInTurn(async () => {
        const { checkpoint, language, items } = state.get();
        if (checkpoint !== null) await fetchSince(checkpoint);
        const wanted = parts.language();
        if (language !== wanted || items.length > MAX_KEPT) await fetchAfresh(wanted);
      }).then(sendMarks),
    loadOlder: () =>
      fetchInTurn(async () => {
        const { older } = state.get();
        if (older === null) return;
        const { items, next } = await fetchPage({ cursor: older });
        state.set({ ...state.get(), items: mergeItems(state.get().items, items), older: next });
      }),
    async take(item) {
      state.set({ ...state.get(), items: mergeItems([item], state.get().items) });
      await receive([item]);
    },
    mark,
    sendMarks,
  };
}
