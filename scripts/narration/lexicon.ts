import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getAllWords } from '@/data/words';
import type { Word } from '@/types/word';

export const LEXICON_DIRECTORY = 'scripts/narration/lexicon';
const ENTRY_PATTERN = /^(?:([a-z']+) *= *([a-zé.' ]+)|([a-zé.']+))$/;
const VOWEL_SEQUENCE_BOUNDARY_PATTERN = /(?<=[aoé])-(?=i)|(?<=a)-(?=u)/g;

/** Maps a lowercase word to its respelling. docs/narration.md describes the notation. */
export type Lexicon = ReadonlyMap<string, string>;

export function parseLexicon(contentsByFileName: Record<string, string>): Lexicon {
  const entries = new Map<string, { respelling: string; location: string }>();
  const errors: string[] = [];
  for (const [fileName, contents] of Object.entries(contentsByFileName)) {
    for (const [lineIndex, line] of contents.normalize('NFC').split('\n').entries()) {
      const entryText = line.replace(/#.*/, '').trim().toLowerCase();
      if (entryText === '') continue;
      const location = `${fileName}:${lineIndex + 1}`;
      const match = ENTRY_PATTERN.exec(entryText);
      if (!match) {
        errors.push(
          `${location}: expected "respelling" or "word = respelling", got "${entryText}"`,
        );
        continue;
      }
      const respelling = match[2] ?? entryText;
      const word = match[1] ?? entryText.replaceAll('é', 'e').replaceAll('.', '');
      const entry = entries.get(word) ?? { respelling, location };
      if (entry.respelling !== respelling) {
        errors.push(
          `${location}: "${respelling}" contradicts "${entry.respelling}" at ${entry.location}`,
        );
      }
      entries.set(word, entry);
    }
  }
  if (errors.length > 0) throw new Error(`Invalid lexicon:\n${errors.join('\n')}`);
  return new Map([...entries].map(([word, { respelling }]) => [word, respelling]));
}

/** One entry per part of `word`, because clips split "és krim" and "kupu-kupu" into two words. */
function formatWordEntries({ text, syllables, syllableSpellings }: Word): string[] {
  let endIndex = 0;
  return text.split(/[ -]/).map((part) => {
    const startIndex = endIndex;
    while (syllables.slice(startIndex, endIndex).join('').length < part.length) endIndex++;
    const respelling = syllableSpellings
      .slice(startIndex, endIndex)
      .join('-')
      .replace(VOWEL_SEQUENCE_BOUNDARY_PATTERN, '.')
      .replaceAll('-', '');
    return `${part} = ${respelling}`;
  });
}

/** The word list, then the files for words that are only spoken. */
export function loadLexicon(): Lexicon {
  const files = readdirSync(LEXICON_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.txt'))
    .map((fileName) => [fileName, readFileSync(path.join(LEXICON_DIRECTORY, fileName), 'utf8')]);
  const wordEntries = getAllWords().flatMap(formatWordEntries).join('\n');
  return parseLexicon({ 'src/data/words': wordEntries, ...Object.fromEntries(files) });
}
