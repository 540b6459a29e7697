import type { ColorName } from '@/components/theme';

import type { MeasureField } from '../fields';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

export interface Shape {
  path: string;
  fill?: ColorName;
  stroke?: ColorName;
  strokeWidth?: number;
  isDashed?: boolean;
}

/** The part of a drawing that stands for one field. */
export interface Callout {
  field: MeasureField;
  /** The area that is highlighted, and that a tap is measured against. */
  box: Box;
  /** A dimension arrow along the box, drawn above the highlight. */
  arrowPath?: string;
  label?: Point & {
    name:
      | 'core'
      | 'outer'
      | 'width'
      | 'cable'
      | 'flange'
      | 'gap'
      | 'turns'
      | 'outerMark'
      | 'innerMark'
      | 'gross'
      | 'empty';
    anchor: 'start' | 'middle' | 'end';
  };
}

/** A drawing in screen points, so that its labels keep their size. */
export interface Scene {
  /** Drawn under the highlight. */
  background: Shape[];
  /** Drawn above the highlight. */
  foreground: Shape[];
  callouts: Callout[];
}

const HIGHLIGHT_THICKNESS = 16;
const HIGHLIGHT_OVERHANG = 4;
const MAX_ARROWHEAD_LENGTH = 7;
const FLAT_CORNER_RADIUS = 3;
const MIN_LABELLED_WIDTH = 252;

export function hasRoomForLabels({ width }: Size): boolean {
  return width >= MIN_LABELLED_WIDTH;
}

export function buildRectPath({ x, y, width, height }: Box, cornerRadius = 0): string {
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}${arc} ${-radius} ${radius}` +
    `h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}${arc} ${radius} ${-radius}z`
  );
}

export function buildCirclePath({ x, y }: Point, radius: number): string {
  return buildRectPath(
    { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius },
    radius,
  );
}

/** A row of `turnCount` adjacent turns, from `firstTurn` to the right. */
export function buildTurnsPath(firstTurn: Box, turnCount: number, isFlat: boolean): string {
  return Array.from({ length: turnCount }, (_, index) =>
    buildRectPath(
      { ...firstTurn, x: firstTurn.x + index * firstTurn.width },
      isFlat ? FLAT_CORNER_RADIUS : Infinity,
    ),
  ).join('');
}

/** A double-headed arrow that starts at `start` and runs right or down. */
export function buildArrow(
  axis: 'horizontal' | 'vertical',
  start: Point,
  length: number,
): Pick<Callout, 'box' | 'arrowPath'> {
  const getPoint = (along: number, across: number): Point =>
    axis === 'horizontal'
      ? { x: start.x + along, y: start.y + across }
      : { x: start.x + across, y: start.y + along };
  const formatPoint = (along: number, across = 0): string =>
    Object.values(getPoint(along, across)).join(' ');
  const headLength = Math.min(MAX_ARROWHEAD_LENGTH, length / 3);
  const buildHead = (tip: number, base: number): string =>
    `M${formatPoint(tip)}L${formatPoint(base, -headLength / 2)}L${formatPoint(base, headLength / 2)}z`;

  const topLeft = getPoint(-HIGHLIGHT_OVERHANG, -HIGHLIGHT_THICKNESS / 2);
  const bottomRight = getPoint(length + HIGHLIGHT_OVERHANG, HIGHLIGHT_THICKNESS / 2);
  return {
    box: { ...topLeft, width: bottomRight.x - topLeft.x, height: bottomRight.y - topLeft.y },
    arrowPath: `M${formatPoint(0)}L${formatPoint(length)}${buildHead(0, headLength)}${buildHead(length, length - headLength)}`,
  };
}

/** Every tap selects a callout, so a gloved thumb need not hit an arrow or its label. */
export function findNearestCallout(callouts: Callout[], { x, y }: Point): Callout | undefined {
  function getDistance({ box, label }: Callout): number {
    const boxDistance = Math.hypot(
      Math.max(box.x - x, 0, x - box.x - box.width),
      Math.max(box.y - y, 0, y - box.y - box.height),
    );
    return label ? Math.min(boxDistance, Math.hypot(label.x - x, label.y - y)) : boxDistance;
  }
  return [...callouts].sort((first, second) => getDistance(first) - getDistance(second))[0];
}
