import { planOf } from '@spotset/core/training';
import type { ReactElement } from 'react';
import { joined, useFormat } from '../../i18n';
import { Button, Icon, ListScreen, Row, type RowProps } from '../../ui';
import { useT } from './locales';
import { ItemThumb } from './sessions/item-parts';
import { sessionRow } from './sessions/session-row';
import { useHistory } from './use-history';
import { useStartWorkout, type WorkoutSource } from './use-start-workout';
import { useWorkoutSessions, type KnownSession } from './use-workout-sessions';

interface Choice {
  id: string;
  section: string;
  row: RowProps;
  source: WorkoutSource;
}

const RECENT = 3;

/** Every way to begin, each one tap from the first set. */
export function StartScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const start = useStartWorkout({ inPlace: true });
  const { own, club, query } = useWorkoutSessions();
  const { data: history } = useHistory();

  const recent = history
    ?.filter(({ record }) => record.kind !== 'manual' && record.sets.length > 0)
    .filter(
      ({ record }, index, all) =>
        all.findIndex((other) => other.record.title === record.title) === index,
    )
    .slice(0, RECENT)
    .map(({ id, record }): Choice => ({
      id,
      section: t('start.again'),
      source: { entry: record },
      row: {
        title: record.title,
        subtitle: joined(format.day(record.date), t('exercises', { count: planOf(record).length })),
        leading: <ItemThumb exerciseId={record.sets[0]?.exerciseId} />,
      },
    }));
  const choicesOf = (section: string, sessions: KnownSession[]): Choice[] =>
    sessions.map((session) => ({
      id: session.id,
      section,
      row: sessionRow(session),
      source: { session },
    }));
  const choices = recent &&
    own && [
      ...recent,
      ...choicesOf(t('sessions.tab'), own),
      ...choicesOf(t('sessions.club'), club ?? []),
    ];

  return (
    <ListScreen
      title={t('start.title')}
      query={query}
      items={club || choices?.length ? choices : undefined}
      keyOf={({ id }) => id}
      sectionOf={({ section }) => section}
      renderItem={({ row, source }) => (
        <Row
          {...row}
          trailing={<Icon name="play" size="sm" color="accent" />}
          onPress={() => start(source)}
        />
      )}
      empty={{
        icon: 'barbell-outline',
        title: t('sessions.emptyTitle'),
        message: t('start.emptyMessage'),
      }}
      footer={<Button icon="add" label={t('start.empty')} onPress={() => start()} />}
    />
  );
}
