import { existsSync } from 'node:fs';
import { layOutPlayer } from '@/activityPlayer/playerLayout';
import { buildQuestions } from '@/books/bookUnits';
import { layOutPage } from '@/books/pageLayout';
import { isNarratedBook } from '@/data/books';
import type { BookDefinition, BookPage } from '@/data/books/types';
import { getAudioKey } from '@/data/narration/audioKey';
import { getPageClips } from '@/data/narration/lines/books';
import { composeScene } from '@/data/scenes/composeScene';
import { getChildTargetSize } from '@/theme/childTargetSize';
import { findDuplicates } from '@/utils/array';
import { getClipPath } from '../../narration/clipLibrary';
import { SCREEN_SIZES } from '../../screenSizes';
import { auditActivity } from './auditActivity';
import { auditDecodability } from './auditDecodability';
import { INSETS } from './auditLayout';

const LAST_FREE_UNIT_ORDER = 2;
const MIN_READING_FONT_SIZE = 22;
const MIN_NARRATION_FONT_SIZE = 16;

function auditCount(name: string, count: number, minCount: number, maxCount: number): string[] {
  if (count >= minCount && count <= maxCount) return [];
  return [`has ${count} ${name}; expected ${minCount} to ${maxCount}`];
}

function auditPage(page: BookPage, isNarrated: boolean, unitOrder: number): string[] {
  if (isNarrated && !page.targetWord) return ['has no targetWord in a narrated book'];
  const faults = auditDecodability(page.targetWord ?? page.text, unitOrder);
  if (faults.length > 0) return faults;
  return getPageClips(page)
    .filter((clip) => !existsSync(getClipPath(getAudioKey(clip))))
    .map(({ clipKind, text }) => `${clipKind} "${text}" has no clip`);
}

function auditPageLayout(book: BookDefinition): string[] {
  const minFontSize = isNarratedBook(book) ? MIN_NARRATION_FONT_SIZE : MIN_READING_FONT_SIZE;
  return SCREEN_SIZES.flatMap((screenSize) => {
    const targetSize = getChildTargetSize(screenSize);
    const { stageRect } = layOutPlayer(screenSize, INSETS);
    const { text, targetWordRect } = layOutPage(book, stageRect, targetSize);
    const faults: string[] = [];
    if (text.fontSize < minFontSize)
      faults.push(`fontSize is ${text.fontSize}; the minimum is ${minFontSize}`);
    if (targetWordRect && targetWordRect.height < targetSize)
      faults.push(`targetWordRect is only ${Math.round(targetWordRect.height)} px high`);
    return faults.map((fault) => `at ${screenSize.width}×${screenSize.height}, ${fault}`);
  });
}

/** `levelUnitOrder` is the Baca unit of the book's level. Each fault names the book. */
export function auditBook(book: BookDefinition, levelUnitOrder: number): string[] {
  const { slug, title, tier, cover, pages, questions } = book;
  const unitOrder = tier === 'free' ? LAST_FREE_UNIT_ORDER : levelUnitOrder;
  const isNarrated = isNarratedBook(book);
  const scenes = [cover, ...pages].map((scene) => JSON.stringify(composeScene(scene)));
  const { type, thumbnail, ...contentJson } = buildQuestions(book);
  return [
    ...auditCount('pages', pages.length, 4, 8),
    ...auditCount('questions', questions.length, 1, 2),
    ...(isNarrated ? [] : auditDecodability(title, unitOrder)).map((fault) => `title: ${fault}`),
    ...pages.flatMap((page, index) =>
      auditPage(page, isNarrated, unitOrder).map((fault) => `page ${index}: ${fault}`),
    ),
    ...findDuplicates(scenes).map(
      (scene) => `page ${scenes.lastIndexOf(scene) - 1}: repeats an earlier scene`,
    ),
    ...auditPageLayout(book),
    ...auditActivity({ id: 'questions', unitId: slug, type, thumbnail, contentJson }),
  ].map((fault) => `${slug}: ${fault}`);
}
