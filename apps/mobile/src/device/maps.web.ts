import { mapLink } from './map-link';

/** A browser does not say whether an app took a link, so only systems that have one get it. */
export function openInMaps(address: string): Promise<boolean> {
  const [system] = /Android|iPhone|iPad|Macintosh/.exec(navigator.userAgent) ?? [];
  if (system) location.assign(mapLink(system === 'Android' ? 'android' : 'apple', address));
  return Promise.resolve(system !== undefined);
}
