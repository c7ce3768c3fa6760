import { goBack, replace } from '../../shell';
import type { EmptyProps } from '../../ui';
import { t } from './locales';

export function missingExercise(): EmptyProps {
  return {
    icon: 'barbell-outline',
    title: t('exercise.notFound'),
    action: { label: t('goBack'), onPress: goBack },
  };
}

export function missingMachine(): EmptyProps {
  return {
    icon: 'qr-code-outline',
    title: t('machine.notFound'),
    action: { label: t('scan.byName'), onPress: () => replace('Machines') },
  };
}
