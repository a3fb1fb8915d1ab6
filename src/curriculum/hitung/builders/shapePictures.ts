import type { ShapeId } from '@/data/shapes';
import { createCirclePolygon } from '@/geometry/polygon';
import { colors } from '@/theme/tokens';
import type { Point } from '@/types/geometry';
import type { DrawingPath, DrawingVisual } from '@/types/visual';
import { createRoundedBox } from '../../common/math/parts';
import { createDrawing } from '../../common/visuals';

export type PlaneShapeId = Extract<ShapeId, 'circle' | 'triangle' | 'square' | 'rectangle'>;

interface ShapeRegion {
  shapeId: PlaneShapeId;
  polygon: readonly Point[];
}

export interface ShapePicture {
  backdrop: DrawingVisual;
  regions: readonly ShapeRegion[];
}

function createCircle(x: number, y: number, radius: number): ShapeRegion {
  return { shapeId: 'circle', polygon: createCirclePolygon([x, y], radius) };
}

function createTriangle(...polygon: [Point, Point, Point]): ShapeRegion {
  return { shapeId: 'triangle', polygon };
}

function createBox(x: number, y: number, width: number, height = width): ShapeRegion {
  const [right, bottom] = [x + width, y + height];
  const polygon: Point[] = [
    [x, y],
    [right, y],
    [right, bottom],
    [x, bottom],
  ];
  return { shapeId: width === height ? 'square' : 'rectangle', polygon };
}

function createBackdrop(groundColor: string, woodPath?: string): DrawingVisual {
  const paths: DrawingPath[] = [
    ...createRoundedBox(320, 290, { fill: '#E3F4FD' }).paths,
    { d: 'M2 246Q160 226 318 246V276q0 12 -12 12H14q-12 0 -12 -12Z', fill: groundColor },
  ];
  if (woodPath) paths.push({ d: woodPath, stroke: colors.wood, strokeWidth: 7 });
  return createDrawing(320, 290, paths);
}

const GRASS = '#BFE5A0';
const ROAD = '#CBD2D9';

/** A house, a truck, a robot, a rocket and a train. None mixes squares with other rectangles. */
export function createShapePictures(): ShapePicture[] {
  return [
    {
      backdrop: createBackdrop(GRASS, 'M46 220V254M272 220V254'),
      regions: [
        createBox(105, 145, 110),
        createTriangle([85, 145], [235, 145], [160, 55]),
        createTriangle([8, 228], [84, 228], [46, 120]),
        createCircle(272, 186, 38),
        createCircle(270, 48, 34),
      ],
    },
    {
      backdrop: createBackdrop(ROAD, 'M30 198H296'),
      regions: [
        createBox(16, 92, 184, 102),
        createBox(206, 130, 102, 64),
        createCircle(62, 232, 33),
        createCircle(146, 232, 33),
        createCircle(258, 232, 33),
        createCircle(268, 50, 34),
      ],
    },
    {
      backdrop: createBackdrop(
        ROAD,
        'M60 150Q85 190 112 176M260 150Q235 190 208 176M135 245V274H118M185 245V274H202',
      ),
      regions: [
        createTriangle([118, 68], [202, 68], [160, 6]),
        createBox(122, 68, 76),
        createBox(108, 148, 104),
        createCircle(52, 130, 33),
        createCircle(268, 130, 33),
      ],
    },
    {
      backdrop: createBackdrop(GRASS),
      regions: [
        createBox(124, 88, 72, 160),
        createTriangle([118, 88], [202, 88], [160, 10]),
        createTriangle([124, 156], [124, 248], [44, 226]),
        createTriangle([196, 156], [196, 248], [276, 226]),
        createCircle(54, 70, 36),
        createCircle(268, 96, 33),
      ],
    },
    {
      backdrop: createBackdrop(GRASS, 'M60 180H260M8 268H312'),
      regions: [
        createBox(14, 108, 88),
        createBox(116, 108, 88),
        createBox(218, 108, 88),
        createTriangle([22, 42], [94, 42], [58, 108]),
        createCircle(58, 230, 33),
        createCircle(160, 230, 33),
        createCircle(262, 230, 33),
      ],
    },
  ];
}
