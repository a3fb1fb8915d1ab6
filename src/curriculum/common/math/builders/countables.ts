import type { PictureKey } from '@/data/pictureKeys.generated';
import { getPicturedWord } from '@/data/words';
import type { Utterance } from '@/types/narration';
import type { CompositionVisual, Visual } from '@/types/visual';
import type { Classifier } from '@/types/word';
import { getCyclicElement } from '@/utils/array';
import type { GroupSetting } from '../changingGroups';
import { composeSpeech } from '../../speech';
import { createComposition, createLayer, createPicture } from '../../visuals';

const POND_ANIMALS = ['ikan', 'bebek', 'katak'];
const HABITATS = {
  pond: { backgroundKey: 'field_water', groundKey: 'math_ground_pond' },
  meadow: { backgroundKey: 'field_grass', groundKey: 'math_ground_meadow' },
  table: { backgroundKey: 'field_mat', groundKey: 'math_ground_tray' },
} as const;

export interface Countable extends GroupSetting {
  noun: string;
  classifier: Classifier;
  backgroundKey: PictureKey;
}

export function getCountable(noun: string): Countable {
  const { category, classifier, pictureKey, hasPluralPicture } = getPicturedWord(noun);
  if (!classifier || hasPluralPicture) throw new Error(`noun "${noun}" is not countable`);
  const animalHabitat = POND_ANIMALS.includes(noun) ? HABITATS.pond : HABITATS.meadow;
  const habitat = category === 'animal' ? animalHabitat : HABITATS.table;
  return { noun, classifier, member: createPicture(pictureKey), ...habitat };
}

/** Maps `values`, taking `nouns` in rotation. */
export function mapWithCountables<Value, Result>(
  values: readonly Value[],
  nouns: readonly string[],
  mapValue: (value: Value, countable: Countable) => Result,
): Result[] {
  return values.map((value, index) =>
    mapValue(value, getCountable(getCyclicElement(nouns, index))),
  );
}

/** "Tiga ekor ayam", or "seekor ayam". */
export function createQuantitySpeech({ noun, classifier }: Countable, count: number): Utterance {
  return count === 1
    ? composeSpeech(`se${classifier}`, noun)
    : composeSpeech(count, `${classifier} ${noun}`);
}

export function createPlate(member: Visual, count: number, capacity: 4 | 6 = 6): CompositionVisual {
  return createComposition(100, 100, [
    createLayer(createPicture('math_ground_plate'), [0, 0, 100, 100]),
    createLayer(
      { kind: 'group', member, count, capacity },
      capacity === 4 ? [15, 15, 70, 70] : [9, 22, 82, 56],
    ),
  ]);
}
