/** Replaces the element that has the `id` of `item`, or appends `item`. */
export function upsertItem(items, item) {
  return items.some(({id}) => id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items, item];
}

export function removeItem(items, itemId) {
  return items.filter(({id}) => id !== itemId);
}

/** Returns a copy with one element moved; `items` if an index is outside it. */
export function moveItem(items, fromIndex, toIndex) {
  if (!(fromIndex in items && toIndex in items)) {
    return items;
  }
  const movedItems = items.filter((_, index) => index !== fromIndex);
  movedItems.splice(toIndex, 0, items[fromIndex]);
  return movedItems;
}

export function toggleValue(values, value) {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}
