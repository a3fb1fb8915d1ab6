import type { Activity, ItemPool } from '@/types/activity';
import { checkAnswerKey, type AnyItem } from '../math/auditMath';
import { transcribeSpeech, transcribeTask } from '../math/readSpeech';
import { checkTimes } from './calendarRule';
import { checkHundredChart } from './chartRule';
import { checkFractions } from './fractionRule';
import type { LessonRule } from './lessonRule';
import { checkMeasurements } from './measurementRule';
import { checkPictograms } from './pictogramRule';
import { checkPositions, findFalsePositions } from './spatialRule';

/** The lessons whose answers follow from what is displayed. The number audit covers what a rule leaves. */
export const RULES_BY_UNIT_ID: Readonly<Record<string, LessonRule>> = {
  'kelas1.positions': checkPositions,
  'kelas1.to-hundred': checkAnswerKey,
  'kelas1.compare-order': checkHundredChart,
  'kelas1.sums': checkAnswerKey,
  'kelas1.fractions': checkFractions,
  'kelas1.measuring': checkMeasurements,
  'kelas1.days-times': checkTimes,
  'kelas1.pictograms': checkPictograms,
};

/** Recomputes answer keys from what each item displays and says; it imports no curriculum builder. */
export function auditKelas1({ id, unitId, contentJson }: Activity): string[] {
  const rule = RULES_BY_UNIT_ID[unitId];
  if (!rule) return [];
  const { items, introduction = [] }: ItemPool<AnyItem> = contentJson;
  const slideFaults =
    rule === checkPositions
      ? introduction.flatMap(({ visual, speech }) =>
          findFalsePositions(visual, transcribeSpeech(speech)),
        )
      : [];
  const itemFaults = items.flatMap((item, index) => {
    const faults = rule(item, transcribeTask(item)) ??
      checkAnswerKey(item) ?? [`no rule can check the answer key of "${transcribeTask(item)}"`];
    return faults.map((fault) => `item ${index}: ${fault}`);
  });
  return [...slideFaults, ...itemFaults].map((fault) => `${id}: ${fault}`);
}
