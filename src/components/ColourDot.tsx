import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { getColourValue } from '../domain/colours';
import { RADIUS } from '../theme/tokens';

interface Props {
  /** Free text. Nothing is drawn when it names no known colour. */
  colour: string | null;
  size?: number;
}

export function ColourDot({ colour, size = 10 }: Props): ReactElement | null {
  const backgroundColor = getColourValue(colour);
  return backgroundColor ? <Dot style={{ width: size, height: size, backgroundColor }} /> : null;
}

const Dot = styled.View`
  border: 1px solid ${({ theme }) => theme.colours.textMuted}55;
  border-radius: ${RADIUS.full}px;
`;
