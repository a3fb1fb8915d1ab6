/** Every distinct object that can be reached from `root`, in breadth-first order. */
export function listNestedObjects(root: object): object[] {
  // A Set iterator also visits later additions, and each object only once.
  const objects = new Set([root]);
  for (const object of objects) {
    const isCollection = object instanceof Map || object instanceof Set;
    for (const child of isCollection ? object.values() : Object.values(object)) {
      if (typeof child === 'object' && child !== null) objects.add(child);
    }
  }
  return [...objects];
}
