import { Platform } from 'react-native';
import { follow } from './follow';
import { mapLink } from './map-link';

/** Shows a postal address in the device's own maps app. False if it has none. */
export function openInMaps(address: string): Promise<boolean> {
  return follow(mapLink(Platform.OS === 'ios' ? 'apple' : 'android', address));
}
