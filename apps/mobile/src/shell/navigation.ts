import {
  CommonActions,
  StackActions,
  createNavigationContainerRef,
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type { ScreenName, ScreenParams, Screens, TabName, TabParams, Tabs } from './routes';

export const navigationRef = createNavigationContainerRef<ScreenParams>();

type Params<Name extends ScreenName> = undefined extends Screens[Name]
  ? [params?: Screens[Name]]
  : [params: Screens[Name]];

export function navigate<Name extends ScreenName>(name: Name, ...[params]: Params<Name>): void {
  navigationRef.dispatch(CommonActions.navigate(name, params));
}

/** Opens a screen in place of this one, so that Back skips it. */
export function replace<Name extends ScreenName>(name: Name, ...[params]: Params<Name>): void {
  navigationRef.dispatch(StackActions.replace(name, params));
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

/** Closes whatever lies over the tabs, and shows one of them. */
export function openTab(screen: TabName, params?: TabParams): void {
  navigationRef.dispatch(CommonActions.navigate('Tabs', { screen, params }, { pop: true }));
}

/** For a tab's root: the params of its link, and a function that changes some of them. */
export function useTabParams(): [TabParams, (changes: TabParams) => void] {
  const { params = {} } = useRoute<RouteProp<Tabs>>();
  return [params, useNavigation<NavigationProp<Tabs>>().setParams];
}
