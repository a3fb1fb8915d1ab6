import { createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { buildPatternTrace } from '../builders/patterns';
import { buildCrossingRoadTrace, buildMazeTrace, buildWindingRoadTrace } from '../builders/routes';

export const BASIC_STROKES: UnitDefinition = {
  slug: 'lines',
  titleId: 'Garis dan Lengkung',
  tier: 'free',
  skillIds: ['basic-strokes'],
  thumbnail: createPicture('pelangi'),
  homeIdea:
    'Tuang tepung tipis-tipis di nampan. Ajak anak menggambar hujan, jalan, dan bola dengan telunjuknya.',
  activities: {
    rain: () => buildPatternTrace('hujan', ['verticals', 'unevenVerticals']),
    road: () => buildPatternTrace('mobil', ['horizontals', 'shortHorizontals']),
    slide: () => buildPatternTrace('perosotan', ['rightDiagonal', 'leftDiagonals']),
    rainbow: () => buildPatternTrace('pelangi', ['nestedArches', 'cup']),
    ball: () => buildPatternTrace('bola', ['circle', 'smallCircles']),
    window: () => buildPatternTrace('jendela', ['crossedSquare', 'triangle']),
  },
};

export const PATTERNS: UnitDefinition = {
  slug: 'patterns',
  titleId: 'Zigzag dan Ombak',
  tier: 'core',
  skillIds: ['prewriting-patterns'],
  thumbnail: createPicture('ombak'),
  homeIdea:
    'Ikat pita pada sendok kayu. Ayunkan bersama di udara membentuk zigzag, ombak, dan putaran.',
  activities: {
    zigzags: () => buildPatternTrace('gunung', ['largeZigzag', 'verticalZigzag']),
    corners: () => buildPatternTrace('kucing', ['stairs', 'squareWave']),
    waves: () => buildPatternTrace('perahu', ['wave', 'verticalWave']),
    arches: () => buildPatternTrace('katak', ['arches', 'cups']),
    loops: () => buildPatternTrace('lebah', ['upperLoops', 'lowerLoops']),
    spirals: () => buildPatternTrace('siput', ['spiral', 'figureEight']),
  },
};

export const PATHS: UnitDefinition = {
  slug: 'paths',
  titleId: 'Ikuti Jalan',
  tier: 'core',
  skillIds: ['path-following'],
  thumbnail: createPicture('bus'),
  homeIdea:
    'Gambar jalan berkelok di kardus bekas. Minta anak menjalankan mobil mainan tanpa keluar dari jalan.',
  activities: {
    wide: (random) => buildWindingRoadTrace('bus', { crossingCount: 1, roadWidth: 0.2 }, random),
    bends: (random) =>
      buildWindingRoadTrace('perahu', { crossingCount: 2, roadWidth: 0.16 }, random),
    winding: (random) =>
      buildWindingRoadTrace('kepiting', { crossingCount: 3, roadWidth: 0.12 }, random),
    narrow: (random) =>
      buildWindingRoadTrace('roket', { crossingCount: 4, roadWidth: 0.09 }, random),
    'two-roads': (random) =>
      buildCrossingRoadTrace('burung', { roadCount: 2, rowCount: 3 }, random),
    'three-roads': (random) =>
      buildCrossingRoadTrace('monyet', { roadCount: 3, rowCount: 3 }, random),
  },
};

export const MAZES: UnitDefinition = {
  slug: 'mazes',
  titleId: 'Labirin',
  tier: 'core',
  skillIds: ['maze-solving'],
  thumbnail: createPicture('kelinci'),
  homeIdea:
    'Susun sedotan di lantai menjadi labirin. Minta anak mendorong mobil mainan sampai ke pintu keluar.',
  activities: {
    'size-3': () => buildMazeTrace('kelinci', [3]),
    'size-3-4': () => buildMazeTrace('kucing', [3, 4]),
    'size-4': () => buildMazeTrace('lumba_lumba', [4]),
    'size-5': () => buildMazeTrace('lebah', [5]),
    'size-5-6': () => buildMazeTrace('kepiting', [5, 6]),
    'size-6': () => buildMazeTrace('roket', [6]),
  },
};
