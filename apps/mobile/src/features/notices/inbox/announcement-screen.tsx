import type { Announcement } from '@spotset/core/notices';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { api, notKept } from '../../../data';
import { useFormat } from '../../../i18n';
import { openLink, type ScreenProps } from '../../../shell';
import { Button, Card, IconDisc, QueryScreen, Screen, Text, type Action } from '../../../ui';
import { kindLooks } from '../kind-looks';
import { t, useT } from '../locales';
import { GiveUpPlace } from './give-up-place';
import { inboxState, markAs } from './inbox';
import { subjectOf } from './subject-link';

function nextStep(item: Announcement): Action | undefined {
  const subject = subjectOf(item);
  if (subject) return { label: t(`open.${subject.type}`), onPress: () => openLink(subject.link) };
  if (item.kind === 'closure')
    return { label: t('open.hours'), onPress: () => openLink('/club/info') };
  if (item.kind === 'membership')
    return { label: t('open.contact'), onPress: () => openLink('/contact/new?topic=membership') };
  return undefined;
}

function Detail({ item, onAsked }: { item: Announcement; onAsked?: () => void }): ReactElement {
  const t = useT();
  const format = useFormat();
  const step = nextStep(item);
  useEffect(() => markAs('read', [item]), [item]);

  return (
    <Screen
      hero={<IconDisc {...kindLooks[item.kind]} large />}
      eyebrow={t(`kind.${item.kind}`)}
      title={item.title}
      subtitle={t('inbox.sent', { when: format.dateTime(item.sentAt) })}
      footer={
        step && (
          <>
            {item.kind === 'promotion' && item.sessionId !== null && (
              <GiveUpPlace sessionId={item.sessionId} onAsked={onAsked} />
            )}
            <Button {...step} />
          </>
        )
      }
    >
      <Card>
        <Text selectable>{item.body}</Text>
      </Card>
    </Screen>
  );
}

export function AnnouncementScreen({
  route,
  navigation,
}: ScreenProps<'Announcement'>): ReactElement {
  const t = useT();
  const { id, giveUp } = route.params;
  const kept = inboxState.useValue().items.find((item) => item.id === id);
  const { data, error, refetch } = useQuery({
    queryKey: ['notices', 'announcement', id],
    queryFn: () => api.get<Announcement>(`/announcements/${encodeURIComponent(id)}`),
    enabled: !kept,
    ...notKept,
  });
  const onAsked = giveUp ? () => navigation.setParams({ giveUp: undefined }) : undefined;
  return (
    <QueryScreen title={t('title')} query={{ data: kept ?? data, error, refetch }} skeleton="cards">
      {(item) => <Detail item={item} onAsked={onAsked} />}
    </QueryScreen>
  );
}
