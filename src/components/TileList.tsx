import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Identified } from '../domain/collections';
import type { Layout } from '../domain/records';
import { FLOATING_BUTTON_CLEARANCE, GUTTER, MAX_CONTENT_WIDTH } from '../theme/tokens';
import { TILE_MARGIN } from './tileFrames';

interface Props<Row> {
  records: readonly Row[];
  layout: Layout;
  renderTile: (record: Row) => ReactElement;
  /** The list scrolls to the top when this changes. */
  scrollResetKey?: unknown;
  header?: FlashListProps<Row>['ListHeaderComponent'];
  bottomPadding?: number;
}

const TABLET_MIN_SIDE = 600;
const UNANCHORED = { disabled: true };

function useGridColumnCount(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= TABLET_MIN_SIDE ? 5 : 3;
}

function getRecordId(record: Identified): string {
  return record.id;
}

/** A virtualised list in one of the three layouts. Its parent must have a bounded height. */
export function TileList<Row extends Identified>({
  records,
  layout,
  renderTile,
  scrollResetKey,
  header,
  bottomPadding = FLOATING_BUTTON_CLEARANCE,
}: Props<Row>): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);
  const gridColumnCount = useGridColumnCount();
  const { width } = useWindowDimensions();
  const columnCount = layout === 'grid' ? gridColumnCount : 1;
  const gutter = layout === 'cards' ? Math.max(GUTTER, (width - MAX_CONTENT_WIDTH) / 2) : GUTTER;

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      key={`${layout}-${columnCount}`}
      testID="tile-list"
      ref={listRef}
      data={records}
      numColumns={columnCount}
      keyExtractor={getRecordId}
      renderItem={({ item }) => renderTile(item)}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: gutter - TILE_MARGIN,
        paddingTop: 6,
        paddingBottom: bottomPadding,
      }}
    />
  );
}
