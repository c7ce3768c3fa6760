/** The link that a system hands to its own maps app. */
export function mapLink(system: 'apple' | 'android', address: string): string {
  const query = encodeURIComponent(address);
  return system === 'apple' ? `maps:?q=${query}` : `geo:0,0?q=${query}`;
}
