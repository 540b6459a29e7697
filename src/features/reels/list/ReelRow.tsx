import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import { CheckMark } from '@/components/display/CheckMark';
import { Icon } from '@/components/display/Icon';
import { LengthText } from '@/components/display/LengthText';
import { Text } from '@/components/display/Text';
import { useLayout } from '@/components/layout/LayoutProvider';
import { memoizeRow } from '@/components/layout/memoize-row';
import { createThemedStyles, RADIUS, SPACING } from '@/components/theme';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { ReelIdentity } from '../ReelIdentity';
import { useOpenReelSheet } from '../sheets/ReelSheetHost';
import type { ListedReel } from './queries';
import { useRowTexts } from './use-row-texts';

const LENGTH_FONT_SIZE = 24;

interface RowProps {
  reel: ListedReel;
  showsLocation?: boolean;
}

/** With `showsLength`, the button also holds the reel's length, which saves the row a column. */
function UseButton({ reel, showsLength }: { reel: ListedReel; showsLength: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatLength } = useLengthFormat();
  const { isLocked } = usePremiumGate();
  const openSheet = useOpenReelSheet();
  const caption = t('reels.actions.useShort');
  const props = {
    label: t('reels.useFrom', { name: reel.name }),
    onPress: () => openSheet('use', reel),
  };
  if (!showsLength)
    return <IconButton {...props} caption={caption} icon="scissors" isLocked={isLocked} />;
  return (
    <Touchable
      {...props}
      label={`${formatLength(reel.currentLengthMm)}, ${props.label}`}
      accessibilityHint={isLocked ? t('common.locked') : undefined}
      style={styles.lengthButton}
    >
      <LengthText lengthMm={reel.currentLengthMm} size={21} />
      {isLocked ? <Icon icon="lock" size={18} /> : <Text variant="captionStrong">{caption}</Text>}
    </Touchable>
  );
}

interface ReelRowProps extends RowProps {
  onOpen: (reel: ListedReel) => void;
  hasMenu?: boolean;
  /** The reel is open in the pane beside the list. */
  isOpen?: boolean;
  isLow?: boolean;
  /** A count did not find the reel. */
  isMissing?: boolean;
}

/** Opens its reel, and records a use. It needs a `ReelSheetHost` above it. */
export const ReelRow = memoizeRow(function ReelRow({
  reel,
  showsLocation = false,
  onOpen,
  hasMenu = false,
  isOpen,
  isLow,
  isMissing,
}: ReelRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow, isLargeText } = useLayout();
  const openSheet = useOpenReelSheet();
  const lowText = isLow ? t('reels.low') : null;
  const warning = isMissing ? t('count.choices.missing') : lowText;
  const { caption, location, label } = useRowTexts(reel, showsLocation, warning);
  const isUsable = reel.archivedAt === null;
  const isLengthInButton = isUsable && !isLargeText && (hasMenu || isNarrow);

  return (
    <View style={[styles.row, !hasMenu && styles.inset, isLargeText && styles.largeRow]}>
      <Touchable
        label={label}
        onPress={() => onOpen(reel)}
        style={[styles.summary, isLargeText ? styles.largeSummary : styles.flexible]}
      >
        <ReelIdentity reel={reel} location={location}>
          {caption}
          {warning !== null && caption !== null && ' · '}
          {warning !== null && (
            <Text variant="captionStrong" color="danger" isNested>
              {warning}
            </Text>
          )}
        </ReelIdentity>
        {!isLengthInButton && (
          <LengthText lengthMm={reel.currentLengthMm} size={LENGTH_FONT_SIZE} />
        )}
      </Touchable>
      {isUsable && <UseButton reel={reel} showsLength={isLengthInButton} />}
      {hasMenu && (
        <IconButton
          label={t('reels.moreFor', { name: reel.name })}
          icon="ellipsis-vertical"
          onPress={() => openSheet('menu', reel)}
        />
      )}
      {isOpen && <View style={styles.outline} />}
    </View>
  );
});

interface SelectableReelRowProps extends RowProps {
  isChecked: boolean;
  onToggle: (reelId: string) => void;
}

export const SelectableReelRow = memoizeRow(function SelectableReelRow({
  reel,
  showsLocation = false,
  isChecked,
  onToggle,
}: SelectableReelRowProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const { caption, location, label } = useRowTexts(reel, showsLocation);
  const checkMark = <CheckMark shape="checkbox" isChecked={isChecked} />;
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onToggle(reel.id)}
      style={[styles.summary, styles.inset, isLargeText && styles.largeSummary]}
    >
      {!isLargeText && checkMark}
      <ReelIdentity reel={reel} location={location}>
        {caption}
      </ReelIdentity>
      <LengthText lengthMm={reel.currentLengthMm} size={LENGTH_FONT_SIZE} />
      {isLargeText && checkMark}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  largeRow: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingBottom: SPACING.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    minHeight: 72,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm - 2,
  },
  largeSummary: { flexWrap: 'wrap', justifyContent: 'space-between', width: '100%' },
  flexible: { flex: 1 },
  inset: { paddingRight: SPACING.md },
  lengthButton: {
    alignItems: 'center',
    minWidth: 80,
    paddingHorizontal: SPACING.xs,
    backgroundColor: colors.sunken,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: RADIUS,
    borderColor: colors.text,
    pointerEvents: 'none',
  },
}));
