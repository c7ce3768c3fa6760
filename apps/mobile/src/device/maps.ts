import { Platform } from 'react-native';

/** The link that shows a postal address in the phone's own maps app. */
export function mapLink(address: string): string {
  const query = encodeURIComponent(address);
  return Platform.OS === 'ios' ? `maps:?q=${query}` : `geo:0,0?q=${query}`;
}
