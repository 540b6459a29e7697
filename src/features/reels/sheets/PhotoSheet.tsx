import type { ReactNode } from 'react';

import { useLayout } from '@/components/layout/LayoutProvider';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';

import { PhotoImage } from '../photos/PhotoImage';
import type { ReelSheetProps } from './sheet-props';

const WINDOW_HEIGHT_SHARE = 0.65;

export function PhotoSheet({ reel, onClosed }: ReelSheetProps): ReactNode {
  const { height } = useLayout();
  const sheet = useSheet(onClosed);
  return (
    <Sheet controller={sheet} title={reel.name}>
      {reel.photoFileName !== null && (
        <PhotoImage
          photo={{ fileName: reel.photoFileName }}
          contentFit="contain"
          width="100%"
          height={height * WINDOW_HEIGHT_SHARE}
        />
      )}
    </Sheet>
  );
}
