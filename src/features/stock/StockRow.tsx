import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { LengthText } from '@/components/display/LengthText';
import { Text } from '@/components/display/Text';
import { Row } from '@/components/layout/Row';
import { createThemedStyles, SPACING } from '@/components/theme';
import { useLengthFormat } from '@/utils/i18n/length-format';

import type { CableTypeStock } from './stock-totals';
import { useStockDescription } from './use-stock-description';

/** The reel count, the longest piece, and the estimate and low stock remarks. */
export function StockFacts({ stock }: { stock: CableTypeStock }): ReactNode {
  const styles = useStyles();
  const { reelsText, estimateText, lowText } = useStockDescription(stock);
  return (
    <View>
      <Text size={17}>{reelsText}</Text>
      {estimateText !== null && (
        <Text variant="caption" color="muted">
          {estimateText}
        </Text>
      )}
      {lowText !== null && (
        <View style={styles.lowRemark}>
          <Icon icon={TriangleAlert} color="danger" size={18} />
          <Text variant="captionStrong" color="danger">
            {lowText}
          </Text>
        </View>
      )}
    </View>
  );
}

interface StockRowProps {
  stock: CableTypeStock;
  bar: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function StockRow({ stock, bar, isSelected, onPress }: StockRowProps): ReactNode {
  const styles = useStyles();
  const { formatLength } = useLengthFormat();
  const { name, reelsText, estimateText, lowText } = useStockDescription(stock);
  const label = [name, formatLength(stock.totalMm), reelsText, estimateText, lowText]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={[styles.row, isSelected && styles.selected]}>
      <Row isSpread style={styles.heading}>
        <Text variant="heading">{name}</Text>
        <LengthText lengthMm={stock.totalMm} />
      </Row>
      {bar}
      <StockFacts stock={stock} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.text },
  heading: { rowGap: 0 },
  lowRemark: { flexDirection: 'row', gap: SPACING.xs + 2, marginTop: SPACING.xs },
}));
