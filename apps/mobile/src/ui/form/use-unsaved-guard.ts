import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { createContext, use, useEffect, useId } from 'react';
import { t } from '../locales';
import { confirm } from '../overlays/overlay-store';
import { useUnloadWarning } from './use-unload-warning';

/** The forms of a pane that hold unsaved input. */
export const UnsavedForms = createContext<Set<string> | null>(null);

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    danger: true,
  });
}

/**
 * Asks before the screen is left with unsaved input. `mayLeave` is read at that very moment, so a
 * save can leave without waiting to be drawn again.
 */
export function useUnsavedGuard(unsaved: boolean, mayLeave: () => boolean = () => false): void {
  const navigation = useNavigation();
  const forms = use(UnsavedForms);
  const id = useId();

  usePreventRemove(unsaved, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (mayLeave()) leave();
    else void confirmDiscard().then((discard) => discard && leave());
  });
  useUnloadWarning(unsaved);
  useEffect(() => {
    if (unsaved) forms?.add(id);
    return () => void forms?.delete(id);
  }, [forms, id, unsaved]);
}
