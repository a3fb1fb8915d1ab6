import { createLineClip } from '@/data/narration/clips';
import { createWindows } from '../../common/sampling';
import { createPicture, createText } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { buildClapCountChoice, buildSyllableClapping } from '../builders/clapping';
import { createCaptionedPicture } from '../builders/printVisuals';
import { DIPHTHONG } from '../builders/soundFeatures';
import { buildSpellingSorting, createSpellingSlide } from '../builders/soundSpelling';
import { buildSyllableContrast, createSyllableSlide } from '../builders/syllables';
import { buildWordBuilding, buildWordCompletion } from '../builders/wordBuilding';
import { createWordSlides } from '../builders/wordParts';
import {
  buildSpokenWordChoice,
  buildWordPictureMatch,
  buildWordToPictureChoice,
} from '../builders/wordReading';

export const VOWEL_SEQUENCE_UNIT: UnitDefinition = {
  slug: 'vowel-sequences',
  titleId: 'Vokal Berdampingan',
  tier: 'core',
  skillIds: ['vowel-sequence'],
  thumbnail: createPicture('daun'),
  homeIdea:
    'Tulis dua, kue, daun, dan main. Ajak anak menggunting setiap kata di antara dua vokalnya, lalu menyatukannya lagi sambil membaca.',
  activities: {
    clap: () => ({
      ...buildSyllableClapping(['daun', 'kue', 'air', 'kuas', 'buaya', 'radio']),
      introduction: [
        {
          visual: createCaptionedPicture('daun', [1, 3]),
          speech: [createLineClip('Dua vokal ini berdampingan. Bacalah satu per satu.')],
        },
        ...createWordSlides(['daun', 'kue', 'air'], 'syllable'),
      ],
    }),
    count: () => buildClapCountChoice(['daun', 'kue', 'air', 'kuas', 'buaya', 'piala', 'radio']),
    complete: () =>
      buildWordCompletion('sound', {
        kue: 'é a i',
        daun: 'u i é',
        air: 'i u o',
        kuas: 'a i o',
        radio: 'o u é',
        piala: 'i u o',
      }),
    build: (random) =>
      buildWordBuilding(['buaya', 'daun', 'kue', 'air', 'piala', 'radio'], 'syllable', random),
    words: () => ({
      ...buildSpokenWordChoice([
        ['dua', 'dia', 'daun'],
        ['main', 'naik', 'air'],
      ]),
      introduction: createWordSlides(['dua', 'dia', 'main'], 'syllable'),
    }),
    read: () =>
      buildWordToPictureChoice([
        ['kue', 'kuas', 'daun'],
        ['piala', 'piano', 'buaya'],
      ]),
  },
};

export const DIPHTHONG_UNIT: UnitDefinition = {
  slug: 'diphthongs',
  titleId: 'Bunyi AI, AU, OI, EI',
  tier: 'core',
  skillIds: ['diphthong-decoding'],
  thumbnail: createPicture('tupai'),
  homeIdea:
    'Tempel tulisan ai dan au di dua sudut ruangan. Sebut tupai, pulau, cabai, atau hijau, lalu anak berlari ke sudut yang bunyinya cocok.',
  activities: {
    listen: () => ({
      ...buildSyllableContrast([
        ['ai', 'au', 'oi'],
        ['éi', 'oi', 'au'],
      ]),
      introduction: [
        {
          visual: createText('ai au oi ei'),
          speech: [createLineClip('Pasangan vokal ini dibaca menyatu, dalam satu tepukan.')],
        },
        ...['ai', 'au', 'oi', 'éi'].map(createSyllableSlide),
      ],
    }),
    sort: (random) => ({
      ...buildSpellingSorting(DIPHTHONG, ['tupai', 'cabai', 'rantai', 'kerbau', 'pisau'], random),
      introduction: ['tupai', 'cabai', 'pulau', 'kerbau', 'koboi'].map((word) =>
        createSpellingSlide(DIPHTHONG, word),
      ),
    }),
    complete: () =>
      buildWordCompletion('sound', {
        tupai: 'ai au oi',
        pulau: 'au ai éi',
        koboi: 'oi ai au',
        pantai: 'ai au oi',
        pisau: 'au oi éi',
        cabai: 'ai au oi',
      }),
    build: (random) => ({
      ...buildWordBuilding(['pulau', 'tupai', 'koboi', 'cabai', 'pisau'], 'syllable', random),
      introduction: createWordSlides(['tupai', 'pulau', 'koboi'], 'syllable'),
    }),
    words: () => ({
      ...buildSpokenWordChoice([
        ['Mei', 'hai', 'hijau'],
        ['pantai', 'rantai', 'pulau'],
      ]),
      introduction: createWordSlides(['Mei', 'hai'], 'sound'),
    }),
    read: () =>
      buildWordPictureMatch(
        createWindows(['tupai', 'cabai', 'kerbau', 'koboi', 'pulau', 'pisau', 'rantai'], 3),
      ),
  },
};
