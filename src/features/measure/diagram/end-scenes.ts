// The drawings that show the reel end-on: marks and weight.
import {
  buildCirclePath,
  buildRectPath,
  type Callout,
  hasRoomForLabels,
  type Point,
  type Scene,
  type Shape,
  type Size,
} from './scene';

const CABLE_THICKNESS = 12;
const LABEL_HEIGHT = 24;
const SCALE_HEIGHT = 14;
const HIGHLIGHT_PADDING = 5;

function buildReelEnd(center: Point, radius: number, hasCable: boolean): Shape[] {
  const winding: Shape[] = [
    { path: buildCirclePath(center, radius * 0.82), fill: 'cable' },
    {
      path: buildCirclePath(center, radius * 0.66) + buildCirclePath(center, radius * 0.5),
      stroke: 'sunken',
    },
  ];
  return [
    { path: buildCirclePath(center, radius), fill: 'sunken', stroke: 'edge', strokeWidth: 2 },
    ...(hasCable ? winding : []),
    { path: buildCirclePath(center, radius * 0.34), fill: 'card', stroke: 'edge' },
    { path: buildCirclePath(center, radius * 0.12), fill: 'text' },
  ];
}

function buildCable(start: Point, length: number): Shape {
  return {
    path: buildRectPath(
      { x: start.x, y: start.y - CABLE_THICKNESS / 2, width: length, height: CABLE_THICKNESS },
      3,
    ),
    fill: 'cable',
  };
}

export function buildMarksScene({ width, height }: Size): Scene {
  const overhang = hasRoomForLabels({ width, height }) ? 88 : 44;
  const radius = Math.min(height / 2 - 4, width / 2 - overhang);
  const center = { x: width / 2, y: height / 2 };
  const tailLength = radius + overhang - 4;
  const outerMark = {
    x: center.x + radius + overhang / 2,
    y: center.y - radius * 0.82 + CABLE_THICKNESS / 2,
  };
  const innerMark = {
    x: center.x - radius - overhang / 2,
    y: center.y + radius * 0.34 + CABLE_THICKNESS / 2,
  };

  const buildPrint = ({ x, y }: Point): Shape => ({
    path: [-9, -3, 3, 9].map((offset) => `M${x + offset} ${y - 3}v6`).join(''),
    stroke: 'card',
    strokeWidth: 3,
  });
  const buildCallout = (
    field: 'outerMark' | 'innerMark',
    { x, y }: Point,
    labelOffset: number,
  ): Callout => ({
    field,
    box: { x: x - 22, y: y - 13, width: 44, height: 26 },
    label: { name: field, x, y: y + labelOffset, anchor: 'middle' },
  });

  return {
    background: buildReelEnd(center, radius, true),
    foreground: [
      buildCable({ x: center.x, y: outerMark.y }, tailLength),
      buildCable({ x: center.x - tailLength, y: innerMark.y }, tailLength),
      buildPrint(outerMark),
      buildPrint(innerMark),
    ],
    callouts: [buildCallout('outerMark', outerMark, 33), buildCallout('innerMark', innerMark, -33)],
  };
}

export function buildWeightScene({ width, height }: Size): Scene {
  const columnWidth = width / 3;
  const fixedHeight = LABEL_HEIGHT + SCALE_HEIGHT + 2 * HIGHLIGHT_PADDING;
  const radius = Math.min((height - fixedHeight) / 2, columnWidth / 2 - 2 * HIGHLIGHT_PADDING);
  const top = (height - fixedHeight - 2 * radius) / 2;
  const centerY = top + HIGHLIGHT_PADDING + radius;
  const getCenter = (columnIndex: number): Point => ({
    x: columnWidth * (columnIndex + 0.5),
    y: centerY,
  });

  const buildScale = ({ x }: Point): Shape[] => [
    {
      path: buildRectPath(
        { x: x - radius, y: centerY + radius, width: 2 * radius, height: SCALE_HEIGHT },
        4,
      ),
      fill: 'edge',
    },
    {
      path: buildRectPath({ x: x - 10, y: centerY + radius + 4, width: 20, height: 6 }, 1),
      fill: 'card',
    },
  ];
  const buildCallout = (
    field: Callout['field'],
    name: 'gross' | 'empty' | 'cable',
    { x }: Point,
  ): Callout => {
    const side = 2 * (radius + HIGHLIGHT_PADDING);
    const box = { x: x - side / 2, y: top, width: side, height: side + SCALE_HEIGHT };
    return {
      field,
      box,
      label: { name, x, y: top + box.height + LABEL_HEIGHT / 2, anchor: 'middle' },
    };
  };

  return {
    background: [],
    foreground: [
      ...[0, 1, 2].flatMap((columnIndex) => buildScale(getCenter(columnIndex))),
      ...buildReelEnd(getCenter(0), radius, true),
      ...buildReelEnd(getCenter(1), radius, false),
      buildCable(
        { x: getCenter(2).x - radius, y: centerY + radius - CABLE_THICKNESS / 2 },
        2 * radius,
      ),
    ],
    callouts: [
      buildCallout('grossWeight', 'gross', getCenter(0)),
      buildCallout('emptyWeight', 'empty', getCenter(1)),
      buildCallout('cableWeight', 'cable', getCenter(2)),
    ],
  };
}
