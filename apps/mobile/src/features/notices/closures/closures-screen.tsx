import type { Closure } from '@spotset/core/club';
import type { ReactElement } from 'react';
import { useFormat } from '../../../i18n';
import { navigate } from '../../../shell';
import { confirm, IconButton, ListFrame, toast, useAction } from '../../../ui';
import { useClub } from '../../club/club-calls';
import { useT } from '../locales';
import { removeClosure } from './closure-calls';

export function ClosuresScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const club = useClub();
  const daysOf = ({ date, lastDate }: Closure): string =>
    [...new Set([date, lastDate])].map((day) => format.day(day)).join(' – ');

  const callOff = useAction(async ({ id }: Closure) => {
    const question = {
      title: t('closures.callOff.title'),
      message: t('closures.callOff.message'),
      confirmLabel: t('closures.callOff.action'),
    };
    if (!(await confirm({ ...question, danger: true }))) return;
    await removeClosure(id);
    toast(t('closures.callOff.done'));
  });

  return (
    <ListFrame
      title={t('closures.title')}
      query={club}
      items={club.data?.closures}
      row={(closure) => ({
        icon: 'lock-closed-outline',
        title: daysOf(closure),
        subtitle: closure.reason,
        actions: (
          <IconButton
            icon="trash-outline"
            kind="danger"
            label={`${t('closures.callOff.action')}: ${daysOf(closure)}`}
            onPress={() => callOff.run(closure)}
          />
        ),
      })}
      empty={{
        icon: 'lock-open-outline',
        title: t('closures.empty.title'),
        message: t('closures.empty.message'),
      }}
      add={{ label: t('closures.new'), onPress: () => navigate('NewClosure') }}
    />
  );
}
