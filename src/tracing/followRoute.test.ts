import { generateMaze, getAncestry, getCellCenter, getMazeWalls, solveMaze } from '@/geometry/maze';
import { generateCrossingRoads, generateWindingRoad } from '@/geometry/pathPuzzle';
import { getSegmentDistance, resamplePolyline } from '@/geometry/polyline';
import { createRange } from '@/utils/array';
import { createRandom } from '@/utils/random';
import { addDrift, addJitter } from '../../test/inkGenerators';
import { followRoute, isAtGoal } from './followRoute';
import { createMazeRoute, createRoadRoute, findPathToGoal, getRoadPoints } from './route';

const SEEDS = createRange(1, 15);

function dragPointer(route, pointerPath, startIndex = 0) {
  return pointerPath.reduce(
    (nodeIndex, point, index) =>
      followRoute(route, nodeIndex, pointerPath[index - 1] ?? point, point),
    startIndex,
  );
}

describe.each([3, 4, 5, 6])('a maze of size %i', (size) => {
  const mazes = SEEDS.map((seed) => generateMaze(size, createRandom(seed)));

  test('depends only on its seed, and has one route between any two cells', () => {
    expect(generateMaze(size, createRandom(1))).toEqual(mazes[0]);
    expect(new Set(mazes.map(({ parentIndexes }) => parentIndexes.join())).size).toBeGreaterThan(8);
    // All edges of the grid, less a spanning tree, the entrance and the exit.
    const expectedWallCount = 2 * size * (size + 1) - (size * size - 1) - 2;
    for (const maze of mazes) expect(getMazeWalls(maze)).toHaveLength(expectedWallCount);
  });

  test('is solved by a fast finger that misses the cell centers', () => {
    const random = createRandom(size);
    for (const maze of mazes) {
      const route = createMazeRoute(maze);
      const centers = solveMaze(maze).map((cellIndex) => getCellCenter(maze, cellIndex));
      const pointerPath = [route.points[0], ...centers, route.points[route.goalIndex]];
      const nodeIndex = dragPointer(route, addJitter(pointerPath, 0.3 / size, random));
      expect(isAtGoal(route, nodeIndex)).toBe(true);
    }
  });

  test('has no node, and so no ink, near a wall', () => {
    for (const maze of mazes.slice(0, 5)) {
      const walls = getMazeWalls(maze);
      const clearances = createMazeRoute(maze).points.map((point) =>
        Math.min(...walls.map(([from, to]) => getSegmentDistance(point, from, to))),
      );
      expect(Math.min(...clearances)).toBeCloseTo(0.5 / size);
    }
  });

  test('can be solved from the end of every side branch', () => {
    const route = createMazeRoute(mazes[0]);
    const leafIndexes = [...route.points.keys()].filter(
      (index) => route.neighborIndexes[index].length === 1,
    );
    expect(leafIndexes.length).toBeGreaterThan(2);
    for (const leafIndex of leafIndexes) {
      const pointerPath = findPathToGoal(route, leafIndex).map((index) => route.points[index]);
      expect(isAtGoal(route, dragPointer(route, pointerPath, leafIndex))).toBe(true);
    }
  });
});

test.each([10, 0.1, 0.005])('a swipe with events %d apart stops at a wall', (eventSpacing) => {
  // The corridor runs right along row 0, left along row 1 and right along row 2.
  const route = createMazeRoute({ size: 3, parentIndexes: [-1, 0, 1, 4, 5, 2, 3, 6, 7] });
  for (const end of [[1 / 6, 1.2], route.points[route.goalIndex]]) {
    const nodeIndex = dragPointer(route, resamplePolyline([route.points[0], end], eventSpacing));
    const trail = getAncestry(route.parentIndexes, nodeIndex).map((index) => route.points[index]);
    expect(Math.max(...trail.map(([, y]) => y))).toBeCloseTo(1 / 6);
  }
});

test('a winding road accepts a drifting finger but no shortcut', () => {
  for (const random of SEEDS.map(createRandom)) {
    const route = createRoadRoute(generateWindingRoad(random(2, 4), random), 0.1);
    expect(isAtGoal(route, dragPointer(route, addDrift(route.points, 0.06, random)))).toBe(true);
    expect(isAtGoal(route, dragPointer(route, [route.points[0], route.points.at(-1)]))).toBe(false);
  }
});

test('a finger that turns onto a crossing road leaves the character behind', () => {
  const [road, otherRoad] = generateCrossingRoads(2, 1, createRandom(1));
  const route = createRoadRoute(road, 0.1);
  const pointerPath = [
    ...route.points.filter(([, y]) => y < 0.5),
    ...getRoadPoints(otherRoad).filter(([, y]) => y >= 0.5),
  ];
  expect(isAtGoal(route, dragPointer(route, pointerPath))).toBe(false);
  expect(isAtGoal(route, dragPointer(route, route.points))).toBe(true);
});
