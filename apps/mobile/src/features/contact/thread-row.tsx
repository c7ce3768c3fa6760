import { dateInZone } from '@spotset/core';
import { sideOf, type ThreadSummary } from '@spotset/core/contact';
import type { ReactElement } from 'react';
import { useToday, useUser } from '../../data';
import { useFormat } from '../../i18n';
import { Badge, Dot, Inline, Row, scaledLines, Text, type RowProps } from '../../ui';
import { draftOf, isBlank } from './conversation/drafts';
import { useHasUnsent } from './conversation/outbox';
import { useT } from './locales';

interface ThreadRowProps extends Pick<
  RowProps,
  'title' | 'icon' | 'leading' | 'selected' | 'onPress' | 'children'
> {
  thread: ThreadSummary;
}

/** A thread in a list. Its children are its badges. */
export function ThreadRow({ thread, children, ...row }: ThreadRowProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const user = useUser();
  const { side, body, at } = thread.preview;
  const today = dateInZone(at, user.clubTimeZone) === useToday();
  const text = body.replace(/\s+/g, ' ') || t('photo.name');
  const unsent = useHasUnsent(thread.id);
  const drafted = !isBlank(draftOf(thread.id).useValue());
  return (
    <Row {...row} trailing={thread.unread && <Dot label={t('unread')} />}>
      {row.title !== thread.subject && (
        <Text
          variant="bodyStrong"
          color={thread.unread ? 'text' : 'secondary'}
          numberOfLines={scaledLines(1)}
        >
          {thread.subject}
        </Text>
      )}
      <Text color={thread.unread ? 'secondary' : 'muted'} numberOfLines={scaledLines(1)}>
        {side === sideOf(user) ? t(`preview.${side}`, { text }) : text}
      </Text>
      <Inline wrap>
        {children}
        {unsent && <Badge tone="bad" label={t('unsent.failed')} />}
        {drafted && <Badge tone="accent" label={t('draft')} />}
        <Text variant="caption" color="muted">
          {today ? format.time(at) : format.day(at, 'dayMonth')}
        </Text>
      </Inline>
    </Row>
  );
}
