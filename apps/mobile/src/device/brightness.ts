import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { AppState, Platform } from 'react-native';
import { createBrightnessHold } from './brightness-hold';

/** Turns the screen fully up, until the function that it returns is called. */
export const holdFullBrightness = createBrightnessHold({
  async turnUp() {
    const before = await getBrightnessAsync();
    await setBrightnessAsync(1);
    // Android brightens only the app's window. iOS changes the phone's own setting.
    return Platform.OS === 'android'
      ? restoreSystemBrightnessAsync
      : () => setBrightnessAsync(before);
  },
  // iOS ignores a change from the background, so "inactive" already counts as having left.
  isAppActive: () => AppState.currentState === 'active',
  onAppChange: (listener) => AppState.addEventListener('change', listener),
});
