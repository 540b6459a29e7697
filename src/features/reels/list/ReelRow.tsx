import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Scissors from 'lucide-react-native/icons/scissors';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import { LengthText } from '@/components/display/LengthText';
import { Text } from '@/components/display/Text';
import { useLayout } from '@/components/layout/LayoutProvider';
import { createThemedStyles, RADIUS, SPACING } from '@/components/theme';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import type { Reel } from '@/utils/database/schema/reels';
import { useLengthFormat } from '@/utils/i18n/length-format';

import { ReelThumbnail } from '../ReelThumbnail';
import { useOpenReelSheet } from '../sheets/ReelSheetHost';

const THUMBNAIL_SIZE = 48;
const MAX_ONE_LINE_NAME_LENGTH = 22;
const NARROW_WINDOW_WIDTH = 340;

interface ReelRowProps {
  reel: Reel;
  onOpen: (reel: Reel) => void;
  /** Adds the location and the menu, for the full list. */
  isDetailed?: boolean;
  isSelected?: boolean;
  isLow?: boolean;
}

export const ReelRow = memo(function ReelRow({
  reel,
  onOpen,
  isDetailed,
  isSelected,
  isLow,
}: ReelRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, isLargeText } = useLayout();
  const { formatLength } = useLengthFormat();
  const { isLocked } = usePremiumGate();
  const openSheet = useOpenReelSheet();
  const { name, currentLengthMm } = reel;
  const subtitle = [reel.cableType, isDetailed && reel.location].filter(Boolean).join(' · ');
  const label = [name, subtitle, formatLength(currentLengthMm), isLow && t('reels.low')]
    .filter(Boolean)
    .join(', ');
  const isNarrow = width <= NARROW_WINDOW_WIDTH;
  const isOneLine =
    !isDetailed && !isLargeText && !isNarrow && name.length <= MAX_ONE_LINE_NAME_LENGTH;
  const hasThumbnail = !isLargeText && !(isDetailed && isNarrow);

  return (
    <View style={[styles.card, !isLargeText && styles.columns, isSelected && styles.selected]}>
      <Touchable
        label={label}
        onPress={() => onOpen(reel)}
        style={[styles.summary, !isLargeText && styles.flexible]}
      >
        {hasThumbnail && <ReelThumbnail reel={reel} size={THUMBNAIL_SIZE} />}
        <View style={[styles.flexible, isOneLine && styles.oneLine]}>
          <View style={isOneLine && styles.names}>
            <Text variant="strong">{name}</Text>
            {subtitle !== '' && (
              <Text variant="caption" color="muted">
                {subtitle}
              </Text>
            )}
          </View>
          <View style={isOneLine && styles.length}>
            <LengthText lengthMm={currentLengthMm} />
            {isLow && (
              <Text variant="captionStrong" color="danger">
                {t('reels.low')}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      <View style={[styles.actions, !isDetailed && styles.insetActions]}>
        {reel.archivedAt === null && (
          <IconButton
            label={t('reels.useFrom', { name })}
            caption={t('reels.actions.useShort')}
            icon={Scissors}
            isLocked={isLocked}
            onPress={() => openSheet('use', reel)}
          />
        )}
        {isDetailed && (
          <IconButton
            label={t('reels.moreFor', { name })}
            icon={EllipsisVertical}
            onPress={() => openSheet('menu', reel)}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  columns: { flexDirection: 'row' },
  selected: { borderColor: colors.text },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2, padding: SPACING.sm },
  flexible: { flex: 1 },
  oneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  names: { flexGrow: 1, flexBasis: 88 },
  length: { alignItems: 'flex-end' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.sm,
  },
  insetActions: { paddingRight: SPACING.sm },
}));
