import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../shell/error-boundary';
import { Failure } from './interruptions';

/** In a browser the other tabs lie under the open one, where the keyboard must not reach them. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const reach = { inert: !useIsFocused() };
  return (
    <View style={styles.scene} {...reach}>
      <ErrorBoundary fallback={(retry) => <Failure cause="screen" onRetry={retry} />}>
        {children}
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
