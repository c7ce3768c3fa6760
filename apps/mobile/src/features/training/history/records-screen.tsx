import { measuresByKind } from '@spotset/core/training';
import type { ReactElement } from 'react';
import { useOnceSynced } from '../../../data/sync';
import { joined } from '../../../i18n';
import { navigate } from '../../../shell';
import { ListScreen, Row } from '../../../ui';
import { useT } from '../locales';
import { ItemThumb } from '../sessions/item-parts';
import { usePasts } from '../use-history';
import { useTrainingWords } from '../use-training-words';

/** Every exercise that she has done, the latest first. Each leads to its chart. */
export function RecordsScreen(): ReactElement {
  const t = useT();
  const words = useTrainingWords();
  const { data, error, refetch } = usePasts();
  const query = useOnceSynced({ data: data && Object.entries(data), error, refetch });
  return (
    <ListScreen
      title={t('records.title')}
      query={query}
      items={query.data?.sort(([, a], [, b]) => b.date.localeCompare(a.date))}
      keyOf={([id]) => id}
      renderItem={([id, { bests }]) => {
        const [measure] = measuresByKind[words.kindOf(id)];
        return (
          <Row
            leading={<ItemThumb exerciseId={id} />}
            title={words.nameOf(id)}
            subtitle={joined(t(`measure.${measure}`), words.score(measure, bests[measure]))}
            onPress={() => navigate('Exercise', { id })}
          />
        );
      }}
      empty={{
        icon: 'trophy-outline',
        title: t('records.none'),
        action: { label: t('start.title'), onPress: () => navigate('StartWorkout') },
      }}
    />
  );
}
