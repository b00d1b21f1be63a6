import { useCallback, type Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

export type EvenListProps<Row> = FlatListProps<Row> & {
  /** From the top of one row to the top of the next. */
  pitch: number;
  ref?: Ref<FlatList<Row>>;
};

/** A list whose rows are all as high, so it places any of them without measuring. */
export function EvenList<Row>({ pitch, ...list }: EvenListProps<Row>) {
  const getItemLayout = useCallback(
    (_rows: unknown, index: number) => ({ index, length: pitch, offset: index * pitch }),
    [pitch],
  );
  // Small batches keep each task short on a slow device.
  return (
    <FlatList
      {...list}
      getItemLayout={getItemLayout}
      windowSize={3}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={16}
    />
  );
}
