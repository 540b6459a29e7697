import type { FlashListProps } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { useLayout } from '@/components/layout/LayoutProvider';
import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/components/theme';

import type { CutPlan } from './cut-plan';
import { RequestedCableType } from './RequestedCableType';
import { useClearPlan } from './use-clear-plan';

interface PlanLayoutProps<Item> extends FlashListProps<Item> {
  plan: CutPlan;
  /** The left pane of a wide window. In a narrow one it scrolls with the list. */
  summary: ReactNode;
  listHeading?: ReactNode;
  footer?: ReactNode;
}

/** The layout that the draft and the checklist share. */
export function PlanLayout<Item>({
  plan,
  summary,
  listHeading,
  footer,
  ...listProps
}: PlanLayoutProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const clearPlan = useClearPlan(plan);
  const summaryPane = (
    <>
      <RequestedCableType plan={plan} />
      {summary}
    </>
  );
  const hasTwoPanes = isWide && Boolean(summary);

  return (
    <Screen
      title={t('cutPlan.title')}
      trailing={
        plan.runs.length > 0 && (
          <IconButton label={t('cutPlan.discard.action')} icon={Trash} onPress={clearPlan} />
        )
      }
      aside={hasTwoPanes && summaryPane}
      footer={footer}
      isScrollable={false}
    >
      <List
        ListHeaderComponent={
          <View style={styles.header}>
            {!hasTwoPanes && summaryPane}
            {listHeading}
          </View>
        }
        {...listProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm } });
