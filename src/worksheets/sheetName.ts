import { parseChildName, type NameError } from '@/profiles/childName';

/** Unlike a profile, a sheet accepts an empty name: it prints as a dotted line. */
export function parseSheetName(input: string): { childName: string; error?: NameError } {
  const result = parseChildName(input);
  if (!result.error) return { childName: result.name };
  return { childName: '', error: result.error.cause === 'empty' ? undefined : result.error };
}
