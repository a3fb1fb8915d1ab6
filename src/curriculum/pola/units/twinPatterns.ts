import { createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { createCaterpillar, createColorPatternItem } from '../builders/colorPatterns';
import {
  BEAD_COLOR_IDS,
  createAnimalCards,
  createBeadCards,
  createFruitCards,
  createMovementCards,
  createShapeCards,
} from '../builders/materials';
import {
  createCopyItem,
  createFillItem,
  createMotif,
  createMotifs,
  createNextChoiceItems,
  createPatternSlide,
  createPatternThumbnail,
  getTrailingGaps,
} from '../builders/patterns';
import { createCollage } from '../visuals/arrangements';

const TWIN_LINE = 'Ini pola kembar. Ada dua yang sama berdampingan.';

export const TWIN_PATTERNS: UnitDefinition = {
  slug: 'twins',
  titleId: 'Pola Kembar',
  tier: 'core',
  skillIds: ['pattern-aab-abb'],
  thumbnail: createCollage((['bebek', 'bebek', 'ikan'] as const).map(createPicture)),
  homeIdea:
    'Buat pola gerak bersama: tepuk, tepuk, lompat. Ulangi tiga kali, lalu berhenti mendadak dan minta anak melakukan gerakan berikutnya.',
  activities: {
    copy: () => ({
      type: 'drag',
      thumbnail: createPatternThumbnail('AAB', createFruitCards()),
      introduction: [
        createPatternSlide(createMotif('AAB', createFruitCards()), 'skewer', TWIN_LINE),
      ],
      itemCount: 4,
      items: createMotifs(['AAB'], createFruitCards()).map(({ motif }) => createCopyItem(motif)),
    }),
    caterpillar: () => ({
      type: 'choice',
      thumbnail: createPatternThumbnail('AAB', createShapeCards()),
      introduction: [
        createPatternSlide(
          createMotif('AAB', createShapeCards()),
          'caterpillar',
          'Mulai dari kepala ulat, lalu ikuti badannya.',
        ),
      ],
      items: createMotifs(['AAB'], createShapeCards()).flatMap(({ motif }) =>
        createNextChoiceItems(motif, 'caterpillar'),
      ),
    }),
    train: () => ({
      type: 'drag',
      thumbnail: createPicture('kereta'),
      introduction: [
        createPatternSlide(createMotif('ABB', createAnimalCards()), 'train', TWIN_LINE),
      ],
      items: createMotifs(['ABB'], createAnimalCards()).map((pattern) =>
        createFillItem(pattern, 'train'),
      ),
    }),
    movements: () => ({
      type: 'choice',
      thumbnail: createPicture('clapping_hands'),
      introduction: [
        createPatternSlide(
          createMotif('AAB', createMovementCards()),
          'caterpillar',
          'Gerakan juga bisa berpola. Ayo, ikut bergerak!',
        ),
      ],
      items: createMotifs(['AAB', 'ABB'], createMovementCards()).flatMap(({ motif }) =>
        createNextChoiceItems(motif, 'caterpillar'),
      ),
    }),
    paint: () => ({
      type: 'colour',
      thumbnail: createPatternThumbnail('AABB', createBeadCards()),
      introduction: [
        createPatternSlide(createMotif('AABB', createBeadCards()), 'caterpillar', TWIN_LINE),
      ],
      items: createMotifs(['AABB'], BEAD_COLOR_IDS).map((pattern) =>
        createColorPatternItem(pattern, createCaterpillar, getTrailingGaps(4, 3)),
      ),
    }),
    kite: () => ({
      type: 'drag',
      thumbnail: createPicture('layang_layang'),
      items: createMotifs(['AAB', 'AABB', 'ABB'], createFruitCards()).map((pattern) =>
        createFillItem(pattern, 'kite', getTrailingGaps(pattern.motif.length, 3)),
      ),
    }),
  },
};
