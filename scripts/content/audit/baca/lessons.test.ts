import { CLIP_ROWS } from '@/audio/clipIndex.generated';
import { getGapMs } from '@/audio/clipTiming';
import { getActivity, getUnits } from '@/curriculum/catalog';
import { ALPHABET } from '@/data/alphabet';
import { getAudioKey } from '@/data/narration/audioKey';
import { getClipTexts } from './observation';

const MIN_SLIDE_MS = 2000;
const MAX_INTRODUCTION_MS = 21_000;

const units = getUnits('baca');
const introductions = units
  .flatMap((unit) => unit.activityIds)
  .map((id) => ({ id, slides: getActivity(id).contentJson.introduction ?? [] }));

test('each of the 30 units has at least six activities', () => {
  expect(units.filter((unit) => unit.activityIds.length >= 6)).toHaveLength(30);
});

test('a slide introduces the name and sound of every letter', () => {
  const spokenPairs = introductions
    .flatMap(({ slides }) => slides)
    .map(({ speech }) => getClipTexts(speech, 'letterName', 'letterSound').join());
  const expectedPairs = Object.entries(ALPHABET).map(
    ([letter, { soundSpelling }]) => `${letter},${soundSpelling}`,
  );
  expect(expectedPairs.filter((pair) => !spokenPairs.includes(pair))).toEqual([]);
});

test('the clips of an introduction add up to about 20 s at most', () => {
  const durationsMs = new Map(CLIP_ROWS.map(([audioKey, durationMs]) => [audioKey, durationMs]));
  const getSlideMs = ({ speech }) =>
    Math.max(
      MIN_SLIDE_MS,
      speech.reduce(
        (total, clip) => total + durationsMs.get(getAudioKey(clip)) + getGapMs(clip),
        0,
      ),
    );
  const totals = introductions.map(({ id, slides }) => ({
    id,
    totalMs: slides.reduce((total, slide) => total + getSlideMs(slide), 0),
  }));
  expect(totals.filter(({ totalMs }) => !(totalMs <= MAX_INTRODUCTION_MS))).toEqual([]);
});
