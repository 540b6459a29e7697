import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/display/Text';
import { Row } from '@/components/layout/Row';
import { SPACING } from '@/components/theme';
import { useLengthFormat } from '@/utils/i18n/length-format';

import { type CutPlan, listPendingPieces, sumLengthsMm } from '../cut-plan';

interface RunsHeadingProps {
  plan: CutPlan;
  /** The action beside the heading. */
  children: ReactNode;
}

export function RunsHeading({ plan, children }: RunsHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const pieces = listPendingPieces(plan);
  return (
    <Row isSpread style={styles.row}>
      <View style={styles.cell}>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('cutPlan.run.heading')}
        </Text>
        {pieces.length > 0 && (
          <Text variant="caption" color="muted">
            {t('cutPlan.run.total', {
              count: pieces.length,
              length: formatLength(sumLengthsMm(pieces)),
            })}
          </Text>
        )}
      </View>
      <View style={styles.cell}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  cell: { maxWidth: '100%' },
});
