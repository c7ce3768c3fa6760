import type { Announcement, InboxEvent, ReceiptStage } from '@spotset/core/notices';
import { queryOptions } from '@tanstack/react-query';
import { api, currentUser, database, defineStored, notKept } from '../../../data';
import { alertOf, withdrawAlerts } from '../alerts/raise-alerts';
import { quietly } from '../quietly';
import { createInbox } from './create-inbox';
import { emptyInbox, inboxStateSchema, isUnread, marksSchema, noMarks } from './inbox-state';

export const inboxState = defineStored('notices.inbox', inboxStateSchema, emptyInbox);
const inboxMarks = defineStored('notices.marks', marksSchema, noMarks);

export const inbox = createInbox({
  fetchPage: (params) => api.get('/announcements', { params }),
  sendReceipts: (receipts) => api.post('/announcements/receipts', receipts),
  state: inboxState,
  marks: inboxMarks,
  // The database takes its statements in turn.
  whenKept: () => database.first('SELECT 1'),
  language: () => currentUser()?.language ?? 'en',
  async onArrival(items) {
    await alertOf(items);
    // An open screen may have shown her some of them meanwhile.
    withdrawAlerts(items.filter(({ id }) => inboxMarks.get().stages[id] !== 'received'));
  },
});

/** As a query, the catch-up runs at the start and on coming to the front. */
export const catchUpQuery = queryOptions({
  queryKey: ['notices', 'catch-up'],
  queryFn: () => inbox.catchUp().then(() => true),
  staleTime: 0,
  ...notKept,
});

export function hearOfNews({ spreadMs = 0 }: InboxEvent = {}): void {
  const catchUp = (): void => {
    if (currentUser()) quietly(inbox.catchUp());
  };
  if (spreadMs === 0) catchUp();
  else setTimeout(catchUp, Math.random() * spreadMs);
}

export function markAs(stage: ReceiptStage, items: Announcement[]): void {
  if (items.length === 0) return;
  inbox.mark(items, stage);
  withdrawAlerts(items);
  quietly(inbox.sendMarks());
}

export function useUnread(): Announcement[] {
  const marks = inboxMarks.useValue();
  return inboxState.useValue().items.filter((item) => isUnread(item, marks));
}
