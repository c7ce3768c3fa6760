import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { onLive, report } from '../data';
import { setApiUrl } from '../data/api';
import { setTimeSource } from '../data/clock';
import { signOutHooks } from '../data/sign-in';
import { addRecordTypes } from '../data/sync/record-type';
import { addErrorTexts } from '../i18n/error-texts';
import { install, type AppParts } from '../shell/registry';
import { whenStarted } from '../shell/start';
import { App } from './app';
import { features } from './features';
import { watchDevice } from './watch-device';

/** The one set-up that every entry calls. */
export function createApp(parts: AppParts): ComponentType {
  // First, since it waits on the device while the rest is set up.
  const starting = whenStarted();
  void SplashScreen.preventAutoHideAsync();
  setApiUrl(parts.apiUrl);
  setTimeSource(parts.clock);
  install(parts, features);

  for (const { texts, recordTypes = [], live = {}, signOut, loaded } of features) {
    addErrorTexts(texts);
    addRecordTypes(recordTypes);
    for (const [topic, handler] of Object.entries(live)) onLive(topic, handler);
    if (signOut) signOutHooks.add(signOut);
    loaded?.();
  }

  watchDevice();
  starting.then(() => features.forEach(({ started }) => started?.())).catch(report);
  return App;
}
