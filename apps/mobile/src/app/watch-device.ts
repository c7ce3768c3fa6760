import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { keepProbingWhileOffline, probeServer } from '../data/connection';
import { followDeviceRegion } from '../shell/device-region';

/** Passes on what the device says of its language, its network and which app is in front. */
export function watchDevice(): void {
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
