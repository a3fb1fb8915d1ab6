import { createLineClip } from '@/data/narration/clips';
import type { PictureKey } from '@/data/pictureKeys.generated';
import { generateCrossingRoads, generateWindingRoad } from '@/geometry/pathPuzzle';
import type { ActivityContent } from '@/types/activity';
import type { RouteTraceItem, Terrain } from '@/types/items/trace';
import { getCyclicElement, getElement } from '@/utils/array';
import { shuffleElements, type Random } from '@/utils/random';
import { pickDistractors } from '../../common/sampling';
import { createPicture } from '../../common/visuals';

const MEADOW: Terrain = {
  backgroundKey: 'trace_terrain_meadow',
  roadColor: '#FFF3D6',
  wallColor: '#3F8F45',
  inkColor: '#FF8F1F',
};
const SEA: Terrain = {
  backgroundKey: 'trace_terrain_sea',
  roadColor: '#E6F8FF',
  wallColor: '#1F6FB8',
  inkColor: '#F2705F',
};
const BEACH: Terrain = {
  backgroundKey: 'trace_terrain_beach',
  roadColor: '#FFFBEF',
  wallColor: '#A8703A',
  inkColor: '#1FB0A3',
};
const SPACE: Terrain = {
  backgroundKey: 'trace_terrain_space',
  roadColor: '#F0ECFF',
  wallColor: '#8B6FE6',
  inkColor: '#F2705F',
};

function defineJourney(
  characterKey: PictureKey,
  goalKey: PictureKey,
  terrain: Terrain,
  prompt: string,
) {
  return {
    character: createPicture(characterKey),
    goal: createPicture(goalKey),
    terrain,
    prompt: [createLineClip(prompt)],
    explanation: [createLineClip('Hore, sudah sampai!')],
    topic: terrain.backgroundKey,
  };
}

const JOURNEYS = [
  defineJourney('kelinci', 'wortel', MEADOW, 'Antar kelinci ke wortel.'),
  defineJourney('monyet', 'pisang', MEADOW, 'Antar monyet ke pisang.'),
  defineJourney('lebah', 'bunga', MEADOW, 'Bantu lebah terbang ke bunga.'),
  defineJourney('burung', 'sarang', MEADOW, 'Antar burung ke sarangnya.'),
  defineJourney('bus', 'sekolah', MEADOW, 'Antar bus ke sekolah.'),
  defineJourney('kucing', 'ikan', MEADOW, 'Antar kucing ke ikan.'),
  defineJourney('perahu', 'pulau', SEA, 'Antar perahu ke pulau.'),
  defineJourney('lumba_lumba', 'bola', SEA, 'Antar lumba-lumba ke bola.'),
  defineJourney('kepiting', 'kerang', BEACH, 'Antar kepiting ke kerang.'),
  defineJourney('roket', 'bulan', SPACE, 'Antar roket ke bulan.'),
];

/** Mazes of this size and larger take long enough that three make an activity. */
const LARGE_MAZE_SIZE = 5;

function createRouteContent(thumbnailKey: PictureKey, items: readonly RouteTraceItem[]) {
  return { type: 'trace', thumbnail: createPicture(thumbnailKey), items } as const;
}

export function buildMazeTrace(
  thumbnailKey: PictureKey,
  sizes: readonly number[],
): ActivityContent {
  const items = JOURNEYS.map((journey, index): RouteTraceItem => ({
    ...journey,
    variant: 'maze',
    size: getCyclicElement(sizes, index),
  }));
  const itemCount = Math.max(...sizes) >= LARGE_MAZE_SIZE ? 3 : undefined;
  return { ...createRouteContent(thumbnailKey, items), itemCount };
}

export function buildWindingRoadTrace(
  thumbnailKey: PictureKey,
  { crossingCount, roadWidth }: { crossingCount: number; roadWidth: number },
  random: Random,
): ActivityContent {
  return createRouteContent(
    thumbnailKey,
    JOURNEYS.map((journey) => ({
      ...journey,
      variant: 'road',
      road: generateWindingRoad(crossingCount, random),
      roadWidth,
      distractors: [],
    })),
  );
}

export function buildCrossingRoadTrace(
  thumbnailKey: PictureKey,
  { roadCount, rowCount }: { roadCount: number; rowCount: number },
  random: Random,
): ActivityContent {
  const journeys = JOURNEYS.filter(({ terrain }) => terrain === MEADOW);
  return createRouteContent(
    thumbnailKey,
    journeys.map((journey) => {
      const roads = shuffleElements(generateCrossingRoads(roadCount, rowCount, random), random);
      return {
        ...journey,
        variant: 'road',
        road: getElement(roads, 0),
        roadWidth: 0.09,
        distractors: pickDistractors(journeys, journey, roadCount - 1, random).map(
          ({ character, goal }, index) => ({ character, goal, road: getElement(roads, index + 1) }),
        ),
      };
    }),
  );
}
