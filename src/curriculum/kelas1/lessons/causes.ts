import { CAUSAL_CHAINS, type CausalChain } from '@/data/kelas1/causalChains';
import type { StoryPage } from '@/data/kelas1/stories';
import { composeFace, composeScene } from '@/data/scenes/composeScene';
import type { ChoiceItem } from '@/types/items/choice';
import type { Card } from '@/types/items/item';
import { getElement } from '@/utils/array';
import type { Random } from '@/utils/random';
import { createPictureCard } from '../../common/cards';
import { createUnknownBox } from '../../common/math/parts';
import { pickDistractors } from '../../common/sampling';
import { composeSpeech, createSlide } from '../../common/speech';
import { createPicture } from '../../common/visuals';
import { defineLesson } from '../builders/lesson';
import { createOptions, createSamples, createSpokenCard } from '../builders/options';
import { createPageCard, createPageOrderItem } from '../builders/storyPages';
import {
  CLUES,
  EVENTS_BY_EXPRESSION,
  NEEDS,
  PROCESSES,
  type NamedPicture,
} from '../texts/causeExamples';
import { createSteps } from '../visuals/canvas';

function createStageCard([name, pictureKey]: NamedPicture): Card {
  return createSpokenCard(name, createPicture(pictureKey));
}

function createPageQuestion(
  page: StoryPage,
  question: string,
  answer: StoryPage,
  distractor: StoryPage,
): ChoiceItem {
  return {
    prompt: composeSpeech(page.sentence, question),
    stimulus: composeScene(page),
    answer: createPageCard(answer),
    distractors: [createPageCard(distractor)],
    speaksOptions: true,
  };
}

/** Both options come from one chain, so matching the characters does not find the answer. */
function createCauseItem({ cause, effect, remedy }: CausalChain): ChoiceItem {
  return createPageQuestion(effect, 'Apa sebabnya?', cause, remedy);
}

function createPredictionItem(chain: CausalChain, random: Random): ChoiceItem {
  // Thirst and wilting, the effects in the field, could follow any cause.
  const candidates = CAUSAL_CHAINS.filter(({ effect }) => effect.background !== 'field');
  const otherChain = getElement(pickDistractors(candidates, chain, 1, random), 0);
  return createPageQuestion(chain.cause, 'Apa yang akan terjadi?', chain.effect, otherChain.effect);
}

