import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/controls/Button';
import { Text } from '@/components/display/Text';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Row } from '@/components/layout/Row';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { SPACING } from '@/components/theme';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useTranslation } from '@/utils/i18n/use-translation';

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

  const use: ButtonProps = {
    label: t('reels.actions.useShort'),
    icon: 'scissors',
    isLocked,
    onPress: () => openUseSheet(reelIds, stopSelecting),
  };
  const move: ButtonProps = {
    label: t('reels.actions.move'),
    icon: 'truck',
    isLocked,
    onPress: () => runPremium(openMoveSheet),
  };
  const labels: ButtonProps = {
    label: t('reports.kinds.labels.title'),
    icon: 'qr-code',
    onPress: () => shareLabels(reelIds),
  };
  const archive: ButtonProps = {
    label: t(isArchived ? 'reels.actions.unarchive' : 'reels.actions.archive'),
    icon: isArchived ? 'archive-restore' : 'archive',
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
    footerActions.push({ label, icon: 'ellipsis', onPress: openOtherActions });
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
