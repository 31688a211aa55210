import styled from 'styled-components/native';
import { getColour, RADIUS } from '../theme/tokens';

/** The rounded square behind the icon of a row or card. */
export const IconFrame = styled.View`
  width: 34px;
  height: 34px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.field - 2}px;
  background-color: ${getColour('surfaceMuted')};
`;
