import { DAY } from '@spotset/core';
import type { ReactElement, ReactNode } from 'react';
import { useNow } from '../../data';
import { useFormat } from '../../i18n';
import { navigate } from '../../shell';
import { Card, Dot, IconButton, Inline, Row, Text } from '../../ui';
import { inboxState, useUnread } from './inbox/inbox';
import { useT } from './locales';
import { NoticeSummary } from './notice-summary';

export function Bell(): ReactElement {
  const t = useT();
  const count = useUnread().length;
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('bell', { count }) : t('title')}
      count={count}
      onPress={() => navigate('Inbox')}
    />
  );
}

export function LatestAnnouncement(): ReactNode {
  const t = useT();
  const format = useFormat();
  const [now, unread] = [useNow(), useUnread()];
  const [item] = inboxState.useValue().items;
  if (!item) return null;

  const recent = now.getTime() - Date.parse(item.sentAt) < DAY;
  return (
    <Card onPress={() => navigate('Announcement', { id: item.id })}>
      <Inline>
        <Text variant="label" color="muted" grow>
          {t('latest')}
        </Text>
        <Text variant="caption" color="muted">
          {recent ? format.relative(item.sentAt) : format.day(item.sentAt)}
        </Text>
        {unread.includes(item) && <Dot label={t('inbox.unread')} />}
      </Inline>
      <NoticeSummary {...item} lines={2} />
    </Card>
  );
}

export function SettingsRow(): ReactElement {
  const t = useT();
  return (
    <Row
      icon="notifications-outline"
      title={t('title')}
      onPress={() => navigate('NoticeSettings')}
    />
  );
}

export function ManageRows(): ReactElement {
  const t = useT();
  return (
    <>
      <Row
        icon="megaphone-outline"
        title={t('broadcasts.title')}
        onPress={() => navigate('Broadcasts')}
      />
      <Row
        icon="lock-closed-outline"
        title={t('closures.title')}
        onPress={() => navigate('Closures')}
      />
    </>
  );
}