export const CAUSES = defineLesson({
  slug: 'causes',
  titleId: 'Mengapa Begitu?',
  skillIds: ['causal-inference'],
  thumbnail: createPicture('lampu'),
  homeIdea:
    'Taruh satu es batu di bawah sinar matahari dan satu lagi di tempat teduh. Minta anak menebak mana yang lebih cepat mencair, amati bersama, lalu tanyakan sebabnya.',
  guided: {
    why: () => {
      const { cause, effect } = getElement(CAUSAL_CHAINS, 0);
      return {
        type: 'choice',
        thumbnail: createPicture('prop_plant_wilted'),
        introduction: [
          createSlide(composeScene(effect), effect.sentence, 'Apa sebabnya?'),
          createSlide(composeScene(cause), 'Ini sebabnya.', cause.sentence),
        ],
        items: CAUSAL_CHAINS.slice(1, 6).map(createCauseItem),
      };
    },
    predict: (random) => {
      const { cause, effect } = getElement(CAUSAL_CHAINS, 1);
      return {
        type: 'choice',
        thumbnail: createPicture('prop_blocks_tower'),
        introduction: [
          createSlide(composeScene(cause), cause.sentence, 'Apa yang akan terjadi?'),
          createSlide(composeScene(effect), 'Ini akibatnya.', effect.sentence),
        ],
        items: CAUSAL_CHAINS.slice(3).map((chain) => createPredictionItem(chain, random)),
      };
    },
    changes: () => ({
      type: 'sequence',
      thumbnail: createPicture('school_hatching'),
      introduction: PROCESSES.slice(0, 3).map((stages) =>
        createSlide(
          createSteps(stages.map(([, key]) => createPicture(key))),
          ...stages.flatMap(([name], index) => [index === 0 ? 'Mula-mula' : 'lalu', name]),
        ),
      ),
      items: PROCESSES.map((stages) => ({
        variant: 'ordering',
        prompt: composeSpeech('Urutkan perubahannya.', 'Mulai dari', getElement(stages, 0)[0]),
        cards: stages.map(createStageCard),
      })),
    }),
    needs: (random) => ({
      type: 'choice',
      thumbnail: createPicture('payung'),
      introduction: [
        createSlide(
          createSteps([createPicture('matahari'), createPicture('topi')]),
          'Karena hari panas, kita perlu topi.',
        ),
      ],
      items: NEEDS.map((need) => ({
        ...createOptions(need, NEEDS, ({ tool }) => createPictureCard(tool), random),
        prompt: composeSpeech(need.sentence, 'Apa yang diperlukan?'),
        stimulus: composeScene(need),
        speaksOptions: true,
      })),
    }),
  },
  practice: {
    link: (random) => ({
      type: 'match',
      thumbnail: createPicture('school_balloon_burst'),
      itemCount: 3,
      items: createSamples(CAUSAL_CHAINS, 3, random).map((chains) => ({
        prompt: composeSpeech('Tarik garis dari sebab ke akibatnya.'),
        pairs: chains.map(({ cause, effect }) => ({
          left: createPageCard(cause),
          right: createPageCard(effect),
        })),
      })),
    }),
    feelings: () => ({
      type: 'choice',
      thumbnail: composeFace({ character: 'lina', expression: 'sad' }),
      items: (['budi', 'lina', 'qila'] as const).flatMap((character, index) =>
        (['happy', 'sad'] as const).map((expression) => ({
          topic: expression,
          prompt: composeSpeech(`Mengapa anak ini ${expression === 'happy' ? 'senang' : 'sedih'}?`),
          stimulus: composeFace({ character, expression }),
          answer: createStageCard(getElement(EVENTS_BY_EXPRESSION[expression], index)),
          distractors: [
            createStageCard(
              getElement(EVENTS_BY_EXPRESSION[expression === 'happy' ? 'sad' : 'happy'], index),
            ),
          ],
          speaksOptions: true,
        })),
      ),
    }),
    clues: (random) => ({
      type: 'choice',
      thumbnail: createPicture('sarang'),
      items: CLUES.map(({ question, clueKey, animal }) => ({
        ...createOptions(animal, ['kucing', 'ikan', 'katak'], createPictureCard, random),
        prompt: composeSpeech(question),
        stimulus: createPicture(clueKey),
        speaksOptions: true,
      })),
    }),
    'next-stage': (random) => ({
      type: 'choice',
      thumbnail: createPicture('school_ice_melting'),
      items: PROCESSES.map((stages) => {
        const pictures = stages.map(([, key]) => createPicture(key));
        return {
          ...createOptions(
            stages,
            PROCESSES,
            (option) => createStageCard(getElement(option, 2)),
            random,
          ),
          prompt: composeSpeech(
            'Mula-mula',
            getElement(stages, 0)[0],
            'lalu',
            getElement(stages, 1)[0],
            'Apa berikutnya?',
          ),
          stimulus: createSteps([...pictures.slice(0, 2), createUnknownBox()]),
          solvedStimulus: createSteps(pictures),
        };
      }),
    }),
    remedy: () => ({
      type: 'choice',
      thumbnail: createPicture('prop_watering_can'),
      items: CAUSAL_CHAINS.map(({ cause, effect, remedy }) =>
        createPageQuestion(effect, 'Sebaiknya bagaimana?', remedy, cause),
      ),
    }),
    'order-events': () => ({
      type: 'sequence',
      thumbnail: createPicture('prop_blocks_fallen'),
      itemCount: 4,
      items: CAUSAL_CHAINS.map(({ cause, effect, remedy }) => ({
        ...createPageOrderItem([cause, effect, remedy]),
        // A remedy could also precede its cause, so the prompt names the first picture.
        prompt: composeSpeech('Mula-mula', cause.sentence, 'Lalu bagaimana? Urutkan gambarnya.'),
      })),
    }),
  },
  review: {
    'review-causes': ['why', 'feelings', 'clues'],
    'review-predictions': ['predict', 'next-stage', 'needs', 'remedy'],
  },
});
