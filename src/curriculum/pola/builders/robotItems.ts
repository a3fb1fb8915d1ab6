import {
  createArrowCard,
  createCellLayer,
  createGridVisual,
} from '@/activities/sequence/program/programVisuals';
import {
  DIRECTIONS,
  findRoute,
  runProgram,
  type Program,
} from '@/activities/sequence/program/runProgram';
import { createLineClip, createWordClip } from '@/data/narration/clips';
import type { ActivityContent } from '@/types/activity';
import type { ChoiceItem } from '@/types/items/choice';
import type { Slide } from '@/types/items/item';
import type { Direction, ProgramGrid } from '@/types/items/sequence';
import type { CompositionVisual, Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { createPictureCard, getWordPicture } from '../../common/cards';
import { createComposition, createLayer } from '../../common/visuals';
import { createPatternVisual, createRowCard } from './patterns';
import type { Puzzle } from './robotPuzzles';

function getRoute(grid: ProgramGrid): Direction[] {
  const route = findRoute(grid, grid.startCell);
  if (!route) throw new Error(`goalCell [${grid.goalCell}] is unreachable`);
  return route;
}

/** The grid with the robot at its start, and the trail of `program`. */
export function createRobotScene(grid: ProgramGrid, program: Program = []): CompositionVisual {
  const visual = createGridVisual(
    grid,
    runProgram(grid, program).moves.map((move) => move.cell),
  );
  return {
    ...visual,
    layers: [...visual.layers, createCellLayer('robot_idle', grid.startCell, 1)],
  };
}

function createSolvedScene(grid: ProgramGrid): CompositionVisual {
  return createRobotScene(grid, getRoute(grid));
}

export function createProgramCard(program: Program) {
  return createRowCard(
    program.flatMap((direction) => (direction ? [createArrowCard(direction)] : [])),
  );
}

function createArrowRow(program: Program): Visual {
  return createPatternVisual(
    program.map((direction) => direction && createArrowCard(direction)),
    'line',
  );
}

/** A stimulus is wide and low, so the arrows go beside the scene. */
function addArrowsBeside(scene: CompositionVisual, program: Program): Visual {
  const { width, height, layers } = scene;
  const rowWidth = program.length * 86;
  const arrowLayer = createLayer(createArrowRow(program), [width + 14, 0, rowWidth, height]);
  return createComposition(width + 14 + rowWidth, height, [...layers, arrowLayer]);
}

/** The scene above `program`, with the trail that it leaves. */
export function createRobotSlide({ grid, program }: Puzzle, line: string): Slide {
  const { width, height, layers } = createRobotScene(grid, program);
  const arrowLayer = createLayer(createArrowRow(program), [0, height + 10, width, 90]);
  return {
    visual: createComposition(width, height + 100, [...layers, arrowLayer]),
    speech: [createLineClip(line), ...createProgramCard(program).speech],
  };
}

/** Without `line`, each prompt names the goal and asks for the arrows. */
export function buildProgramActivity(
  puzzles: readonly Puzzle[],
  line?: string,
): ActivityContent<'sequence'> {
  return {
    type: 'sequence',
    thumbnail: createSolvedScene(getElement(puzzles, 0).grid),
    items: puzzles.map(({ topic, grid, goalWord, program }) => ({
      variant: 'program',
      topic,
      prompt: line
        ? [createLineClip(line)]
        : [createLineClip('Susun panah untuk mengantar Robo ke'), createWordClip(goalWord)],
      grid,
      initialProgram: program,
    })),
  };
}

function createArrowOptions(answer: Direction, candidates: Program) {
  return {
    answer: createArrowCard(answer),
    distractors: candidates.flatMap((other) =>
      other && other !== answer ? [createArrowCard(other)] : [],
    ),
  };
}

export function createDirectionItem({ grid }: Puzzle): ChoiceItem {
  const direction = getElement(getRoute(grid), 0);
  return {
    topic: direction,
    prompt: [createLineClip('Robo harus melangkah ke mana dulu?')],
    stimulus: createRobotScene(grid),
    solvedStimulus: createSolvedScene(grid),
    ...createArrowOptions(direction, DIRECTIONS),
  };
}

/** The puzzle's obstacle cells hold `otherWords`, as destinations that the arrows do not reach. */
export function createPredictionItem(
  { topic, grid, goalWord, program }: Puzzle,
  otherWords: readonly string[],
): ChoiceItem {
  const otherLayers = grid.obstacleCells.map((cell, index) =>
    createCellLayer(getWordPicture(getElement(otherWords, index)).pictureKey, cell),
  );
  const createStimulus = (trailProgram: Program) => {
    const scene = createRobotScene({ ...grid, obstacleCells: [] }, trailProgram);
    return addArrowsBeside({ ...scene, layers: [...scene.layers, ...otherLayers] }, program);
  };
  return {
    topic,
    prompt: [
      ...createProgramCard(program).speech,
      createLineClip('Ikuti panahnya. Robo menemukan apa?'),
    ],
    stimulus: createStimulus([]),
    solvedStimulus: createStimulus(program),
    answer: createPictureCard(goalWord),
    distractors: otherWords.map(createPictureCard),
  };
}

/** The distractors are rotations of the route, so they fail only because of the obstacles. */
export function createSafeRouteItem({ topic, grid, program }: Puzzle): ChoiceItem {
  return {
    topic,
    prompt: [createLineClip('Urutan panah mana yang menghindari rintangan?')],
    stimulus: createRobotScene(grid),
    solvedStimulus: createRobotScene(grid, program),
    answer: createProgramCard(program),
    distractors: [1, 2].map((offset) =>
      createProgramCard([...program.slice(offset), ...program.slice(0, offset)]),
    ),
  };
}

/** Asks for the arrow that `program` lacks or, if it has no gap, for its wrong arrow. */
export function createDiagnosisItem({ topic, grid, program }: Puzzle): ChoiceItem {
  const route = getRoute(grid);
  const faultIndex = program.findIndex((direction, index) => direction !== route[index]);
  const wrongDirection = program[faultIndex];
  return {
    topic,
    prompt: wrongDirection
      ? [...createProgramCard(program).speech, createLineClip('Panah mana yang keliru?')]
      : [createLineClip('Panah mana yang hilang?')],
    stimulus: addArrowsBeside(createSolvedScene(grid), program),
    solvedStimulus: addArrowsBeside(createSolvedScene(grid), route),
    ...(wrongDirection
      ? createArrowOptions(wrongDirection, program)
      : createArrowOptions(getElement(route, faultIndex), DIRECTIONS)),
  };
}
