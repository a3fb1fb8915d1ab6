export function listPermutations<T>(elements: readonly T[], length: number): T[][] {
  if (length === 0) return [[]];
  return elements.flatMap((element, index) =>
    listPermutations(
      elements.filter((_, otherIndex) => otherIndex !== index),
      length - 1,
    ).map((rest) => [element, ...rest]),
  );
}
