/** A browser has no maps app, so the address opens as a search in a tab of its own. */
export function mapLink(address: string): string {
  return `https://www.openstreetmap.org/search?query=${encodeURIComponent(address)}`;
}
