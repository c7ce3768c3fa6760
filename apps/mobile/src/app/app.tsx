import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '../data';
import { describePage, restartApp } from '../device/page';
import { soleInstance } from '../device/sole-instance';
import { useLanguage } from '../i18n';
import { whenStarted } from '../shell';
import { ErrorBoundary } from '../shell/error-boundary';
import { colors, Overlays } from '../ui';
import { Failure, OpenElsewhere } from './interruptions';
import { RootNavigator } from './root-navigator';

function Started({ children }: { children: ReactNode }): ReactNode {
  const [stage, setStage] = useState<'starting' | 'ready' | 'failed'>('starting');
  const openElsewhere = soleInstance.useOpenElsewhere();

  useEffect(() => {
    whenStarted()
      .then(() => setStage('ready'))
      .catch(() => setStage('failed'))
      .finally(SplashScreen.hide);
  }, []);

  if (stage === 'failed') return <Failure cause="storage" onRetry={restartApp} />;
  if (openElsewhere) return <OpenElsewhere onUseHere={soleInstance.takeOver} />;
  return stage === 'ready' && children;
}

export function App(): ReactElement {
  const language = useLanguage();
  useEffect(() => describePage(language), [language]);

  return (
    <SafeAreaProvider style={styles.app}>
      <StatusBar style="light" />
      <QueryClientProvider client={queryClient}>
        <ErrorBoundary fallback={() => <Failure cause="screen" onRetry={restartApp} />}>
          <Started>
            <RootNavigator />
          </Started>
        </ErrorBoundary>
        <Overlays />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { backgroundColor: colors.background } });
