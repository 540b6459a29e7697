// The drawings that show the reel from the side: tape, rim and turns.
import { getAxialCableField } from '../fields';
import { FLANGE_THICKNESS, type ReelLayout } from './reel-layout';
import {
  buildArrow,
  buildRectPath,
  buildTurnsPath,
  type Callout,
  type Scene,
  type Shape,
} from './scene';

const ARROW_OFFSET = 14;
const LABEL_OFFSET = 12;
const CABLE_SAMPLES = { labelled: { width: 26, gap: 24 }, plain: { width: 17, gap: 7 } };

type Label = NonNullable<Callout['label']>['name'];

function buildDrum({ left, width, centerY, flangeRadius, coreRadius }: ReelLayout): Shape[] {
  const buildFlange = (x: number): string =>
    buildRectPath(
      { x, y: centerY - flangeRadius, width: FLANGE_THICKNESS, height: 2 * flangeRadius },
      3,
    );
  return [
    {
      path: buildRectPath({ x: left, y: centerY - coreRadius, width, height: 2 * coreRadius }),
      fill: 'sunken',
      stroke: 'edge',
    },
    { path: buildFlange(left - FLANGE_THICKNESS) + buildFlange(left + width), fill: 'edge' },
    // The spindle hole, drawn so that it is not mistaken for the core.
    ...[left - FLANGE_THICKNESS, left + width].map((x): Shape => ({
      path: buildRectPath({
        x,
        y: centerY - coreRadius / 4,
        width: FLANGE_THICKNESS,
        height: coreRadius / 2,
      }),
      fill: 'card',
      stroke: 'edge',
    })),
  ];
}

function buildWinding(layout: ReelLayout, isFlat: boolean, topLayerFraction: number): Shape {
  const { left, width, centerY, outerRadius, coreRadius, turnWidth, turnHeight } = layout;
  const columnCount = Math.round(width / turnWidth);
  const rowCount = Math.round((outerRadius - coreRadius) / turnHeight);
  const cell = { width: width / columnCount, height: (outerRadius - coreRadius) / rowCount };
  let path = '';
  for (let row = 0; row < rowCount; row += 1) {
    const turnCount =
      row === 0 ? Math.max(1, Math.round(columnCount * topLayerFraction)) : columnCount;
    const radius = outerRadius - row * cell.height;
    for (const y of [centerY - radius, centerY + radius - cell.height]) {
      path += buildTurnsPath({ x: left, y, ...cell }, turnCount, isFlat);
    }
  }
  return { path, fill: 'cable', stroke: 'card', strokeWidth: 0.6 };
}

/** The enlarged cross-section of the cable, left of the reel. */
function buildCableSample({ left, centerY, hasLabels }: ReelLayout, isFlat: boolean): Scene {
  const { width, gap } = hasLabels ? CABLE_SAMPLES.labelled : CABLE_SAMPLES.plain;
  const x = left - FLANGE_THICKNESS - gap - width;
  const bottom = centerY + 8;
  const height = isFlat ? width * 0.55 : width;
  const box = { x, y: bottom - height, width, height };
  const callouts: Callout[] = [
    {
      field: getAxialCableField(isFlat),
      ...buildArrow('horizontal', { x, y: bottom + 8 }, width),
      label: { name: 'cable', x: x + width / 2, y: bottom + 23, anchor: 'middle' },
    },
  ];
  if (isFlat)
    callouts.push({
      field: 'cableThickness',
      ...buildArrow('vertical', { x: x - 10, y: box.y }, height),
    });
  return {
    background: [],
    foreground: [{ path: buildRectPath(box, isFlat ? 5 : Infinity), fill: 'cable' }],
    callouts,
  };
}

/** A diameter right of the reel, with extension lines to the surface that it measures. */
function buildDiameter(
  { left, width, centerY }: ReelLayout,
  field: Callout['field'],
  name: Label,
  radius: number,
): Scene {
  const x = left + width + FLANGE_THICKNESS + ARROW_OFFSET;
  const path = [centerY - radius, centerY + radius]
    .map((y) => `M${left + width / 2} ${y}H${x + 6}`)
    .join('');
  return {
    background: [{ path, stroke: 'text', isDashed: true }],
    foreground: [],
    callouts: [
      {
        field,
        ...buildArrow('vertical', { x, y: centerY - radius }, 2 * radius),
        label: { name, x: x + LABEL_OFFSET, y: centerY, anchor: 'start' },
      },
    ],
  };
}

