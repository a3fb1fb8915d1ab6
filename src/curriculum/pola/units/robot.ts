import { createLineClip } from '@/data/narration/clips';
import type { PictureKey } from '@/data/pictureKeys.generated';
import { getElement } from '@/utils/array';
import { createWindows } from '../../common/sampling';
import { createComposition, createLayer, createPicture, createRow } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import {
  buildProgramActivity,
  createDiagnosisItem,
  createDirectionItem,
  createPredictionItem,
  createProgramCard,
  createRobotScene,
  createRobotSlide,
  createSafeRouteItem,
} from '../builders/robotItems';
import { createPuzzles, type SettingId } from '../builders/robotPuzzles';
import { createCollage } from '../visuals/arrangements';

const REPLACE_LINE = 'Satu panah keliru. Temukan, lalu ganti.';

function createThumbnail(robotKey: PictureKey, propKey: PictureKey) {
  return createComposition(100, 100, [
    createLayer(createPicture(robotKey), [-8, 4, 88, 88]),
    createLayer(createPicture(propKey), [58, 52, 42, 42]),
  ]);
}

function createPuzzleSlide(settingId: SettingId, notation: string, line: string) {
  return createRobotSlide(getElement(createPuzzles(settingId, [notation]), 0), line);
}

export const ROBOT_ADVENTURE: UnitDefinition = {
  slug: 'robot',
  titleId: 'Petualangan Robot',
  tier: 'core',
  skillIds: ['command-sequencing'],
  thumbnail: createPicture('robot_cheer'),
  homeIdea:
    'Jadilah robot di lantai berubin. Anak menyusun kartu panah menuju sebuah mainan, lalu Anda melangkah satu ubin untuk setiap panah.',
  activities: {
    directions: () => ({
      type: 'choice',
      thumbnail: createCollage(
        (['arrow_up', 'arrow_right', 'arrow_left', 'arrow_down'] as const).map(createPicture),
      ),
      introduction: [
        {
          visual: createPicture('robot_cheer'),
          speech: [createLineClip('Ini Robo. Ia berjalan mengikuti panah.')],
        },
        ...['.../.SG/... >', '.../GS./... <', '.G./.S./... ^', '.../.S./.G. v'].map((notation) =>
          createPuzzleSlide('garden', notation, 'Robo melangkah ke'),
        ),
      ],
      items: createPuzzles('garden', [
        '.../S.G/... _',
        '.S./.../.G. _',
        'SG./.../... _',
        '.../S../G.. _',
      ]).map(createDirectionItem),
    }),
    straight: () => ({
      ...buildProgramActivity(
        createPuzzles('garden', [
          '..../S.G./.... ____',
          '..../S..G/.... ____',
          '.S../..../.G.. ____',
        ]),
      ),
      introduction: [
        createPuzzleSlide('garden', '.../S.G/... >>', 'Satu panah untuk satu langkah.'),
      ],
    }),
    trails: () => ({
      type: 'match',
      thumbnail: createThumbnail('robot_idle', 'arrow_right'),
      introduction: [
        createPuzzleSlide('beach', 'S./.G >v', 'Untuk berbelok, pakai panah yang berbeda.'),
      ],
      items: createWindows(createPuzzles('beach', ['S./.G >v', 'S./.G v>']), 3).map((puzzles) => ({
        prompt: [createLineClip('Tarik garis dari jalan Robo ke panahnya.')],
        pairs: puzzles.map(({ grid, program }) => {
          const card = createProgramCard(program);
          // A square card leaves half of the width to the grids.
          const right = { ...card, visual: createCollage([card.visual], 1) };
          return {
            left: { ...right, visual: createRobotScene(grid, program), isSilent: true },
            right,
          };
        }),
      })),
    }),
    turns: () =>
      buildProgramActivity(
        createPuzzles('beach', ['S../.G./... ____', 'S../..G/... ____', 'S../.../.G. ____']),
      ),
    predict: () => ({
      type: 'choice',
      thumbnail: createThumbnail('robot_idle', 'kado'),
      items: createPuzzles('garden', ['S.#/..G/.#. >v>', 'S../..#/#G. vv>', '#.G/S../..# >>^']).map(
        (puzzle) => createPredictionItem(puzzle, ['pisang', 'payung']),
      ),
    }),
    moon: () =>
      buildProgramActivity(
        createPuzzles('moon', [
          'S.../..../..G. ____',
          'S.../...G/.... ____',
          '.S../..../...G ____',
        ]),
      ),
  },
};

