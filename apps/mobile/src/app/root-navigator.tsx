import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useOptionalUser } from '../data';
import { startLive } from '../data/live';
import { goBack, navigationRef } from '../shell';
import { ErrorBoundary } from '../shell/error-boundary';
import { firstScreen, linkingFor } from '../shell/links';
import { admits, allScreens, audienceOf } from '../shell/registry';
import type { ScreenParams } from '../shell/routes';
import { navigationTheme } from '../ui';
import { Failure } from './interruptions';
import { MountedParts } from './mounted-parts';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<ScreenParams>();
const fromBelow = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

interface ScreensProps {
  audience: ReturnType<typeof audienceOf>;
  accountId: string | undefined;
}

/** One stack, which holds only the screens that admit whoever is using the app. */
const Screens = memo(function Screens({ audience, accountId }: ScreensProps): ReactElement {
  const first = firstScreen(audience);
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children, route }) => (
        <ErrorBoundary
          fallback={(retry) => (
            <Failure
              cause="screen"
              onRetry={retry}
              onBack={route.name === first ? undefined : goBack}
            />
          )}
        >
          {children}
        </ErrorBoundary>
      )}
    >
      {/* A new key drops every open screen, so nobody inherits another's. */}
      <Stack.Group navigationKey={`${audience} ${accountId}`}>
        {first === 'Tabs' && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {allScreens()
          .filter(([, entry]) => admits(entry, audience))
          // An emptied stack starts again at whichever screen is listed first.
          .sort(([a], [b]) => Number(b === first) - Number(a === first))
          .map(([name, { getComponent, modal }]) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={getComponent}
              options={modal ? fromBelow : undefined}
            />
          ))}
      </Stack.Group>
    </Stack.Navigator>
  );
});

export function RootNavigator(): ReactElement {
  const user = useOptionalUser();
  const accountId = user?.id;
  const audience = audienceOf(user);
  const first = firstScreen(audience);
  const linking = useMemo(() => linkingFor(audience), [audience]);
  const [ready, setReady] = useState(false);

  useEffect(() => (accountId ? startLive() : undefined), [accountId]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Screens audience={audience} accountId={accountId} />
      {ready && first === 'Tabs' && <MountedParts key={accountId} />}
    </NavigationContainer>
  );
}
