import type { Broadcast } from '@spotset/core/notices';
import type { ReactElement } from 'react';
import { usePagedList } from '../../../data';
import { useFormat } from '../../../i18n';
import { navigate } from '../../../shell';
import { IconDisc, ListFrame } from '../../../ui';
import { kindLooks } from '../kind-looks';
import { useT } from '../locales';
import { broadcastsKey } from './broadcast-calls';
import { BroadcastForm } from './broadcast-form';
import { BroadcastDetail } from './broadcast-screen';
import { audienceText, statusBadge } from './broadcast-texts';

export function BroadcastsScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const query = usePagedList<Broadcast>({
    queryKey: [...broadcastsKey, 'list'],
    path: '/broadcasts',
  });
  return (
    <ListFrame
      title={t('broadcasts.title')}
      query={query}
      items={query.data}
      row={(broadcast) => ({
        leading: <IconDisc {...kindLooks[broadcast.kind]} />,
        title: broadcast.title,
        subtitle: `${format.dayTime(broadcast.sendAt)}\n${audienceText(broadcast, format)}`,
        badge:
          broadcast.status === 'sent'
            ? { label: t('broadcasts.readBy', { read: broadcast.read, all: broadcast.recipients }) }
            : statusBadge(broadcast),
      })}
      empty={{
        icon: 'megaphone-outline',
        title: t('broadcasts.empty.title'),
        message: t('broadcasts.empty.message'),
      }}
      onOpen={({ id }) => navigate('Broadcast', { id })}
      detail={(broadcast) => <BroadcastDetail id={broadcast.id} known={broadcast} />}
      add={{
        label: t('broadcasts.new'),
        onPress: () => navigate('NewBroadcast'),
        detail: <BroadcastForm />,
      }}
    />
  );
}
