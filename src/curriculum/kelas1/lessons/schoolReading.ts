import type { PictureKey } from '@/data/pictureKeys.generated';
import { composeFace } from '@/data/scenes/composeScene';
import type { Card } from '@/types/items/item';
import { getElement } from '@/utils/array';
import {
  createNamedCard,
  createPictureCard,
  getWordPicture,
  markCardSilent,
} from '../../common/cards';
import { createSortItem } from '../../common/sorting';
import { composeSpeech, createSlide } from '../../common/speech';
import { createMoveThumbnail, createPicture, createText } from '../../common/visuals';
import { defineLesson } from '../builders/lesson';
import {
  CHILD_NAMES,
  createOptions,
  createPersonCard,
  createSamples,
  createSpokenCard,
} from '../builders/options';
import { DAYS } from '../visuals/calendar';
import { createSteps } from '../visuals/canvas';
import {
  createChalkboard,
  createChecklist,
  createDoorway,
  createExerciseBook,
  createLabeledBox,
  createRoomPlate,
  createRuleSign,
  createTimetable,
} from '../visuals/schoolPrint';

interface Sign {
  text: string;
  iconKey: PictureKey;
}

const SUPPLIES = ['buku', 'bola', 'lem', 'pensil', 'krayon', 'gunting'];
/** Several share their first letter, so the child must read the whole word. */
const BROUGHT_NOUNS = ['buku', 'bola', 'botol', 'topi', 'tali', 'sapu', 'sepatu'];
const ROOMS: readonly (Sign & { situation: string })[] = [
  { text: 'Kantin', iconKey: 'bakso', situation: 'Sari ingin membeli makanan.' },
  { text: 'Toilet', iconKey: 'school_toilet', situation: 'Budi ingin buang air kecil.' },
  { text: 'Perpustakaan', iconKey: 'school_books', situation: 'Edo ingin meminjam buku cerita.' },
  { text: 'UKS', iconKey: 'school_first_aid', situation: 'Lutut Lina luka dan perlu diobati.' },
  {
    text: 'Ruang Guru',
    iconKey: composeFace({ character: 'guru' }).pictureKey,
    situation: 'Qila ingin menemui Bu Guru.',
  },
];
const RULES: readonly Sign[] = [
  { text: 'Cuci Tangan', iconKey: 'school_hand_washing' },
  { text: 'Harap Tenang', iconKey: 'school_quiet' },
  { text: 'Dilarang Berlari', iconKey: 'school_no_running' },
  { text: 'Tempat Sampah', iconKey: 'school_litter' },
  { text: 'Lepas Sepatu', iconKey: 'sepatu' },
];

function createIconCard({ text, iconKey }: Sign): Card {
  return createSpokenCard(text, createPicture(iconKey));
}

function createPlateCard({ text }: Sign): Card {
  return markCardSilent(createSpokenCard(text, createRoomPlate(text)));
}

