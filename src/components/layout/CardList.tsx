import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useCallback } from 'react';

import { CardSegment } from './CardSegment';
import { List, type ListProps } from './List';

interface CardListProps<Item> extends ListProps<Item> {
  renderItem: ListRenderItem<Item>;
  /** Selects the items, such as headings, that stand between two cards. */
  isOutsideCard?: (item: Item) => boolean;
}

/** A virtualized list whose rows form one card with hairlines. */
export function CardList<Item>({
  data,
  renderItem,
  isOutsideCard,
  ...props
}: CardListProps<Item>): ReactNode {
  const renderSegment = useCallback<ListRenderItem<Item>>(
    (info) => {
      function isRow(index: number): boolean {
        const item = data?.[index];
        return item !== undefined && !isOutsideCard?.(item);
      }

      if (isOutsideCard?.(info.item)) return renderItem(info);
      return (
        <CardSegment isFirst={!isRow(info.index - 1)} isLast={!isRow(info.index + 1)}>
          {renderItem(info)}
        </CardSegment>
      );
    },
    [data, isOutsideCard, renderItem],
  );
  return <List data={data} renderItem={renderSegment} ItemSeparatorComponent={null} {...props} />;
}
