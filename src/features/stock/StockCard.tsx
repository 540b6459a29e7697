import type { ReactNode } from 'react';

import { Touchable } from '@/components/controls/Touchable';
import { LengthText } from '@/components/display/LengthText';
import { Text } from '@/components/display/Text';
import { memoizeRow } from '@/components/layout/memoize-row';
import { Row } from '@/components/layout/Row';
import { createThemedStyles, SPACING } from '@/components/theme';
import { useLengthFormat } from '@/utils/i18n/length-format';

import type { CableTypeStock } from './stock-totals';
import { StockLevel } from './StockLevel';
import { useStockDescription } from './use-stock-description';

interface StockCardProps {
  stock: CableTypeStock;
  isSelected: boolean;
  onOpen: (cableTypeId: number) => void;
}

export const StockCard = memoizeRow(function StockCard({
  stock,
  isSelected,
  onOpen,
}: StockCardProps): ReactNode {
  const styles = useStyles();
  const { formatLength } = useLengthFormat();
  const description = useStockDescription(stock);
  const { name, factsText, lowText, depletedText } = description;
  return (
    <Touchable
      label={[name, formatLength(stock.totalMm), factsText, depletedText, lowText]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onOpen(stock.id)}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row isSpread style={styles.heading}>
        <Text variant="heading">{name}</Text>
        <LengthText lengthMm={stock.totalMm} />
      </Row>
      <StockLevel stock={stock} description={description} />
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + 2,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.text },
  heading: { rowGap: 0 },
}));
