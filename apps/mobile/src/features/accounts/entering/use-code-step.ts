import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { navigate } from '../../../shell';
import { useAwaitedCode, type AwaitedCode } from '../awaited-code';

type AwaitedBy<Name> = Extract<AwaitedCode, { screen: Name }>;

/**
 * Opens the code step over a form that awaits a code. `onLeft` gets what she had sent when she comes
 * back, since a reload meanwhile has emptied the form.
 */
export function useCodeStep<Name extends AwaitedCode['screen']>(
  screen: Name,
  onLeft: (left: AwaitedBy<Name>) => void,
): void {
  const { awaited, left } = useAwaitedCode();
  const focused = useIsFocused();
  const refill = useEffectEvent(onLeft);

  useEffect(() => {
    if (!focused || awaited?.screen !== screen) return;
    // A browser gives screens that open in the same turn one history entry, and Back would skip the form.
    const timer = setTimeout(() => navigate('Code'));
    return () => clearTimeout(timer);
  }, [focused, awaited, screen]);

  useEffect(() => {
    if (left?.screen === screen) refill(left as AwaitedBy<Name>);
  }, [left, screen]);
}
