import { tokenDates, tokenOn, type Card } from '@spotset/core/card';
import {
  newThreadSchema,
  threadSummarySchema,
  type NewThread,
  type Thread,
} from '@spotset/core/contact';
import { referralLink, type Referral, type ReferralPage } from '@spotset/core/referrals';
import { PUBLIC_URL, today, type Member } from './member';

function startThread(member: Member, { id, topic, subject, body }: NewThread): Thread {
  const at = new Date().toISOString();
  const preview = { side: 'member', body, at } as const;
  const author = { authorId: member.id, authorName: member.firstName };
  return {
    id,
    userId: member.id,
    memberName: member.firstName,
    topic,
    subject,
    status: 'open',
    context: null,
    helped: null,
    createdAt: at,
    waitingSince: at,
    preview,
    unread: false,
    seenUpTo: 0,
    messages: [{ ...preview, ...author, id, number: 1, note: false, photo: null }],
    next: null,
  };
}

/** A test fills `referrals` with what it needs. */
export function clubRoutes(member: Member) {
  const referrals: Referral[] = [];
  const threads = new Map<string, Thread>();

  const routes = {
    'GET /card'(): Card {
      const { validUntil } = member;
      const tokens = tokenDates(validUntil, today()).map((date) => ({
        date,
        cardToken: `token-${date}`,
      }));
      return { cardToken: tokenOn(tokens, today()), validUntil, tokens, publicUrl: PUBLIC_URL };
    },
    'GET /referrals'(): ReferralPage {
      const { referralCode } = member;
      const link = referralLink(PUBLIC_URL, referralCode);
      return { items: referrals, next: null, referralCode, link };
    },
    'GET /threads': () => ({
      items: [...threads.values()].map((thread) => threadSummarySchema.parse(thread)).reverse(),
      next: null,
    }),
    'POST /threads'(body: unknown): Thread {
      const sent = newThreadSchema.parse(body);
      const thread = threads.get(sent.id) ?? startThread(member, sent);
      threads.set(thread.id, thread);
      return thread;
    },
  };
  return { routes, state: { referrals } };
}
