import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../base/layout';
import { motion } from '../tokens';

interface PastDoubleTapProps {
  /** Changes whenever the buttons move. */
  layout?: string | number;
  gap?: 'sm' | 'md';
  children: ReactNode;
}

/** For buttons that appear or move under the finger: a double tap's second half passes them by. */
export function PastDoubleTap({
  layout = '',
  gap = 'sm',
  children,
}: PastDoubleTapProps): ReactElement {
  const [settled, setSettled] = useState<string | number>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(layout), motion.secondTapMs);
    return () => clearTimeout(timer);
  }, [layout]);
  return (
    <Stack gap={gap} style={settled !== layout && styles.untouchable}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
