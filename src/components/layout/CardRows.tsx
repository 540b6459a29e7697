import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { CardSegment } from './CardSegment';

/** One card with a hairline between its children. A long list needs `CardList`. */
export function CardRows({ children, ...props }: ViewProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View {...props}>
      {rows.map((row, index) => (
        <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}
