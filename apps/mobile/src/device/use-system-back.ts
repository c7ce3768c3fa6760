import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** While a step is given and its screen is in front, Android's Back takes it instead of leaving. */
export function useSystemBack(step: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!step) return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        step();
        return true;
      });
      return () => listener.remove();
    }, [step]),
  );
}
