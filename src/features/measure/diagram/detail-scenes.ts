// The close-up drawings of a few turns: the top layer, and the distance across turns.
import { buildArrow, buildRectPath, buildTurnsPath, type Scene, type Size } from './scene';

export const TOP_LAYER_SCENE_SIZE: Size = { width: 116, height: 56 };
export const ACROSS_TURNS_SCENE_SIZE: Size = { width: 248, height: 40 };

const TURNS_PER_LAYER = 8;
const TURN_SIZE = 13;
const FLANGE_WIDTH = 6;
const CORE_HEIGHT = 8;
const MAX_DRAWN_TURN_COUNT = 30;
const ARROW_MARGIN = 4;
const ARROW_HEIGHT = 16;

/** The upper half of a winding, whose top layer is `fraction` full. */
export function buildTopLayerScene(fraction: number, isFlat: boolean): Scene {
  const { width, height } = TOP_LAYER_SCENE_SIZE;
  const coreTop = height - CORE_HEIGHT;
  const drumPath =
    buildRectPath({ x: 0, y: 0, width: FLANGE_WIDTH, height }, 3) +
    buildRectPath({ x: width - FLANGE_WIDTH, y: 0, width: FLANGE_WIDTH, height }, 3) +
    buildRectPath({ x: 0, y: coreTop, width, height: CORE_HEIGHT }, 3);
  const layerPaths = [1, 1, fraction].map((layerFraction, layerIndex) =>
    buildTurnsPath(
      {
        x: FLANGE_WIDTH,
        y: coreTop - (layerIndex + 1) * TURN_SIZE,
        width: TURN_SIZE,
        height: TURN_SIZE,
      },
      layerFraction * TURNS_PER_LAYER,
      isFlat,
    ),
  );
  return {
    background: [
      { path: drumPath, fill: 'edge' },
      { path: layerPaths.join(''), fill: 'cable', stroke: 'sunken' },
    ],
    foreground: [],
    callouts: [],
  };
}

export function buildAcrossTurnsScene(turnCount: number, isFlat: boolean): Scene {
  const { width, height } = ACROSS_TURNS_SCENE_SIZE;
  const drawnCount = Math.min(turnCount, MAX_DRAWN_TURN_COUNT);
  const turnWidth = Math.min(height - ARROW_HEIGHT, (width - 2 * ARROW_MARGIN) / drawnCount);
  const x = (width - drawnCount * turnWidth) / 2;
  const firstTurn = {
    x,
    y: ARROW_HEIGHT,
    width: turnWidth,
    height: isFlat ? turnWidth / 2 : turnWidth,
  };
  return {
    background: [
      { path: buildTurnsPath(firstTurn, drawnCount, isFlat), fill: 'cable', stroke: 'card' },
    ],
    foreground: [],
    callouts: [
      {
        field: 'width',
        ...buildArrow('horizontal', { x, y: ARROW_HEIGHT / 2 }, drawnCount * turnWidth),
      },
    ],
  };
}
