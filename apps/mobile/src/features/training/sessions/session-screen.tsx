import type { ReactElement } from 'react';
import { navigate, type ScreenProps } from '../../../shell';
import { Button, Row, Rows, Screen } from '../../../ui';
import { useT } from '../locales';
import { OwnRecordActions } from '../own-record-actions';
import { workoutSessionRecords } from '../record-types';
import { SyncNotice } from '../../sync/sync-state';
import { useStartWorkout, type WorkoutSource } from '../use-start-workout';
import { useTrainingWords } from '../use-training-words';
import type { KnownSession } from '../use-workout-sessions';
import { ItemThumb, supersetBadge } from './item-parts';
import { sizeOf } from './session-row';
import { WithSession } from './with-session';

function Session({
  session,
  program,
}: { session: KnownSession } & Pick<WorkoutSource, 'program'>): ReactElement {
  const { id, name, items, local } = session;
  const t = useT();
  const words = useTrainingWords();
  const start = useStartWorkout();

  const actions = local ? (
    <OwnRecordActions
      type={workoutSessionRecords}
      id={id}
      name={name}
      texts="sessions"
      onEdit={() => navigate('SessionBuilder', { id })}
    />
  ) : (
    <Button
      small
      kind="secondary"
      icon="copy-outline"
      label={t('sessions.copy')}
      onPress={() => navigate('SessionBuilder', { copyOf: id })}
    />
  );
  return (
    <Screen
      eyebrow={local ? undefined : t('sessions.ofClub')}
      title={name}
      subtitle={sizeOf(items)}
      actions={actions}
      footer={
        <Button icon="play" label={t('start.action')} onPress={() => start({ session, program })} />
      }
    >
      {local && <SyncNotice type={workoutSessionRecords} local={local} />}
      <Rows>
        {items.map((item, index) => (
          <Row
            key={index}
            leading={<ItemThumb exerciseId={item.exerciseId} />}
            title={words.nameOf(item.exerciseId)}
            subtitle={words.target(item)}
            badge={supersetBadge(items, item)}
            onPress={() => navigate('Exercise', { id: item.exerciseId })}
          />
        ))}
      </Rows>
    </Screen>
  );
}

export function SessionScreen({ route }: ScreenProps<'WorkoutSession'>): ReactElement {
  const { id, enrolmentId, index } = route.params;
  const program = enrolmentId ? { enrolmentId, index: Number(index) || 0 } : undefined;
  return (
    <WithSession id={id}>
      {(session) => <Session session={session} program={program} />}
    </WithSession>
  );
}
