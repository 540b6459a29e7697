import type { ReactNode } from 'react';

import { ReelGauge } from '@/components/display/ReelGauge';
import { getRemainingFraction } from '@/features/ledger/remaining-length';
import type { Reel } from '@/utils/database/schema/reels';

import { PhotoImage } from './photos/PhotoImage';

export type ThumbnailReel = Pick<
  Reel,
  'photoFileName' | 'color' | 'currentLengthMm' | 'fullLengthMm'
>;

/** The reel's photo, or else its gauge. */
export function ReelThumbnail({ reel, size }: { reel: ThumbnailReel; size: number }): ReactNode {
  const { photoFileName, color } = reel;
  if (photoFileName)
    return <PhotoImage photo={{ fileName: photoFileName }} width={size} height={size} />;
  return <ReelGauge fraction={getRemainingFraction(reel)} size={size} color={color} />;
}
