interface Linkable {
  supersetWithNext: boolean;
}

/** The list cut into supersets. An exercise on its own is a group of one. */
export function groupsOf<Item extends Linkable>(items: readonly Item[]): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (items[index - 1]?.supersetWithNext) groups.at(-1)?.push(item);
    else groups.push([item]);
  });
  return groups;
}

export function groupOf<Item extends Linkable>(items: readonly Item[], item: Item): Item[] {
  return groupsOf(items).find((group) => group.includes(item)) ?? [];
}

function joined<Item extends Linkable>(groups: Item[][]): Item[] {
  return groups.flatMap((group) =>
    group.map((item, index) => ({ ...item, supersetWithNext: index < group.length - 1 })),
  );
}

function shifted<Each>(list: readonly Each[], each: Each, step: 1 | -1): Each[] | undefined {
  const neighbour = list[list.indexOf(each) + step];
  if (neighbour === undefined) return undefined;
  return list.map((other) => (other === each ? neighbour : other === neighbour ? each : other));
}

/** Moves it within its superset or, from the superset's edge, moves the whole superset. */
export function moveItem<Item extends Linkable>(
  items: readonly Item[],
  item: Item,
  step: 1 | -1,
): Item[] {
  const groups = groupsOf(items);
  const group = groups.find((each) => each.includes(item));
  if (!group) return [...items];
  const within = shifted(group, item, step);
  if (within) return joined(groups.map((each) => (each === group ? within : each)));
  return joined(shifted(groups, group, step) ?? groups);
}

/** What remains of its superset stays together, and joins no other. */
export function removeItem<Item extends Linkable>(items: readonly Item[], item: Item): Item[] {
  return joined(groupsOf(items).map((group) => group.filter((each) => each !== item)));
}