export const SCHOOL_READING = defineLesson({
  slug: 'school-reading',
  titleId: 'Membaca di Sekolah',
  skillIds: ['functional-reading'],
  thumbnail: createPicture('sekolah'),
  homeIdea:
    'Tulis label bersama anak, misalnya “buku”, “baju”, dan “mainan”, lalu tempel di tempatnya. Selipkan pesan pendek di kotak bekal untuk dibaca anak.',
  guided: {
    names: (random) => ({
      type: 'choice',
      thumbnail: createExerciseBook('Sari'),
      introduction: [
        createSlide(
          createExerciseBook('Sari'),
          'Buku diberi nama supaya tidak tertukar. Ini buku Sari.',
        ),
      ],
      items: CHILD_NAMES.map((name) => ({
        ...createOptions(
          name,
          CHILD_NAMES,
          (option) => createNamedCard(option, createExerciseBook(option)),
          random,
        ),
        prompt: composeSpeech('Cari buku milik', createPersonCard(name).speech),
        stimulus: createPersonCard(name).visual,
      })),
    }),
    labels: (random) => ({
      type: 'choice',
      thumbnail: createLabeledBox('bola'),
      introduction: [
        createSlide(
          createSteps([createLabeledBox('bola'), getWordPicture('bola')]),
          'Label memberi tahu isi kotak. Kotak ini berisi bola.',
        ),
      ],
      items: SUPPLIES.map((noun) => ({
        ...createOptions(noun, SUPPLIES, createPictureCard, random),
        prompt: composeSpeech('Baca labelnya. Apa isi kotak ini?'),
        stimulus: createLabeledBox(noun),
      })),
    }),
    rooms: (random) => ({
      type: 'match',
      thumbnail: createDoorway('Kantin', 'bakso'),
      introduction: ROOMS.map(({ text, iconKey }) =>
        createSlide(createDoorway(text, iconKey), 'Tulisan ini dibaca:', text),
      ),
      items: createSamples(ROOMS, 3, random).map((rooms) => ({
        prompt: composeSpeech('Baca tulisannya. Tarik garis ke gambar yang cocok.'),
        pairs: rooms.map((room) => ({ left: createPlateCard(room), right: createIconCard(room) })),
      })),
    }),
    signs: (random) => ({
      type: 'choice',
      thumbnail: createPicture('school_no_running'),
      introduction: RULES.map(({ text, iconKey }) =>
        createSlide(createRuleSign(text, iconKey), 'Tulisan ini dibaca:', text),
      ),
      items: RULES.map((rule) => ({
        ...createOptions(
          rule,
          RULES,
          ({ text, iconKey }) => createSpokenCard(text, createRuleSign(text, iconKey)),
          random,
        ),
        prompt: composeSpeech('Cari tanda', rule.text),
      })),
    }),
  },
  practice: {
    'sort-supplies': (random) => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(createLabeledBox('lem')),
      itemCount: 4,
      items: createSamples(SUPPLIES, 3, random).map((nouns) =>
        createSortItem(
          composeSpeech('Simpan setiap benda sesuai labelnya.'),
          nouns.map((noun) => ({
            label: markCardSilent(createNamedCard(noun, createLabeledBox(noun))),
            members: [createPictureCard(noun)],
          })),
        ),
      ),
    }),
    'find-room': (random) => ({
      type: 'choice',
      thumbnail: createDoorway('UKS', 'school_first_aid'),
      items: ROOMS.map((room) => ({
        ...createOptions<Sign>(room, ROOMS, createPlateCard, random),
        prompt: composeSpeech(room.situation, 'Ke mana ia harus pergi?'),
      })),
    }),
    'sign-words': (random) => ({
      type: 'match',
      thumbnail: createPicture('school_quiet'),
      items: createSamples(RULES, 3, random).map((rules) => ({
        prompt: composeSpeech('Baca tulisannya. Tarik garis ke gambar yang cocok.'),
        pairs: rules.map((rule) => ({
          left: markCardSilent(createSpokenCard(rule.text, createRuleSign(rule.text))),
          right: createIconCard(rule),
        })),
      })),
    }),
    chalkboard: (random) => ({
      type: 'choice',
      thumbnail: createChalkboard('Besok bawa topi.'),
      items: BROUGHT_NOUNS.map((noun) => ({
        ...createOptions(noun, BROUGHT_NOUNS, createPictureCard, random),
        prompt: composeSpeech('Baca pesan Bu Guru. Apa yang harus dibawa?'),
        explanation: composeSpeech('Besok bawa', noun),
        stimulus: createChalkboard(`Besok bawa ${noun}.`),
      })),
    }),
    checklist: (random) => ({
      type: 'drag',
      thumbnail: createChecklist(['buku', 'pensil', 'lem']),
      itemCount: 4,
      items: createSamples(SUPPLIES, 4, random).map((nouns) => ({
        variant: 'groups',
        prompt: composeSpeech('Baca daftarnya. Masukkan bendanya ke dalam tas.'),
        stimulus: createChecklist(nouns.slice(0, 2)),
        tiles: nouns.map(createPictureCard),
        groups: [{ label: createPictureCard('tas'), expectedValues: nouns.slice(0, 2) }],
      })),
    }),
    roster: (random) => {
      const createRoster = (names: readonly string[], firstDayIndex: number) =>
        createTimetable(
          'Jadwal Piket',
          names.map((name, index) => [getElement(DAYS, firstDayIndex + index), createText(name)]),
        );
      return {
        type: 'choice',
        thumbnail: createPicture('sapu'),
        introduction: [
          createSlide(
            createRoster(CHILD_NAMES, 0),
            'Piket adalah giliran membersihkan kelas. Hari Senin, Sari yang piket.',
          ),
        ],
        items: createSamples(CHILD_NAMES, 3, random).map((names, index) => {
          const [firstDayIndex, rowIndex] = [random(0, 2), index % 3];
          return {
            ...createOptions(getElement(names, rowIndex), names, createPersonCard, random),
            prompt: composeSpeech(
              'Sentuh anak yang piket pada hari',
              getElement(DAYS, firstDayIndex + rowIndex),
            ),
            stimulus: createRoster(names, firstDayIndex),
            speaksOptions: true,
          };
        }),
      };
    },
  },
  review: {
    'review-signs': ['sign-words', 'rooms'],
    'review-messages': ['chalkboard', 'names', 'labels', 'find-room', 'roster'],
  },
});
