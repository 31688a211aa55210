import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { TILE_MARGIN } from './tileFrames';
import type { Identified } from '../domain/collections';
import { GUTTER } from '../theme/tokens';

interface Props<Row> {
  records: readonly Row[];
  /** Returns a tile in the grid layout. */
  renderTile: (record: Row) => ReactElement;
}

const TILE_STYLE = { width: 122 };
const LIST_STYLE = { flexGrow: 0, marginHorizontal: -GUTTER, marginBottom: -12 };
const CONTENT_STYLE = { paddingHorizontal: GUTTER - TILE_MARGIN };

/** A virtualised horizontal row of tiles, for a container with gutter padding. */
export function TileStrip<Row extends Identified>({
  records,
  renderTile,
}: Props<Row>): ReactElement {
  return (
    <FlatList
      horizontal
      data={records}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={LIST_STYLE}
      contentContainerStyle={CONTENT_STYLE}
      renderItem={({ item }) => <View style={TILE_STYLE}>{renderTile(item)}</View>}
    />
  );
}