function buildTopCallout(
  { left, centerY, flangeRadius }: ReelLayout,
  field: Callout['field'],
  name: Label,
  length: number,
): Callout {
  const y = centerY - flangeRadius - 7;
  return {
    field,
    ...buildArrow('horizontal', { x: left, y }, length),
    label: { name, x: left + length / 2, y: y - 15, anchor: 'middle' },
  };
}

function mergeScenes(...scenes: Partial<Scene>[]): Scene {
  return {
    background: scenes.flatMap((scene) => scene.background ?? []),
    foreground: scenes.flatMap((scene) => scene.foreground ?? []),
    callouts: scenes.flatMap((scene) => scene.callouts ?? []),
  };
}

function buildWoundReel(layout: ReelLayout, isFlat: boolean, topLayerFraction: number): Scene {
  const { left, width, centerY, coreRadius } = layout;
  const coreArrowX = left + width / 2 - 22;
  const coreCallout: Callout = {
    field: 'coreDiameter',
    ...buildArrow('vertical', { x: coreArrowX, y: centerY - coreRadius }, 2 * coreRadius),
    label: { name: 'core', x: coreArrowX + LABEL_OFFSET, y: centerY, anchor: 'start' },
  };
  return mergeScenes(
    {
      background: [...buildDrum(layout), buildWinding(layout, isFlat, topLayerFraction)],
      callouts: [coreCallout, buildTopCallout(layout, 'width', 'width', width)],
    },
    buildCableSample(layout, isFlat),
  );
}

export function buildDimensionsScene(
  layout: ReelLayout,
  isFlat: boolean,
  topLayerFraction = 1,
): Scene {
  return mergeScenes(
    buildWoundReel(layout, isFlat, topLayerFraction),
    buildDiameter(layout, 'outerDiameter', 'outer', layout.outerRadius),
  );
}

export function buildRimScene(layout: ReelLayout, isFlat: boolean, topLayerFraction = 1): Scene {
  const { left, width, centerY, flangeRadius, outerRadius } = layout;
  const x = left - FLANGE_THICKNESS - ARROW_OFFSET;
  const rimY = centerY - flangeRadius;
  const gap = flangeRadius - outerRadius;
  return mergeScenes(
    buildWoundReel(layout, isFlat, topLayerFraction),
    buildDiameter(layout, 'flangeDiameter', 'flange', flangeRadius),
    {
      background: [
        {
          path: [rimY, rimY + gap].map((y) => `M${x - 6} ${y}H${left + width / 2}`).join(''),
          stroke: 'text',
          isDashed: true,
        },
      ],
      callouts: [
        {
          field: 'rimGap',
          ...buildArrow('vertical', { x, y: rimY }, gap),
          label: { name: 'gap', x: x + 6, y: rimY - 15, anchor: 'end' },
        },
      ],
    },
  );
}

export function buildTurnsScene(layout: ReelLayout, isFlat: boolean, turnCount = 6): Scene {
  const { left, width, centerY, coreRadius, turnWidth, turnHeight } = layout;
  const drawnCount = Math.min(Math.ceil(turnCount), Math.floor(width / turnWidth));
  const radius = coreRadius + turnHeight;
  const firstTurn = { x: left, y: centerY - radius, width: turnWidth, height: 2 * radius };
  const path = buildTurnsPath(firstTurn, drawnCount, isFlat);
  return mergeScenes(
    {
      background: [...buildDrum(layout), { path, fill: 'cable', stroke: 'card' }],
      callouts: [buildTopCallout(layout, 'turnCount', 'turns', drawnCount * turnWidth)],
    },
    buildDiameter(layout, 'coreDiameter', 'core', coreRadius),
    buildCableSample(layout, isFlat),
  );
}
