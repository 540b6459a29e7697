import { roundForDisplay } from '@/features/measure/round-for-display';
import { type LengthUnit, roundLengthMm } from '@/utils/units';

export interface Slack {
  slackPercent: number;
  slackMm: number;
}

/** Rounds up to the displayed precision, so that the displayed cuts add up to what is planned. */
export function getCutLengthMm(
  runLengthMm: number,
  { slackPercent, slackMm }: Slack,
  lengthUnit: LengthUnit,
): number {
  const exactMm = roundLengthMm(runLengthMm * (1 + slackPercent / 100) + slackMm);
  return roundLengthMm(roundForDisplay(exactMm, lengthUnit, 'up'));
}
