import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReelBadge } from '@/components/display/ReelBadge';
import { Text } from '@/components/display/Text';
import { useLayout } from '@/components/layout/LayoutProvider';
import { SPACING } from '@/components/theme';
import type { Reel } from '@/utils/database/schema/reels';

import { ReelThumbnail, type ThumbnailReel } from './ReelThumbnail';

const THUMBNAIL_SIZES = { regular: 46, narrow: 34 };
const MIN_WIDTH_WITH_THUMBNAIL = 341;

interface ReelIdentityProps {
  reel: ThumbnailReel & Pick<Reel, 'name' | 'number'>;
  /** The caption after the number: a string or nested `Text`. */
  children?: ReactNode;
  /** Shown on a line of its own. */
  location?: string | null;
}

/** A reel's thumbnail, name and number. Place it in a row, whose spare width it takes. */
export function ReelIdentity({ reel, location, children }: ReelIdentityProps): ReactNode {
  const { width, isNarrow, isLargeText } = useLayout();
  const hasThumbnail = !isLargeText && width >= MIN_WIDTH_WITH_THUMBNAIL;
  return (
    <>
      {hasThumbnail && (
        <ReelThumbnail reel={reel} size={THUMBNAIL_SIZES[isNarrow ? 'narrow' : 'regular']} />
      )}
      <View style={isLargeText ? styles.largeTexts : styles.texts}>
        <Text variant="strong">{reel.name}</Text>
        <View style={[styles.caption, isLargeText && styles.wrapped]}>
          <ReelBadge number={reel.number} />
          <Text variant="caption" color="muted">
            {children}
          </Text>
        </View>
        {location ? (
          <Text variant="caption" color="muted">
            {location}
          </Text>
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  // In a row that wraps, the controls after the texts move to the next line.
  largeTexts: { flexShrink: 1, width: '100%' },
  caption: { flexDirection: 'row', alignItems: 'flex-start', columnGap: SPACING.xs + 1 },
  wrapped: { flexWrap: 'wrap' },
});
