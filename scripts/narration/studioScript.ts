import { getCaption } from '@/data/narration/caption';
import type { ClipKind } from '@/types/narration';
import type { PronouncedClip } from './pronunciation';

/** For the narrator, in recording order. */
const KIND_DIRECTIONS: Record<ClipKind, string> = {
  letterSound: 'Ucapkan bunyinya, bukan nama hurufnya.',
  syllable: 'Satu suku kata, pelan dan jelas.',
  letterName: 'Ucapkan nama hurufnya.',
  number: 'Bilangan, dengan nada datar seperti sedang membilang.',
  word: 'Kata lepas, pelan dan jelas.',
  line: 'Hangat dan tidak terburu-buru.',
};

/** Each direction applies to a pronunciation that matches its pattern. */
const EXTRA_DIRECTIONS: { clipKind?: ClipKind; pattern: RegExp; direction: string }[] = [
  {
    clipKind: 'letterSound',
    pattern: /^[bcdgjkpqtwxy]$/,
    direction: 'Singkat, tanpa tambahan vokal.',
  },
  {
    clipKind: 'letterSound',
    pattern: /^([aiueéofhlmnrsvz]|ng|ny|sy)$/,
    direction: 'Tahan setengah detik.',
  },
  { clipKind: 'line', pattern: /\?/, direction: 'Nada bertanya.' },
  { clipKind: 'line', pattern: /!/, direction: 'Bersemangat.' },
  {
    clipKind: 'line',
    pattern: /[^.!?]$/,
    direction: 'Bisa disambung rekaman lain; jangan turunkan nada di akhir.',
  },
  { pattern: /é/, direction: 'Bunyi é seperti pada "meja".' },
  { pattern: /e/, direction: 'Bunyi ə seperti pada "emas".' },
];

function formatCell(text: string): string {
  // A spreadsheet evaluates a cell that starts like a formula.
  return `"${text.replace(/^[=+@-]/, "'$&").replaceAll('"', '""')}"`;
}

function createRow(clip: PronouncedClip): string[] {
  const extraDirections = EXTRA_DIRECTIONS.filter(
    ({ clipKind = clip.clipKind, pattern }) =>
      clipKind === clip.clipKind && pattern.test(clip.pronunciation),
  ).map(({ direction }) => direction);
  const pronunciation = clip.pronunciation
    .replaceAll('e', 'ə')
    .replaceAll('q', 'k')
    .replace(/\.(?=\S)/g, '-');
  return [
    clip.audioKey,
    getCaption([clip]),
    clip.clipKind === 'letterSound' ? `/${pronunciation}/` : pronunciation,
    [KIND_DIRECTIONS[clip.clipKind], ...extraDirections].join(' '),
  ];
}

/** RFC 4180 CSV with a byte order mark, without which Excel does not read UTF-8. */
export function formatStudioScript(clips: PronouncedClip[]): string {
  const collator = new Intl.Collator('id', { numeric: true });
  const sortedClips = clips.toSorted((first, second) => collator.compare(first.text, second.text));
  const rows = Object.keys(KIND_DIRECTIONS).flatMap((clipKind) =>
    sortedClips.filter((clip) => clip.clipKind === clipKind).map(createRow),
  );
  const header = ['key', 'text', 'pronunciation', 'direction'];
  return `\uFEFF${[header, ...rows].map((row) => `${row.map(formatCell).join(',')}\r\n`).join('')}`;
}
