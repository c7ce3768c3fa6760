import type { EmptyProps } from '../../ui';
import { t } from './locales';

/** The empty state of a search: it offers the whole library first, and then a fresh start. */
export function noExerciseFound(clear: () => void, widen?: () => void): EmptyProps {
  return {
    icon: 'search',
    title: t('browse.noMatch'),
    message: t('browse.noMatchMessage'),
    action: widen
      ? { label: t('browse.searchAll'), onPress: widen }
      : { label: t('browse.clear'), onPress: clear },
  };
}
