import type { Reel } from '@/utils/database/schema/reels';

export type ReelSheetName =
  'use' | 'correct' | 'remeasure' | 'copies' | 'lengthNeeded' | 'menu' | 'photo';

export type OpenReelSheet = (name: ReelSheetName, reel: Reel) => void;

export interface ReelSheetProps {
  reel: Reel;
  onClosed: () => void;
  openSheet: OpenReelSheet;
  onDeleted?: (reel: Reel) => void;
}
