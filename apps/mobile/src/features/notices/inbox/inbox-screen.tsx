import { useIsFocused } from '@react-navigation/native';
import type { Announcement } from '@spotset/core/notices';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useInFront, useOnline } from '../../../data';
import { useFormat } from '../../../i18n';
import { navigate } from '../../../shell';
import {
  Banner,
  Button,
  Dot,
  IconButton,
  IconDisc,
  ListScreen,
  Row,
  Text,
  type QueryLike,
} from '../../../ui';
import { kindLooks } from '../kind-looks';
import { useT } from '../locales';
import { PermissionBanner } from '../settings/permission-banner';
import { catchUpQuery, inbox, inboxState, markAs, useUnread } from './inbox';

function InboxRow({ item, unread }: { item: Announcement; unread: boolean }): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <Row
      leading={<IconDisc {...kindLooks[item.kind]} />}
      title={item.title}
      subtitle={item.body}
      trailing={unread ? <Dot label={t('inbox.unread')} /> : undefined}
      onPress={() => navigate('Announcement', { id: item.id })}
    >
      <Text variant="caption" color={unread ? 'accent' : 'muted'}>
        {t(`kind.${item.kind}`)} · {format.time(item.sentAt)}
      </Text>
    </Row>
  );
}

function useInboxQuery(): QueryLike {
  const { data, error, refetch } = useQuery(catchUpQuery);
  const older = useMutation({ mutationFn: () => inbox.loadOlder() });
  return {
    data,
    refetch,
    error: older.error ?? error,
    fetchStatus: older.isPending ? 'fetching' : 'idle',
    hasNextPage: inboxState.useValue().older !== null,
    isFetchNextPageError: older.isError,
    fetchNextPage: () => older.mutate(),
  };
}

export function InboxScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const { items, checkpoint } = inboxState.useValue();
  const [query, unread, online] = [useInboxQuery(), useUnread(), useOnline()];
  const [focused, inFront] = [useIsFocused(), useInFront()];
  const known = checkpoint !== null;

  const markSeen = useEffectEvent(() => markAs('seen', unread));
  useEffect(() => {
    if (focused && inFront) markSeen();
  }, [focused, inFront, items]);

  const settings = { label: t('settings.open'), onPress: () => navigate('NoticeSettings') };
  return (
    <ListScreen
      title={t('title')}
      actions={<IconButton icon="options-outline" {...settings} />}
      query={query}
      items={known ? items : undefined}
      keyOf={(item) => item.id}
      sectionOf={(item) => format.day(item.sentAt, 'long')}
      renderItem={(item) => <InboxRow item={item} unread={unread.includes(item)} />}
      header={
        <>
          <PermissionBanner />
          {known && !online && <Banner icon="cloud-offline-outline" message={t('inbox.offline')} />}
        </>
      }
      empty={{
        icon: 'notifications-outline',
        title: t('inbox.empty.title'),
        message: t('inbox.empty.message'),
        action: { ...settings, label: t('inbox.empty.action') },
      }}
      footer={
        unread.length > 0 ? (
          <Button
            kind="secondary"
            icon="checkmark-done"
            label={t('inbox.markAll')}
            onPress={() => markAs('read', unread)}
          />
        ) : undefined
      }
    />
  );
}
