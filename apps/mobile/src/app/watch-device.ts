import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { keepProbingWhileOffline, probeServer } from '../data/connection';
import { recall } from '../data/device-memory';
import { deviceLanguage, setLanguage, setRegion } from '../i18n';

function followDeviceRegion(): void {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  setRegion({
    deviceLocales: getLocales().map(({ languageTag }) => languageTag),
    deviceTimeZone: timeZone ?? 'UTC',
    uses24HourClock: uses24hourClock,
  });
  setLanguage(recall().language ?? deviceLanguage());
}

/** Passes on what the device says of its language, its network and which app is in front. */
export function watchDevice(): void {
  followDeviceRegion();

  focusManager.setEventListener((setInFront) => {
    setInFront(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') followDeviceRegion();
      setInFront(state !== 'background');
    });
    return () => subscription.remove();
  });

  // A change of network is only a reason to ask our own server. NetInfo must ask no other.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(probeServer);
  keepProbingWhileOffline();
}
