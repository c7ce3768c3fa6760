import {
  recordsBroken,
  scoreOf,
  setsByExercise,
  standingRecords,
  volumeKg,
  workingSets,
  type HistoryRecord,
} from '@spotset/core/training';
import type { ReactElement } from 'react';
import { useFormat } from '../../../i18n';
import { Figures, IconDisc, Row, Rows } from '../../../ui';
import { useT } from '../locales';
import { useBestsBefore } from '../use-history';
import { useTrainingWords } from '../use-training-words';

/** What an entry amounts to, and the records that it set on its day. */
export function EntryFigures({ record }: { record: HistoryRecord }): ReactElement {
  const t = useT();
  const format = useFormat();
  const words = useTrainingWords();
  const before = useBestsBefore(record);
  const sets = workingSets(record.sets);
  const records = [...setsByExercise(sets)].flatMap(([exerciseId, done]) =>
    standingRecords(recordsBroken(done, before?.[exerciseId], words.kindOf(exerciseId))),
  );

  const volume = volumeKg(sets, words.kindOf);
  const [hasDuration, hasSets] = [record.durationMin > 0, sets.length > 0];
  const figures = [
    hasDuration && { label: t('history.duration'), value: format.minutes(record.durationMin) },
    hasSets && { label: t('history.sets', { count: sets.length }), value: sets.length },
    volume > 0 && { label: t('history.volume'), value: words.weight(volume, 0) },
    hasSets &&
      hasDuration && {
        label: t('history.records', { count: records.length }),
        value: before ? records.length : '–',
      },
  ].filter((figure) => figure !== false);
  return (
    <>
      <Figures figures={figures} />
      <Rows>
        {records.map(({ measure, set }) => (
          <Row
            key={`${set.exerciseId} ${measure}`}
            leading={<IconDisc name="trophy" tone="wait" />}
            title={words.nameOf(set.exerciseId)}
            subtitle={t(`measure.${measure}`)}
            value={words.score(measure, scoreOf(set, measure))}
          />
        ))}
      </Rows>
    </>
  );
}
