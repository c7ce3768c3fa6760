import { Linking } from 'react-native';

/** Hands a link to the device's app for it. False if it has none. */
export function follow(link: string): Promise<boolean> {
  return Linking.openURL(link).then(
    () => true,
    () => false,
  );
}
