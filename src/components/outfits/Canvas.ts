import styled from 'styled-components/native';
import type { CanvasBackground } from '../../domain/records';
import { RADIUS } from '../../theme/tokens';

/** The square, pastel ground of a flat lay. */
export const Canvas = styled.View<{ $background: CanvasBackground }>`
  width: 100%;
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: ${RADIUS.tile}px;
  background-color: ${({ theme, $background }) => theme.colours.canvas[$background]};
`;
