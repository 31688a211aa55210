import styled from 'styled-components/native';
import { getColour, RADIUS } from '../../theme/tokens';

/** Takes the position of an `ItemThumbnail` that has no picture. */
export const PlaceholderSquare = styled.View`
  aspect-ratio: 1;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.tile}px;
  background-color: ${getColour('surfaceMuted')};
`;
