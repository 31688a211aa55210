import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import styled from 'styled-components/native';
import { getColour, RADIUS, SHADOW } from '../theme/tokens';

export const Row = styled.View<{ $gap?: number; $wraps?: boolean }>`
  flex-direction: row;
  align-items: center;
  column-gap: ${({ $gap = 8 }) => $gap}px;
  flex-wrap: ${({ $wraps }) => ($wraps ? 'wrap' : 'nowrap')};
`;

export const Column = styled.View<{ $gap?: number }>`
  gap: ${({ $gap = 8 }) => $gap}px;
`;

/** Takes the remaining space of a row or a column. */
export const Fill = styled.View`
  flex: 1;
`;

/** styled-components translates `box-shadow` to iOS-only properties, so it is set as a style. */
function RaisedView({ style, ...props }: ViewProps): ReactElement {
  return <View style={[SHADOW.card, style]} {...props} />;
}

export const Card = styled(RaisedView)<{ $gap?: number; $padding?: number }>`
  gap: ${({ $gap = 12 }) => $gap}px;
  padding: ${({ $padding = 16 }) => $padding}px;
  border: 1px solid ${getColour('outline')};
  border-radius: ${RADIUS.card}px;
  background-color: ${getColour('surface')};
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${getColour('outline')};
`;
