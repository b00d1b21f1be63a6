import { clamp, isEqual } from 'es-toolkit';
import {
  Fragment,
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { ScrollView, type ScrollViewProps, useWindowDimensions, View } from 'react-native';
import { overlap, type Span, withNextBatch } from '../../services/list/drawnRows';

/** Rows kept above and below the screen, so that ordinary scrolling never shows one arriving. */
const MARGIN = 6;

/** The part of FlatList's props that the ticket list uses. */
type EvenListProps<Row> = ScrollViewProps & {
  data?: readonly Row[];
  pitch: number;
  renderItem: (row: { item: Row; index: number }) => ReactNode;
  onViewableItemsChanged: (change: { viewableItems: { index: number }[] }) => void;
  onEndReached: () => void;
  ListEmptyComponent: ReactNode;
  ListFooterComponent: ReactNode;
  ref: Ref<{ scrollToOffset: (to: { offset: number }) => void }>;
};

/** After a fling, FlatList draws a whole screenful in one task. This list draws a few rows a frame. */
export function EvenList<Row extends { id: string }>(props: EvenListProps<Row>) {
  const { data = [], pitch, renderItem, onViewableItemsChanged, onEndReached, ref, ...rest } = props;
  const { ListEmptyComponent, ListFooterComponent, style, onScroll, ...scrolling } = rest;
  const scroller = useRef<ScrollView>(null);
  const [topRow, setTopRow] = useState(0);
  const follow = (offset: number) => setTopRow(Math.floor(offset / pitch));
  useImperativeHandle(ref, () => ({
    scrollToOffset({ offset }) {
      scroller.current?.scrollTo({ y: offset, animated: false });
      follow(offset);
    },
  }));

  // The window's height is known at once and stays while another screen covers this one, unlike the list's own.
  const screenful = Math.min(Math.ceil(useWindowDimensions().height / pitch), data.length);
  const start = clamp(topRow, 0, data.length - screenful);
  const end = start + screenful;
  const wanted = overlap({ start: start - MARGIN, end: end + MARGIN }, { start: 0, end: data.length });
  const drawn = useBatches({ start, end }, wanted, pitch);

  const tellShown = useEffectEvent(() => {
    onViewableItemsChanged({ viewableItems: [{ index: start }, { index: end - 1 }] });
    if (wanted.end === data.length) onEndReached();
  });
  useEffect(() => {
    if (end > start) tellShown();
  }, [start, end, data.length]);

  return (
    <ScrollView
      {...scrolling}
      ref={scroller}
      style={[style, UNANCHORED]}
      scrollEventThrottle={1}
      onScroll={(event) => {
        // A list that was hidden in mid-scroll reports its top.
        if (event.nativeEvent.layoutMeasurement.height === 0) return;
        follow(event.nativeEvent.contentOffset.y);
        onScroll?.(event);
      }}
    >
      {data.length === 0 ? (
        ListEmptyComponent
      ) : (
        <View style={{ height: data.length * pitch, paddingTop: Math.min(drawn.start, data.length) * pitch }}>
          {data.slice(drawn.start, drawn.end).map((item, offset) => (
            <Fragment key={item.id}>{renderItem({ item, index: drawn.start + offset })}</Fragment>
          ))}
        </View>
      )}
      {ListFooterComponent}
    </ScrollView>
  );
}

/** `useListScroll` keeps the place when rows come and go above, and the browser would shift it a second time. */
const UNANCHORED: object = { overflowAnchor: 'none' };

/** The rows to draw now. The first screenful comes at once, and so does the first at another pitch. */
function useBatches(inSight: Span, wanted: Span, pitch: number): Span {
  const [last, setLast] = useState<{ span: Span; pitch: number }>();
  const drawn = overlap(last?.pitch === pitch ? last.span : inSight, wanted);
  const complete = isEqual(drawn, wanted);
  const grow = useEffectEvent(() => setLast({ span: withNextBatch(drawn, inSight, wanted), pitch }));
  useEffect(() => {
    if (complete) return;
    const frame = requestAnimationFrame(() => grow());
    return () => cancelAnimationFrame(frame);
  }, [complete, last]);
  return drawn;
}
