/** A copy of `activity` whose pool holds only `item`. */
export function createSingleItemActivity(activity, item) {
  return { ...activity, contentJson: { items: [item] } };
}

/** Keeps only the first item, with the fields that `modifyItem` returns overridden. */
export function modifyFirstItem(activity, modifyItem) {
  const [item] = activity.contentJson.items;
  return createSingleItemActivity(activity, { ...item, ...modifyItem(item) });
}
