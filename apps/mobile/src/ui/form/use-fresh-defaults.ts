import { useEffect, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { AppForm, Draft } from './use-app-form';

/**
 * A form often opens on a cached record. Until it is touched it follows newer ones, so that saving
 * does not write old values back.
 */
export function useFreshDefaults<Values extends FieldValues>(
  { reset, formState }: AppForm<Values>,
  defaults: Draft<Values>,
): void {
  const latest = JSON.stringify(defaults);
  const shown = useRef(latest);
  const untouched =
    Object.keys(formState.dirtyFields).length === 0 &&
    !formState.isSubmitting &&
    !formState.isSubmitted;
  useEffect(() => {
    if (latest === shown.current || !untouched) return;
    shown.current = latest;
    reset(defaults as Values);
  }, [defaults, latest, reset, untouched]);
}
