import { Camera, type PermissionResponse } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState, Linking, Platform } from 'react-native';

type AccessState = 'checking' | 'unasked' | 'granted' | 'denied';

export interface CameraAccess {
  state: AccessState;
  ask: () => Promise<void>;
  /** A page cannot open its browser's settings. */
  openSettings: (() => Promise<void>) | undefined;
}

function stateOf({ granted, status }: PermissionResponse): AccessState {
  if (granted) return 'granted';
  return status === 'denied' ? 'denied' : 'unasked';
}

export function useCameraAccess(): CameraAccess {
  const [state, setState] = useState<AccessState>('checking');

  useEffect(() => {
    // Some browsers cannot tell without asking.
    const check = (): void =>
      void Camera.getCameraPermissionsAsync()
        .then(stateOf, (): AccessState => 'unasked')
        .then(setState);
    check();
    const returning = AppState.addEventListener('change', (app) => app === 'active' && check());
    return () => returning.remove();
  }, []);

  return {
    state,
    ask: async () => {
      const answer = await Camera.requestCameraPermissionsAsync().catch(() => null);
      setState(answer?.granted ? 'granted' : 'denied');
    },
    openSettings: Platform.OS === 'web' ? undefined : () => Linking.openSettings(),
  };
}
