import { SECOND } from '@spotset/core';
import type { Broadcast } from '@spotset/core/notices';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useFormat } from '../../../i18n';
import type { ScreenProps } from '../../../shell';
import {
  Badge,
  Button,
  Card,
  confirm,
  Figures,
  Inline,
  QueryScreen,
  Row,
  Screen,
  Text,
  toast,
  useAction,
} from '../../../ui';
import { useT } from '../locales';
import { NoticeSummary } from '../notice-summary';
import { broadcastQuery, withdrawBroadcast } from './broadcast-calls';
import { audienceText, statusBadge } from './broadcast-texts';

const RECOUNT_EVERY = 5 * SECOND;

function Detail({ broadcast }: { broadcast: Broadcast }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { id, status, recipients, received, read } = broadcast;
  const withdraw = useAction(async () => {
    const question = {
      title: t('broadcasts.withdraw.title'),
      message: t('broadcasts.withdraw.message'),
      confirmLabel: t('broadcasts.withdraw.action'),
    };
    if (!(await confirm({ ...question, danger: true }))) return;
    await withdrawBroadcast(id);
    toast(t('broadcasts.withdraw.done'));
  });

  return (
    <Screen
      title={t('broadcasts.one')}
      footer={
        status === 'scheduled' ? (
          <Button
            kind="danger"
            label={t('broadcasts.withdraw.action')}
            busy={withdraw.busy}
            onPress={withdraw.run}
          />
        ) : undefined
      }
    >
      <Inline wrap>
        <Badge {...statusBadge(broadcast)} />
        <Text color="muted">{format.dayTime(broadcast.sendAt)}</Text>
      </Inline>
      <Card>
        <NoticeSummary {...broadcast} />
      </Card>
      <Row
        icon="people-outline"
        title={t('broadcasts.audienceLabel')}
        subtitle={audienceText(broadcast, format)}
      />
      {status === 'sent' && (
        <Figures
          figures={[
            { label: t('broadcasts.figures.recipients'), value: format.number(recipients) },
            { label: t('broadcasts.figures.received'), value: format.number(received) },
            { label: t('broadcasts.figures.read'), value: format.number(read) },
            {
              label: t('broadcasts.figures.share'),
              value: format.percent(read / (recipients || 1)),
            },
          ]}
        />
      )}
    </Screen>
  );
}

export function BroadcastDetail({ id, known }: { id: string; known?: Broadcast }): ReactElement {
  const t = useT();
  const { data, error, refetch } = useQuery({
    ...broadcastQuery(id),
    refetchInterval: RECOUNT_EVERY,
  });
  return (
    <QueryScreen
      title={t('broadcasts.one')}
      query={{ data: data ?? known, error, refetch }}
      skeleton="cards"
    >
      {(broadcast) => <Detail broadcast={broadcast} />}
    </QueryScreen>
  );
}

export function BroadcastScreen({ route }: ScreenProps<'Broadcast'>): ReactElement {
  return <BroadcastDetail id={route.params.id} />;
}
