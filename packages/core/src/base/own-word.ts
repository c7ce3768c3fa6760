/**
 * A field that takes a listed value or a word of the club's own. Installed apps can draw only the
 * listed ones, so the club's word is kept as `other`, with that word as its name.
 */
export function listedOrOwn<Listed extends string>(
  list: readonly Listed[],
  value: string,
  name: string,
): [value: Listed | 'other', name: string] {
  const listed = list.find((each) => each === value.toLowerCase());
  return listed ? [listed, listed === 'other' ? name : ''] : ['other', value];
}
