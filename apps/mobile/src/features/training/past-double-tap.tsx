import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../ui';

/** Longer than a double tap, and far shorter than any set. */
export const SECOND_TAP_MS = 500;

/** For buttons that appear under the finger: the second half of a double tap passes them by. */
export function PastDoubleTap({ children }: { children: ReactNode }): ReactElement {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), SECOND_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Stack gap="sm" style={isNew && styles.untouchable}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
