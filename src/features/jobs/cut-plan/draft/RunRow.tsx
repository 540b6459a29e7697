import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/controls/Touchable';
import { createThemedStyles, SPACING } from '@/components/theme';
import { useLengthFormat } from '@/utils/i18n/length-format';

import type { Run } from '../cut-plan';
import { LengthRow } from '../LengthRow';
import { useRunLabel } from '../use-run-label';

interface RunRowProps {
  run: Run;
  doneCount: number;
  onPress: (run: Run) => void;
}

export const RunRow = memo(function RunRow({ run, doneCount, onPress }: RunRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const styles = useStyles();
  const title = useRunLabel(run);
  const caption = doneCount > 0 ? t('cutPlan.run.doneCount', { count: doneCount }) : undefined;
  const lengthLabel = (run.quantity > 1 ? `${run.quantity} × ` : '') + formatLength(run.lengthMm);
  return (
    <Touchable
      label={[title, lengthLabel, caption].filter(Boolean).join(', ')}
      accessibilityHint={t('cutPlan.run.edit')}
      onPress={() => onPress(run)}
      style={styles.row}
    >
      <LengthRow
        title={title}
        caption={caption}
        captionColor="good"
        quantity={run.quantity}
        lengthMm={run.lengthMm}
      />
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, backgroundColor: colors.card },
}));
