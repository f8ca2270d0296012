/** `Map.groupBy`, which Node 20 lacks. */
export function groupByKey<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The items of the groups with these `keys`, in the order of the keys. */
export function listGroupItems<Item, Key>(groups: Map<Key, Item[]>, keys: Key[]): Item[] {
  const items: Item[] = [];
  for (const key of keys) items.push(...(groups.get(key) ?? []));
  return items;
}
