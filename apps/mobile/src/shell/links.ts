import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { HOUR } from '@spotset/core';
import { Platform } from 'react-native';
import { clock, currentUser, report } from '../data';
import { recall, remember } from '../data/device-memory';
import type { Audience } from './feature';
import { navigationRef } from './navigation';
import { admits, allScreens, audienceOf } from './registry';
import { tabLinks, type ScreenName, type ScreenParams } from './routes';
import { whenStarted } from './start';

/** Followed by a screen's link, it opens that screen in the phone app. */
export const PHONE_LINK_PREFIX = 'spotset://';

/** The server serves the browser build under this path. */
const BASE = Platform.OS === 'web' ? '/app' : '';

type Linking = LinkingOptions<ScreenParams>;
type LinkState = ReturnType<typeof getStateFromPath>;

const hasTabs = (audience: Audience): boolean => admits({}, audience);

/** The screen at the bottom of the stack, which Back leads to in the end. */
export function firstScreen(audience: Audience): ScreenName | undefined {
  if (hasTabs(audience)) return 'Tabs';
  return allScreens().find(([, entry]) => entry.first && admits(entry, audience))?.[0];
}

/** Nearly every launch opens a tab, and compiling all the other links would be felt. */
const tabsConfig = {
  path: BASE.slice(1) || undefined,
  screens: { Tabs: { screens: tabLinks } },
} satisfies Linking['config'];

function makeConfig(audience: Audience): Linking['config'] {
  const screens = Object.fromEntries(allScreens().map(([name, { link }]) => [name, link]));
  return {
    ...tabsConfig,
    initialRouteName: firstScreen(audience),
    screens: { ...screens, ...tabsConfig.screens },
  };
}

const configs: Partial<Record<Audience, Linking['config']>> = {};

/** React Navigation compiles every link again for each config object that it has not seen. */
function configFor(audience: Audience): Linking['config'] {
  return (configs[audience] ??= makeConfig(audience));
}

function keepForLater(path: string): void {
  remember({ waitingLink: { path, until: clock.now().getTime() + HOUR } }).catch(report);
}

/** Where a path leads for this user. One that needs a sign-in is kept until there is one. */
function resolve(path: string): LinkState {
  const audience = audienceOf(currentUser());
  const state =
    (hasTabs(audience) && getStateFromPath<ScreenParams>(path, tabsConfig)) ||
    getStateFromPath(path, configFor(audience));
  if (!state) return undefined;
  const target = state.routes.at(-1)?.name;
  const entry = allScreens().find(([name]) => name === target)?.[1] ?? {};
  if (admits(entry, audience)) return state;
  const needsRole = !admits(entry, 'signedOut') && !admits(entry, 'setup');
  if (needsRole && !hasTabs(audience)) keepForLater(path);
  return undefined;
}

export function linkingFor(audience: Audience): Linking {
  return { prefixes: [PHONE_LINK_PREFIX], config: configFor(audience), getStateFromPath: resolve };
}

function open(path: string): void {
  if (!navigationRef.isReady()) return keepForLater(path);
  const state = resolve(path);
  const action = state && getActionFromState(state, configFor(audienceOf(currentUser())));
  if (action) navigationRef.dispatch(action);
}

/** Opens a screen by its link, such as `/threads/…`: now, or once she has signed in. */
export function openLink(link: string): void {
  whenStarted().then(() => open(`${BASE}/${link.replace(/^\//, '')}`), report);
}

export function openWaitingLink(): void {
  const { waitingLink } = recall();
  if (!waitingLink || !hasTabs(audienceOf(currentUser()))) return;
  remember({ waitingLink: null }).catch(report);
  if (clock.now().getTime() < waitingLink.until) open(waitingLink.path);
}
