import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import QrCode from 'lucide-react-native/icons/qr-code';
import Scissors from 'lucide-react-native/icons/scissors';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/controls/Button';
import { Text } from '@/components/display/Text';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Row } from '@/components/layout/Row';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { SPACING } from '@/components/theme';
import { usePremiumGate } from '@/features/premium/use-premium-gate';

import { useShareLabels } from '../reports/use-share-labels';
import { ActionSheet } from '../sheets/ActionSheet';
import { MoveSheet } from '../sheets/MoveSheet';
import { useOpenUseSheet } from '../sheets/use-open-use-sheet';
import { useArchiveReels } from '../use-archive-reels';
import type { ReelSelection } from './use-reel-selection';

const FOOTER_ACTION_COUNT = 2;
const MAX_NOTICE_SCALE = 1.5;

interface SelectionActionsProps {
  selection: ReelSelection;
  /** The selected reels are archived ones. */
  isArchived: boolean;
}

/** Returns the actions on the selected reels, the most frequent first. */
function useActions({ selection, isArchived }: SelectionActionsProps): ButtonProps[] {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  const showSheet = useShowSheet();
  const openUseSheet = useOpenUseSheet();
  const archiveReels = useArchiveReels();
  const shareLabels = useShareLabels();
  const { stopSelecting } = selection;
  const reelIds = [...selection.selectedIds];

  function openMoveSheet(): void {
    showSheet((onClosed) => (
      <MoveSheet reelIds={reelIds} onMoved={stopSelecting} onClosed={onClosed} />
    ));
  }

  async function toggleArchived(): Promise<void> {
    if (await archiveReels(reelIds, !isArchived)) stopSelecting();
  }

  const use = {
    label: t('reels.actions.useShort'),
    icon: Scissors,
    isLocked,
    onPress: () => openUseSheet(reelIds, stopSelecting),
  };
  const move = {
    label: t('reels.actions.move'),
    icon: Truck,
    isLocked,
    onPress: () => runPremium(openMoveSheet),
  };
  const labels = {
    label: t('reports.kinds.labels.title'),
    icon: QrCode,
    onPress: () => shareLabels(reelIds),
  };
  const archive = {
    label: t(isArchived ? 'reels.actions.unarchive' : 'reels.actions.archive'),
    icon: isArchived ? ArchiveRestore : Archive,
    isLocked,
    onPress: () => runPremium(toggleArchived),
  };
  return isArchived ? [archive, move] : [use, move, labels, archive];
}

/** The footer of Select. At large text sizes, all actions are in its sheet. */
export function SelectionActions(props: SelectionActionsProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText, isWide } = useLayout();
  const showSheet = useShowSheet();
  const actions = useActions(props);
  const { selectedIds, hiddenCount } = props.selection;
  const fittingCount = isWide ? actions.length : FOOTER_ACTION_COUNT;
  const footerActions = actions.slice(0, isLargeText ? 0 : fittingCount);
  const otherActions = actions.slice(footerActions.length);

  function openOtherActions(): void {
    const title = t('reels.selection.count', { count: selectedIds.size });
    showSheet((onClosed) => (
      <ActionSheet title={title} actions={otherActions} onClosed={onClosed} />
    ));
  }

  if (otherActions.length > 0) {
    const label = t(isLargeText ? 'reels.selection.actions' : 'reels.actions.more');
    footerActions.push({ label, icon: Ellipsis, onPress: openOtherActions });
  }

  return (
    <>
      {hiddenCount > 0 && (
        <Text variant="captionStrong" maxScale={MAX_NOTICE_SCALE}>
          {t('reels.selection.hidden', { count: hiddenCount })}
        </Text>
      )}
      <Row>
        {footerActions.map((action, index) => (
          <Button
            key={action.label}
            {...action}
            variant={index === 0 ? 'primary' : 'secondary'}
            isDisabled={selectedIds.size === 0}
            style={styles.button}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.xs },
});
