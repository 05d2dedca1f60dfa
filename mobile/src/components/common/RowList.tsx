// FlashList, made safe for data that shrinks: for one render it can still ask about the rows that have gone.
import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, type Ref } from 'react';

type RowListProps<Row> = FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> };

export function RowList<Row>({ renderItem, getItemType, ...props }: RowListProps<Row>) {
  const renderRow = useCallback<ListRenderItem<Row>>(
    info => (info.item === undefined ? null : (renderItem?.(info) ?? null)),
    [renderItem],
  );
  return (
    <FlashList
      {...props}
      renderItem={renderRow}
      getItemType={(row, index) => (row === undefined ? undefined : getItemType?.(row, index))}
    />
  );
}
