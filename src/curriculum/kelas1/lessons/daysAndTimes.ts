import { DAILY_ROUTINES } from '@/data/kelas1/dailyRoutines';
import type { PictureKey } from '@/data/pictureKeys.generated';
import type { ChoiceItem } from '@/types/items/choice';
import type { Card } from '@/types/items/item';
import type { OrderingItem } from '@/types/items/sequence';
import { createRange, getCyclicElement, getElement } from '@/utils/array';
import { createNamedCard, getWordPicture, markCardSilent } from '../../common/cards';
import { addCaption, createNumeral } from '../../common/math/parts';
import { composeSpeech, createSlide } from '../../common/speech';
import { createMoveThumbnail, createPicture, createText } from '../../common/visuals';
import { defineLesson } from '../builders/lesson';
import { createOptions, createSamples, createSpokenCard } from '../builders/options';
import { createPageCard } from '../builders/storyPages';
import {
  createCalendarPage,
  createClock,
  createHeadedPages,
  createWeek,
  DAYS,
  getDay,
} from '../visuals/calendar';
import { createTimetable } from '../visuals/schoolPrint';

const DAY_PARTS: readonly { name: string; pictureKey: PictureKey; description: string }[] = [
  { name: 'pagi', pictureKey: 'school_morning', description: 'Pada pagi hari, matahari terbit.' },
  {
    name: 'siang',
    pictureKey: 'school_noon',
    description: 'Pada siang hari, matahari tinggi di langit.',
  },
  {
    name: 'sore',
    pictureKey: 'school_afternoon',
    description: 'Pada sore hari, matahari hampir terbenam.',
  },
  { name: 'malam', pictureKey: 'school_night', description: 'Pada malam hari, langit gelap.' },
];
const DAY_INDEXES = createRange(0, 6);
const HOURS = [1, 3, 4, 6, 7, 9, 10];
const SCHEDULED_NOUNS = ['topi', 'bola', 'krayon', 'buku', 'angklung'];

function createDayCard(dayIndex: number): Card {
  return createSpokenCard(getDay(dayIndex), createCalendarPage(getDay(dayIndex)));
}

function createDayPartCard(index: number): Card {
  const { name, pictureKey } = getCyclicElement(DAY_PARTS, index);
  return createNamedCard(name, addCaption(createPicture(pictureKey), createText(name), 30));
}

function createClockCard(hour: number): Card {
  return {
    value: `pukul ${hour}`,
    visual: createClock(hour),
    speech: composeSpeech('pukul', hour),
  };
}

function createHourCard(hour: number): Card {
  return {
    ...createClockCard(hour),
    visual: addCaption(createText('pukul'), createNumeral(hour), 64),
  };
}

function createTimeOrderItem(
  startIndex: number,
  cardCount: number,
  createCard: (index: number) => Card,
): OrderingItem {
  const cards = createRange(startIndex, startIndex + cardCount - 1).map(createCard);
  return {
    variant: 'ordering',
    prompt: composeSpeech('Urutkan mulai dari', createCard(startIndex).speech),
    explanation: composeSpeech('Urutannya:', ...cards.map(({ speech }) => speech)),
    cards,
  };
}

/** `headings` label the known day and the day to find, which is `offset` days from it. */
function createNeighborFields(
  dayIndex: number,
  offset: number,
  headings: readonly [string, string],
): Omit<ChoiceItem, 'prompt'> {
  const createPages = (text: string) => {
    const pages = [[headings[0], getDay(dayIndex)] as const, [headings[1], text] as const];
    return createHeadedPages(offset > 0 ? pages : pages.reverse());
  };
  return {
    topic: String(offset),
    stimulus: createPages('?'),
    solvedStimulus: createPages(getDay(dayIndex + offset)),
    answer: createDayCard(dayIndex + offset),
    distractors: [dayIndex - offset, dayIndex + 2 * offset].map(createDayCard),
    speaksOptions: true,
  };
}

