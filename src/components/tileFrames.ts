/** The containers that item and outfit tiles share, one for each layout. */
import type { ComponentProps, ComponentType } from 'react';
import { PixelRatio } from 'react-native';
import styled from 'styled-components/native';
import type { Layout } from '../domain/records';
import { getColour, RADIUS } from '../theme/tokens';
import { Touchable } from './Touchable';

/** Each frame has this horizontal margin, which `TileList` subtracts from the gutter. */
export const TILE_MARGIN = 4;

const LARGE_FONT_SCALE = 1.3;

/** A name has one line, or two when large text would otherwise truncate most names. */
export function getNameLineCount(): number {
  return PixelRatio.getFontScale() > LARGE_FONT_SCALE ? 2 : 1;
}

const RowFrame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  margin: 0 ${TILE_MARGIN}px;
  padding: 6px 0;
  border-bottom-width: 1px;
  border-bottom-color: ${getColour('outline')};
`;

const CardFrame = styled(Touchable)`
  margin: 2px ${TILE_MARGIN}px 12px;
  padding: 8px;
  border: 1px solid ${getColour('outline')};
  border-radius: ${RADIUS.sheet}px;
  background-color: ${getColour('surface')};
`;

const GridFrame = styled(Touchable)`
  gap: 5px;
  margin: 0 ${TILE_MARGIN}px 12px;
`;

export const TILE_FRAMES: Record<Layout, ComponentType<ComponentProps<typeof Touchable>>> = {
  rows: RowFrame,
  cards: CardFrame,
  grid: GridFrame,
};

export const CardCaption = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  padding: 12px 8px 8px;
`;
