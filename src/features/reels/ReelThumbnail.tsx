import type { ReactNode } from 'react';

import { ReelGauge } from '@/components/ReelGauge';
import type { Reel } from '@/utils/database/schema/reels';

import { PhotoImage } from './photos/PhotoImage';

/** The reel's photo, or else its gauge. */
export function ReelThumbnail({ reel, size }: { reel: Reel; size: number }): ReactNode {
  const { photoFileName, currentLengthMm, fullLengthMm } = reel;
  if (photoFileName)
    return <PhotoImage photo={{ fileName: photoFileName }} width={size} height={size} />;
  return <ReelGauge fraction={fullLengthMm > 0 ? currentLengthMm / fullLengthMm : 0} size={size} />;
}