export const DAYS_AND_TIMES = defineLesson({
  slug: 'days-times',
  titleId: 'Hari dan Waktu',
  skillIds: ['time-ordering'],
  thumbnail: createPicture('jam'),
  homeIdea:
    'Buat tujuh kartu nama hari dan tempel di dinding. Setiap pagi, anak memindahkan jepitan ke hari ini, lalu menyebutkan kemarin hari apa dan besok hari apa.',
  guided: {
    'day-parts': () => ({
      type: 'sequence',
      thumbnail: createPicture('school_morning'),
      introduction: DAY_PARTS.map(({ description }, index) =>
        createSlide(createDayPartCard(index).visual, description),
      ),
      items: (
        [
          [0, 3],
          [1, 3],
          [2, 3],
          [0, 4],
        ] as const
      ).map(([startIndex, cardCount]) =>
        createTimeOrderItem(startIndex, cardCount, createDayPartCard),
      ),
    }),
    week: () => ({
      type: 'sequence',
      thumbnail: createCalendarPage('Senin'),
      introduction: [
        createSlide(createWeek(), 'Dalam satu minggu ada tujuh hari.', ...DAYS),
        createSlide(
          createHeadedPages([
            ['hari', 'Minggu'],
            ['sesudahnya', 'Senin'],
          ]),
          'Sesudah Minggu, kembali ke Senin.',
        ),
      ],
      items: createRange(0, 4).map((dayIndex) => createTimeOrderItem(dayIndex, 3, createDayCard)),
    }),
    tomorrow: () => ({
      type: 'choice',
      thumbnail: createCalendarPage('besok'),
      introduction: [
        createSlide(
          createHeadedPages([
            ['kemarin', 'Senin'],
            ['hari ini', 'Selasa'],
            ['besok', 'Rabu'],
          ]),
          'Kemarin adalah sehari sebelum hari ini. Besok adalah sehari sesudah hari ini.',
        ),
      ],
      items: DAY_INDEXES.flatMap((dayIndex) =>
        [-1, 1].map((offset) => ({
          ...createNeighborFields(dayIndex, offset, ['hari ini', offset > 0 ? 'besok' : 'kemarin']),
          prompt: composeSpeech(
            'Sekarang hari',
            getDay(dayIndex),
            offset > 0 ? 'Besok hari apa?' : 'Kemarin hari apa?',
          ),
        })),
      ),
    }),
    clock: (random) => ({
      type: 'choice',
      thumbnail: createClock(7),
      introduction: [
        createSlide(
          createClock(2),
          'Jarum panjang ada di angka dua belas. Bacalah angka yang ditunjuk jarum pendek.',
          'Sekarang',
          createClockCard(2).speech,
        ),
        createSlide(createClock(8), 'Sekarang', createClockCard(8).speech),
      ],
      items: HOURS.map((hour) => ({
        ...createOptions(hour, HOURS, createHourCard, random),
        prompt: composeSpeech('Pukul berapa sekarang?'),
        stimulus: createClock(hour),
      })),
    }),
  },
  practice: {
    when: () => ({
      type: 'match',
      thumbnail: createPicture('school_night'),
      items: DAILY_ROUTINES.flatMap((pages) =>
        [
          [0, 1, 3],
          [0, 2, 3],
        ].map((partIndexes) => ({
          prompt: composeSpeech('Kapan kegiatan ini dilakukan? Tarik garis ke waktunya.'),
          pairs: partIndexes.map((index) => ({
            left: createPageCard(getElement(pages, index)),
            right: createDayPartCard(index),
          })),
        })),
      ),
    }),
    'missing-day': () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(createCalendarPage('Rabu')),
      items: DAY_INDEXES.map((startIndex) => {
        const missingIndex = startIndex + (startIndex % 3);
        const dayIndexes = createRange(startIndex, startIndex + 2);
        return {
          variant: 'row',
          prompt: composeSpeech('Lengkapi urutan harinya.'),
          explanation: composeSpeech('Urutannya:', ...dayIndexes.map(getDay)),
          tiles: [missingIndex, startIndex + 3, startIndex + 5].map(createDayCard),
          cells: dayIndexes.map((index) =>
            index === missingIndex ? null : createDayCard(index).visual,
          ),
          solutions: [[getDay(missingIndex)]],
        };
      }),
    }),
    'before-after': () => ({
      type: 'choice',
      thumbnail: createCalendarPage('?'),
      items: DAY_INDEXES.flatMap((dayIndex) =>
        [-1, 1].map((offset) => ({
          ...createNeighborFields(dayIndex, offset, [
            'hari',
            offset > 0 ? 'sesudahnya' : 'sebelumnya',
          ]),
          prompt: composeSpeech(
            `Sentuh hari tepat ${offset > 0 ? 'sesudah' : 'sebelum'}`,
            getDay(dayIndex),
          ),
        })),
      ),
    }),
    schedule: (random) => ({
      type: 'choice',
      thumbnail: createPicture('angklung'),
      items: createSamples(SCHEDULED_NOUNS, 3, random).map((nouns, index) => {
        const [firstDayIndex, rowIndex] = [random(0, 2), index % 3];
        return {
          ...createOptions(
            firstDayIndex + rowIndex,
            createRange(firstDayIndex, firstDayIndex + 2),
            createDayCard,
            random,
          ),
          prompt: composeSpeech(
            'Lihat jadwalnya. Sentuh hari saat kita harus membawa',
            getElement(nouns, rowIndex),
          ),
          stimulus: createTimetable(
            'Jadwal Bawaan',
            nouns.map((noun, row) => [getDay(firstDayIndex + row), getWordPicture(noun)]),
          ),
        };
      }),
    }),
    'match-clocks': (random) => ({
      type: 'match',
      thumbnail: createClock(3),
      itemCount: 4,
      items: createSamples(HOURS, 3, random).map((hours) => ({
        prompt: composeSpeech('Pukul berapa? Tarik garis dari jam ke tulisannya.'),
        pairs: hours.map((hour) => ({
          left: markCardSilent(createClockCard(hour)),
          right: createHourCard(hour),
        })),
      })),
    }),
    routine: () => ({
      type: 'sequence',
      thumbnail: createPicture('school_afternoon'),
      items: DAILY_ROUTINES.flatMap((pages) =>
        [1, 2].map((omittedIndex) => ({
          variant: 'ordering',
          prompt: composeSpeech('Urutkan kegiatannya dari pagi sampai malam.'),
          cards: pages.filter((_, index) => index !== omittedIndex).map(createPageCard),
        })),
      ),
    }),
  },
  review: {
    'order-days': () => ({
      type: 'sequence',
      thumbnail: createCalendarPage('Minggu'),
      itemCount: 4,
      items: DAY_INDEXES.map((dayIndex) => createTimeOrderItem(dayIndex, 4, createDayCard)),
    }),
    'review-times': ['clock', 'tomorrow', 'before-after', 'schedule'],
  },
});
