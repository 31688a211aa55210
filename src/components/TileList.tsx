import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { use, useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Identified } from '../domain/collections';
import type { Layout } from '../domain/records';
import { FLOATING_BUTTON_CLEARANCE, GUTTER, MAX_CONTENT_WIDTH } from '../theme/tokens';
import { BottomInsetContext } from './BottomInsetContext';
import { TILE_MARGIN } from './tileFrames';
import { usePreviousFrameValue } from './usePreviousFrameValue';
import { useIsTablet } from './windowSize';

interface Props<Row> {
  records: readonly Row[];
  layout: Layout;
  renderTile: (record: Row) => ReactElement;
  /** Identifies the search and filters. The list scrolls to the top when it changes. */
  queryKey?: string;
  header?: FlashListProps<Row>['ListHeaderComponent'];
  bottomPadding?: number;
}

const UNANCHORED = { disabled: true };
/** How far beyond the viewport tiles are mounted, in points. */
const DRAW_DISTANCE = 250;
/** The rows that are drawn at once when the list opens. */
const OPENING_ROW_COUNT: Record<Layout, number> = { rows: 8, cards: 1, grid: 2 };
/** The rows that fill a phone's viewport, and are drawn at once when the query changes. */
const VIEWPORT_ROW_COUNT: Record<Layout, number> = { rows: 10, cards: 2, grid: 4 };
/** More than are ever mounted, and few enough that FlashList lays them out quickly. */
const URGENT_RECORD_LIMIT = 90;

function getRecordId(record: Identified): string {
  return record.id;
}

/**
 * A virtualised list in one of the three layouts. Its parent must have a bounded height. When it
 * opens or its query changes, the top rows are drawn at once and the others in the next frame.
 */
export function TileList<Row extends Identified>({
  records,
  layout,
  renderTile,
  queryKey = '',
  header,
  bottomPadding = FLOATING_BUTTON_CLEARANCE,
}: Props<Row>): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);
  const { width } = useWindowDimensions();
  const bottomInset = use(BottomInsetContext);
  const gridColumnCount = useIsTablet() ? 5 : 3;
  const columnCount = layout === 'grid' ? gridColumnCount : 1;
  const gutter = layout === 'cards' ? Math.max(GUTTER, (width - MAX_CONTENT_WIDTH) / 2) : GUTTER;
  const drawnKey = usePreviousFrameValue(queryKey);
  const isOpening = drawnKey === undefined;
  const hasNewQuery = !isOpening && drawnKey !== queryKey;
  const recordLimit = isOpening ? OPENING_ROW_COUNT[layout] * columnCount : URGENT_RECORD_LIMIT;

  useEffect(() => {
    if (hasNewQuery) {
      listRef.current?.scrollToTop({ animated: false });
    }
  }, [hasNewQuery]);

  return (
    <FlashList
      key={`${layout}-${columnCount}`}
      testID="tile-list"
      ref={listRef}
      data={isOpening || hasNewQuery ? records.slice(0, recordLimit) : records}
      drawDistance={hasNewQuery ? 0 : DRAW_DISTANCE}
      numColumns={columnCount}
      keyExtractor={getRecordId}
      renderItem={({ item, index }) => (
        <Cell
          record={item}
          isDeferred={hasNewQuery && index >= VIEWPORT_ROW_COUNT[layout] * columnCount}
          renderTile={renderTile}
        />
      )}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: gutter - TILE_MARGIN,
        paddingTop: 6,
        paddingBottom: bottomPadding + bottomInset,
      }}
    />
  );
}

interface CellProps<Row> {
  record: Row;
  /** Keeps the previous record of a recycled cell until the deferred render. */
  isDeferred: boolean;
  renderTile: (record: Row) => ReactElement;
}

function Cell<Row>({ record, isDeferred, renderTile }: CellProps<Row>): ReactElement {
  const previousRecord = useDeferredValue(record);
  return renderTile(isDeferred ? previousRecord : record);
}
