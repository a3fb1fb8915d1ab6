import { composeFace } from '@/data/scenes/composeScene';
import { createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import {
  buildPunctuationChoice,
  buildSentenceBuilding,
  buildSentenceCompletion,
  buildSentenceFormChoice,
  buildWordCountChoice,
} from '../builders/sentenceBuilding';
import {
  buildRiddleChoice,
  buildSceneToSentenceChoice,
  buildSentenceToSceneChoice,
  buildSentenceVerification,
  createSentenceSlide,
  type SentenceSets,
} from '../builders/sentenceReading';
import {
  buildStoryCompletion,
  buildStoryIllustration,
  buildStoryOrdering,
  buildStoryQuestions,
  buildWholeStoryQuestions,
} from '../builders/storyReading';
import { createWordSlides } from '../builders/wordParts';
import { buildPhraseChoice, buildSpokenWordChoice } from '../builders/wordReading';
import { BICYCLE_STORY, CAT_STORY, MARKET_STORY, PLANT_STORY } from '../texts/stories';

const FIRST_SENTENCE_SETS: SentenceSets = [
  ['Ini bola Sari.', 'Ini boneka Sari.'],
  ['Ini kuda Budi.', 'Ini sapi Budi.'],
  ['Ibu bawa kado.', 'Ibu bawa sapu.'],
  ['Lina suka susu.', 'Lina suka roti.'],
  ['Edo baca buku.', 'Edo bawa bola.'],
  ['Ada topi di meja.', 'Ada teko di meja.'],
];

const SARI_SET = ['Sari minum susu.', 'Sari makan nasi.', 'Sari naik sepeda.'] as const;
const BUDI_SET = ['Budi menendang bola.', 'Budi membawa bola.', 'Budi membaca buku.'] as const;
const EDO_SET = ['Edo tidur di kamar.', 'Edo berlari di pantai.', 'Edo duduk di kelas.'] as const;
const LINA_SET = [
  'Lina punya dua boneka.',
  'Lina punya dua kucing.',
  'Lina punya tiga bebek.',
] as const;
const BALL_SET = [
  'Bola ada di atas meja.',
  'Bola ada di bawah meja.',
  'Bola ada di atas kursi.',
] as const;

export const FIRST_SENTENCES_UNIT: UnitDefinition = {
  slug: 'first-sentences',
  titleId: 'Kalimat Pertamaku',
  tier: 'core',
  skillIds: ['sentence-reading'],
  thumbnail: composeFace({ character: 'sari', expression: 'happy' }),
  homeIdea:
    'Tulis kalimat pendek tentang barang di rumah, misalnya “Ini topi Papa.” Anak membacanya sambil menunjuk setiap kata, lalu mengambil barangnya.',
  activities: {
    words: () => ({
      ...buildSpokenWordChoice([
        ['ini', 'itu', 'ada'],
        ['bawa', 'baca', 'suka'],
      ]),
      introduction: createWordSlides(['ini', 'ada', 'suka', 'bawa'], 'syllable'),
    }),
    friends: () => ({
      ...buildSentenceToSceneChoice([
        ['Ini Sari.', 'Ini sapi.'],
        ['Ini Budi.', 'Ini bola.'],
        ['Ini Edo.', 'Ini sepeda.'],
        ['Ini Lina.', 'Ini lemari.'],
      ]),
      introduction: [
        createSentenceSlide('Ini Sari.', 'Kalimat dibaca kata demi kata, dari kiri ke kanan.'),
        createSentenceSlide('Ini Budi.'),
        createSentenceSlide('Ini Edo.'),
        createSentenceSlide('Ini Lina.'),
      ],
    }),
    scenes: () => buildSentenceToSceneChoice(FIRST_SENTENCE_SETS),
    complete: () => buildSentenceCompletion(FIRST_SENTENCE_SETS),
    build: () => buildSentenceBuilding('dictation', FIRST_SENTENCE_SETS.slice(0, -1).flat()),
    read: () => buildSceneToSentenceChoice(FIRST_SENTENCE_SETS),
  },
};

export const SENTENCE_BUILDING_UNIT: UnitDefinition = {
  slug: 'sentence-building',
  titleId: 'Menyusun Kalimat',
  tier: 'core',
  skillIds: ['sentence-building'],
  thumbnail: createPicture('pensil'),
  homeIdea:
    'Tulis satu kalimat yang diucapkan anak tentang harinya, lalu gunting per kata. Acak potongannya dan minta anak menyusunnya, dari huruf kapital sampai titik.',
  activities: {
    count: () => ({
      ...buildWordCountChoice([
        'Sari makan nasi.',
        'Ini Budi.',
        'Edo baca buku.',
        'Edo tidur di kamar.',
        'Lina punya dua kucing.',
        'Bola ada di atas meja.',
      ]),
      introduction: [
        createSentenceSlide(
          'Sari minum susu.',
          'Kalimat ini punya tiga kata. Di antara kata-katanya ada spasi.',
        ),
      ],
    }),
    form: () => ({
      ...buildSentenceFormChoice([
        'Ini bola.',
        'Ibu bawa kado.',
        'Edo baca buku.',
        'Ada teko di meja.',
        'Lina suka roti.',
        'Edo tidur di kamar.',
      ]),
      introduction: [
        createSentenceSlide(
          'Budi membaca buku.',
          'Kalimat diawali huruf kapital dan diakhiri titik.',
        ),
      ],
    }),
    three: () => buildSentenceBuilding('dictation', [...SARI_SET, ...BUDI_SET]),
    complete: () => buildSentenceCompletion([SARI_SET, EDO_SET, BALL_SET.slice(0, 2)]),
    four: () => buildSentenceBuilding('scene', [...EDO_SET, ...LINA_SET]),
    punctuation: () => ({
      ...buildPunctuationChoice([
        'Ini bola Sari.',
        'Di mana bola Sari?',
        'Ibu bawa kado.',
        'Apa isi kado itu?',
        'Sari naik sepeda.',
        'Siapa yang naik sepeda?',
      ]),
      introduction: [
        createSentenceSlide('Di mana bola Sari?', 'Kalau bertanya, akhiri dengan tanda tanya.'),
        createSentenceSlide('Ini bola Sari.', 'Kalau memberi tahu, akhiri dengan titik.'),
      ],
    }),
    five: () =>
      buildSentenceBuilding('scene', [
        'Sari dan Budi main bola.',
        'Qila dan Lina baca buku.',
        'Ibu dan Ayah ke pasar.',
        ...BALL_SET,
      ]),
  },
};

export const FLUENCY_UNIT: UnitDefinition = {
  slug: 'fluency',
  titleId: 'Lancar Membaca',
  tier: 'core',
  skillIds: ['reading-fluency'],
  thumbnail: createPicture('surat'),
  homeIdea:
    'Selipkan pesan pendek di kotak bekal atau di bawah bantal, misalnya “Ibu sayang kamu.” Minta anak membacanya lagi sampai terdengar seperti orang berbicara.',
  activities: {
    phrases: () => buildPhraseChoice(['ikan', 'ayam', 'apel', 'pisang', 'payung', 'bunga']),
    scenes: () => buildSentenceToSceneChoice([BUDI_SET, LINA_SET, BALL_SET]),
    sentences: () => buildSceneToSentenceChoice([BUDI_SET, BALL_SET, LINA_SET]),
    verify: () => buildSentenceVerification([SARI_SET, EDO_SET, BALL_SET]),
    two: () =>
      buildSentenceToSceneChoice([
        [
          'Budi ada di pantai. Dia membaca buku.',
          'Budi ada di pantai. Dia membawa bola.',
          'Budi ada di kelas. Dia membaca buku.',
          'Budi ada di kelas. Dia membawa bola.',
        ],
        [
          'Hari sudah malam. Lina sedang tidur.',
          'Hari sudah malam. Lina sedang membaca.',
          'Hari masih siang. Lina sedang tidur.',
          'Hari masih siang. Lina sedang membaca.',
        ],
      ]),
    riddles: () =>
      buildRiddleChoice({
        'Aku hewan besar. Aku punya belalai. Siapa aku?': ['gajah', 'sapi', 'semut'],
        'Aku hidup di air. Aku tidak punya kaki. Siapa aku?': ['ikan', 'bebek', 'kucing'],
        'Aku buah yang manis. Warnaku kuning. Siapa aku?': ['pisang', 'anggur', 'keju'],
        'Aku ada di langit. Aku muncul saat malam. Siapa aku?': ['bulan', 'matahari', 'lampu'],
        'Aku punya dua roda. Aku tidak punya mesin. Siapa aku?': ['sepeda', 'motor', 'mobil'],
        'Buka aku saat hujan. Kamu tidak akan basah. Siapa aku?': ['payung', 'buku', 'kado'],
      }),
  },
};

export const STORY_UNIT: UnitDefinition = {
  slug: 'stories',
  titleId: 'Membaca Cerita',
  tier: 'core',
  skillIds: ['reading-comprehension'],
  thumbnail: createPicture('buku'),
  homeIdea:
    'Bacalah buku cerita bergantian dengan anak, masing-masing satu halaman. Setelah itu, tanyakan siapa tokohnya, di mana ia berada, dan apa yang terjadi.',
  activities: {
    plant: () => buildStoryIllustration(PLANT_STORY),
    cat: () => buildStoryQuestions(CAT_STORY),
    bicycle: () => buildStoryCompletion(BICYCLE_STORY),
    market: () => buildStoryQuestions(MARKET_STORY),
    order: () => buildStoryOrdering([CAT_STORY, PLANT_STORY, BICYCLE_STORY, MARKET_STORY]),
    whole: () => buildWholeStoryQuestions([PLANT_STORY, BICYCLE_STORY]),
  },
};