export const AVOID_OBSTACLES: UnitDefinition = {
  slug: 'obstacles',
  titleId: 'Hindari Rintangan',
  tier: 'core',
  skillIds: ['route-planning'],
  thumbnail: createThumbnail('robot_idle', 'batu'),
  homeIdea:
    'Sebar bantal di lantai sebagai batu. Minta anak menyebutkan rencana jalannya ke pintu sebelum melangkah, lalu mencari satu jalan lain.',
  activities: {
    'first-step': () => ({
      type: 'choice',
      thumbnail: createPicture('batu'),
      introduction: [
        createPuzzleSlide(
          'garden',
          '.../S#G/... ^>>v',
          'Ada rintangan! Robo harus mencari jalan lain.',
        ),
      ],
      items: createPuzzles('garden', [
        'S#G./..../.... _',
        'S.../#.../G... _',
        '#.../S#G./.... _',
      ]).map(createDirectionItem),
    }),
    rocks: () =>
      buildProgramActivity(
        createPuzzles('garden', [
          '.../S#G/... ____',
          '.S./.#./.G. ____',
          'S#../..../#.G. ____',
          'S.#./#..G/.... ____',
        ]),
      ),
    'safe-route': () => ({
      type: 'choice',
      thumbnail: createPicture('kepiting'),
      items: createPuzzles('beach', ['S.#/#.G >v>', 'S#./..G v>>', 'S../.#G >>v']).map(
        createSafeRouteItem,
      ),
    }),
    finish: () => ({
      ...buildProgramActivity(
        createPuzzles('forest', [
          'S.#./#.../..#G >v______',
          'S#../.#.G/.... vv>_____',
          'S..#./.#.../...#G >>______',
        ]),
        'Panahnya belum lengkap. Ayo, lengkapi!',
      ),
      itemCount: 4,
    }),
    crabs: () => ({
      ...buildProgramActivity(
        createPuzzles('beach', [
          'S.#G/..../.#.. ________',
          '..#./S#.G/.... ________',
          'S#.../...#./.#..G ________',
        ]),
      ),
      itemCount: 4,
    }),
    moon: () => ({
      ...buildProgramActivity(
        createPuzzles('moon', [
          'S#.G./.#.#./..... ________',
          '.S#.G/#.#../....# ________',
          'S#.../...#G/.#.#. ________',
        ]),
      ),
      itemCount: 4,
    }),
  },
};

export const FIX_THE_STEPS: UnitDefinition = {
  slug: 'debugging',
  titleId: 'Perbaiki Langkah',
  tier: 'core',
  skillIds: ['sequence-debugging'],
  thumbnail: createThumbnail('robot_puzzled', 'program_fault'),
  homeIdea:
    'Peragakan kegiatan dengan satu langkah yang sengaja keliru, misalnya memakai sepatu sebelum kaus kaki. Minta anak menemukan dan memperbaikinya.',
  activities: {
    replace: () => ({
      ...buildProgramActivity(
        createPuzzles('garden', ['..#/S../..G >>^', '.#./S.#/#.G >^>', 'S#./.../#G. >>v']),
        REPLACE_LINE,
      ),
      introduction: [
        {
          visual: createPicture('robot_puzzled'),
          speech: [
            createLineClip(
              'Kadang ada panah yang keliru. Tidak apa-apa, kita bisa memperbaikinya.',
            ),
          ],
        },
      ],
    }),
    spot: () => ({
      type: 'choice',
      thumbnail: createPicture('robot_puzzled'),
      items: createPuzzles('forest', ['S.#/#.G/... >v<', 'S#./..G/... v^>', 'S../##G/... <>v']).map(
        createDiagnosisItem,
      ),
    }),
    extra: () =>
      buildProgramActivity(
        createPuzzles('beach', [
          '..../S.G./.... >>>',
          'S#../..G./.... v>>>',
          'S..#/.#G./.... >>vv',
        ]),
        'Panahnya kelebihan satu. Sentuh panah itu untuk menghapusnya.',
      ),
    missing: () => ({
      type: 'choice',
      thumbnail: createCollage([
        createPicture('arrow_right'),
        createRow(null),
        createPicture('arrow_down'),
      ]),
      items: createPuzzles('moon', ['S.#/#.G/... >_>', 'S#./.../#G. _>v', 'S#./.#./.G. vv_']).map(
        createDiagnosisItem,
      ),
    }),
    gaps: () => ({
      ...buildProgramActivity(
        createPuzzles('forest', [
          'S.#./#.../..#G >_>_v',
          'S#G./.#../...# v_>>_^',
          'S..#./##.../...#G >_v>_v',
        ]),
        'Panahnya belum lengkap. Ayo, lengkapi!',
      ),
      itemCount: 4,
    }),
    long: () => ({
      ...buildProgramActivity(
        createPuzzles('moon', [
          'S.#./#.../..#G >v>vv',
          'S#.../...#G/.#.#. v>>>>>v',
          'S#G./.#../...# v>>>^^',
        ]),
        REPLACE_LINE,
      ),
      itemCount: 4,
    }),
  },
};
