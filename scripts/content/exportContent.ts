import { getBookActivityId } from '@/books/bookUnits';
import {
  getActivity,
  getAllActivities,
  getAllSkills,
  getAllUnits,
  getUnit,
} from '@/curriculum/catalog';
import { BOOK_LEVELS } from '@/data/books';
import type { BookLevel } from '@/data/books/types';
import { GLYPH_IDS } from '@/data/glyphs/font';
import { getStrokeTemplate } from '@/data/glyphs/strokeTemplates';
import { getAudioKey } from '@/data/narration/audioKey';
import { getCaption } from '@/data/narration/caption';
import { STICKER_IDS } from '@/data/stickers';
import { getAllWords } from '@/data/words';
import { EMPTY_PROGRESS } from '@/progress/progressDocument';
import { getSticker } from '@/progress/stickers';
import type { Activity } from '@/types/activity';
import type { Item } from '@/types/items/item';
import { getElement } from '@/utils/array';
import { getAllWorksheets } from '@/worksheets/catalog';
import { getClipPath } from '../narration/clipLibrary';
import { collectClips } from '../narration/collectClips';

/** `audioKey` is the instruction of the first item; every item holds its own clips. */
function describeActivity({ id, unitId, type, contentJson }: Activity) {
  const { prompt } = getElement<Item>(contentJson.items, 0);
  const instruction = prompt.find((clip) => clip.clipKind === 'line') ?? getElement(prompt, 0);
  const { homeIdea } = getUnit(unitId);
  return { id, unitId, type, contentJson, audioKey: getAudioKey(instruction), homeIdea };
}

function describeBooks({ order, unitOrder, skillIds, books }: BookLevel) {
  return books.map((book) => ({
    ...book,
    level: order,
    unitOrder,
    skillIds,
    activity: describeActivity(getActivity(getBookActivityId(book))),
  }));
}

async function exportContent(): Promise<void> {
  const content = {
    units: getAllUnits(),
    activities: getAllActivities().map(describeActivity),
    books: BOOK_LEVELS.flatMap(describeBooks),
    skills: getAllSkills(),
    strokeTemplates: GLYPH_IDS.map(getStrokeTemplate),
    stickers: STICKER_IDS.map((id) => getSticker(EMPTY_PROGRESS, id)),
    worksheets: getAllWorksheets(),
    words: getAllWords(),
    clips: (await collectClips()).map((clip) => ({
      audioKey: clip.audioKey,
      text: getCaption([clip]),
      path: getClipPath(clip.audioKey),
    })),
  };
  process.stdout.write(`${JSON.stringify(content)}\n`);
}

void exportContent();
