import type { Reel } from '@/utils/database/schema/reels';

type ReelSheetName =
  | 'use'
  | 'correct'
  | 'remeasure'
  | 'replace'
  | 'move'
  | 'lengthNeeded'
  | 'menu'
  | 'photo';

export type OpenReelSheet = (name: ReelSheetName, reel: Pick<Reel, 'id'>) => void;

export interface ReelSheetProps {
  reel: Reel;
  onClosed: () => void;
  openSheet: OpenReelSheet;
  onDeleted?: (reel: Reel) => void;
  onReplaced?: (successor: Reel) => void;
}
