interface Identified {
  id: string;
}

export const findById = <Item extends Identified>(
  items: Item[],
  id: string | null,
): Item | undefined => items.find(item => item.id === id);

export const requireById = <Item extends Identified>(
  items: Item[],
  id: string,
): Item => {
  const item = findById(items, id);
  if (!item) {
    throw new Error(`No record has id ${id}`);
  }
  return item;
};

/** Replaces the item that has the same `id`, or appends `item`. */
export const upsertById = <Item extends Identified>(
  items: Item[],
  item: Item,
): Item[] =>
  findById(items, item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items, item];

export const removeById = <Item extends Identified>(
  items: Item[],
  id: string,
): Item[] => items.filter(item => item.id !== id);

export const moveItem = <Item>(
  items: Item[],
  fromIndex: number,
  toIndex: number,
): Item[] => {
  const result = items.filter((_, index) => index !== fromIndex);
  result.splice(toIndex, 0, items[fromIndex]);
  return result;
};

/** Hermes has no `Map.groupBy`. */
export const groupByKey = <Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> => {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) {
      group.push(item);
    } else {
      groups.set(getKey(item), [item]);
    }
  }
  return groups;
};
