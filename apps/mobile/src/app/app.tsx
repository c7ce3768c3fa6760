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
import { followDeviceRegion } from '../shell/device-region';
import { ErrorBoundary } from '../shell/error-boundary';
import { colors, Overlays } from '../ui';
import { Failure, OpenElsewhere, Starting } from './interruptions';
import { readForHome } from './read-for-home';
import { RootNavigator } from './root-navigator';

/** A browser needs a free moment to set SQLite going, which it then does beside whatever is drawn. */
const HEAD_START_MS = 60;

function Started({ children }: { children: ReactNode }): ReactNode {
  const [stage, setStage] = useState<'blank' | 'starting' | 'ready' | 'failed'>('blank');
  const openElsewhere = soleInstance.useOpenElsewhere();

  useEffect(() => {
    const timer = setTimeout(() => {
      followDeviceRegion();
      setStage((reached) => (reached === 'blank' ? 'starting' : reached));
    }, HEAD_START_MS);
    whenStarted()
      .then(readForHome)
      .then(() => setStage('ready'))
      .catch(() => setStage('failed'))
      .finally(SplashScreen.hide);
    return () => clearTimeout(timer);
  }, []);

  if (stage === 'blank') return null;
  if (stage === 'failed') return <Failure cause="storage" onRetry={restartApp} />;
  if (openElsewhere) return <OpenElsewhere onUseHere={soleInstance.takeOver} />;
  return stage === 'ready' ? children : <Starting />;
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
