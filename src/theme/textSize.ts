/** The style of child text that scales with its surroundings. */
export function getTextSize(fontSize: number): { fontSize: number; lineHeight: number } {
  return { fontSize: Math.round(fontSize), lineHeight: Math.round(fontSize * 1.25) };
}
