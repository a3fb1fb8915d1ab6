import type { ColorId } from '@/data/colors';
import type { PatternId } from '@/data/glyphs/patterns';
import { createLineClip } from '@/data/narration/clips';
import type { PictureKey } from '@/data/pictureKeys.generated';
import type { ActivityContent } from '@/types/activity';
import type { PictureVisual } from '@/types/visual';
import { createPicture } from '../../common/visuals';
import { createStrokeContent, getInkColors, getStartHint } from './traceContent';

type PatternScene = readonly [
  sceneKey: PictureKey,
  prompt: string,
  colorIds: ColorId[],
  character?: PictureVisual,
];

/** Noto's animals and vehicles face left, and patterns run to the right. */
function createMirroredPicture(pictureKey: PictureKey): PictureVisual {
  return { ...createPicture(pictureKey), isMirrored: true };
}

// prettier-ignore
const PATTERN_SCENES: Record<PatternId, PatternScene> = {
  verticals: ['trace_verticals', 'Turunkan hujan untuk bunga.', ['blue']],
  unevenVerticals: ['trace_uneven_verticals', 'Tarik tali balon ke bawah.', ['red', 'purple', 'orange']],
  horizontals: ['trace_horizontals', 'Jalankan mobil sampai ujung jalan.', ['orange'], createMirroredPicture('mobil')],
  shortHorizontals: ['trace_short_horizontals', 'Buat tangga untuk memetik mangga.', ['brown']],
  rightDiagonal: ['trace_right_diagonal', 'Ayo meluncur di perosotan.', ['orange'], createPicture('boneka')],
  leftDiagonals: ['trace_left_diagonals', 'Tarik benang layang-layang.', ['red', 'purple']],
  nestedArches: ['trace_nested_arches', 'Ayo buat pelangi.', ['red', 'yellow', 'green']],
  cup: ['trace_cup', 'Buat mangkuk untuk buah.', ['blue']],
  circle: ['trace_circle', 'Buat bola yang bulat.', ['red']],
  smallCircles: ['trace_small_circles', 'Buat dua roda mobil.', ['black']],
  crossedSquare: ['trace_crossed_square', 'Ayo buat jendela.', ['brown']],
  triangle: ['trace_triangle', 'Ayo dirikan tenda.', ['orange']],
  largeZigzag: ['trace_large_zigzag', 'Naik gunung, lalu turun.', ['green'], createMirroredPicture('kambing')],
  verticalZigzag: ['trace_vertical_zigzag', 'Buat kilat di langit.', ['yellow']],
  stairs: ['trace_stairs', 'Bantu kucing turun tangga.', ['brown'], createMirroredPicture('kucing')],
  squareWave: ['trace_square_wave', 'Bantu semut berjalan di atas tembok.', ['red'], createMirroredPicture('semut')],
  wave: ['trace_wave', 'Bawa perahu mengikuti ombak.', ['blue'], createPicture('perahu')],
  verticalWave: ['trace_vertical_wave', 'Bantu ular pulang ke lubangnya.', ['brown'], createPicture('ular')],
  arches: ['trace_arches', 'Bantu katak melompat.', ['green'], createPicture('katak')],
  cups: ['trace_cups', 'Bantu monyet berayun.', ['green'], createMirroredPicture('monyet')],
  upperLoops: ['trace_upper_loops', 'Bantu lebah terbang ke bunga.', ['orange'], createMirroredPicture('lebah')],
  lowerLoops: ['trace_lower_loops', 'Bawa pesawat berputar di langit.', ['purple'], createPicture('pesawat')],
  spiral: ['trace_spiral', 'Buat rumah siput. Putar ke dalam.', ['brown']],
  figureEight: ['trace_figure_eight', 'Ayo balapan satu putaran.', ['orange'], createPicture('mobil')],
};

/** Each pattern with the pencil, then each again without it. */
export function buildPatternTrace(
  thumbnailKey: PictureKey,
  patternIds: readonly PatternId[],
): ActivityContent {
  return createStrokeContent(
    createPicture(thumbnailKey),
    [...patternIds, ...patternIds].map((patternId, index) => {
      const [sceneKey, prompt, colorIds, character] = PATTERN_SCENES[patternId];
      return {
        variant: 'pattern',
        patternId,
        sceneKey,
        character,
        guideLevel: index < patternIds.length ? 'full' : 'dotted',
        inkColors: getInkColors(...colorIds),
        prompt: [createLineClip(prompt), ...getStartHint(index)],
      };
    }),
  );
}
