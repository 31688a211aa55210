import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { HeatLevel } from '../../domain/calendar/heatmaps';

interface GridCell {
  column: number;
  row: number;
  level: HeatLevel;
}

interface Props {
  cells: GridCell[];
  columnCount: number;
  rowCount: number;
}

const CELL_PITCH = 10;
/** A rounded square of side 8.4, relative to the top left corner of its cell. */
const CELL_PATH = 'm3 .8h4q2.2 0 2.2 2.2v4q0 2.2-2.2 2.2h-4q-2.2 0-2.2-2.2v-4q0-2.2 2.2-2.2z';
const OPACITY_BY_LEVEL = [0.11, 0.4, 0.7, 1];

/** Fills the width of its parent, with one path for each level. The parent provides the label. */
export function HeatmapGrid({ cells, columnCount, rowCount }: Props): ReactElement {
  const { colours } = useTheme();
  const buildPath = (level: number): string =>
    cells
      .filter((cell) => cell.level === level)
      .map(({ column, row }) => `M${column * CELL_PITCH} ${row * CELL_PITCH}${CELL_PATH}`)
      .join('');
  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: columnCount / rowCount }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${columnCount * CELL_PITCH} ${rowCount * CELL_PITCH}`}
      >
        {OPACITY_BY_LEVEL.map((opacity, level) => (
          <Path key={level} d={buildPath(level)} fill={colours.primary} fillOpacity={opacity} />
        ))}
      </Svg>
    </View>
  );
}
