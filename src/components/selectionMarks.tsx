import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { getColour, RADIUS } from '../theme/tokens';
import { Icon } from './Icon';
import { StatusCircle } from './items/ItemStatusIcons';

export function CheckMark(): ReactElement {
  return (
    <CheckCircle>
      <Icon name="checkmark" size={15} colour="onPrimary" />
    </CheckCircle>
  );
}

/** Frames the square picture at the top of a tile. */
export function SelectionOutline(): ReactElement {
  return (
    <Outline>
      <CheckMark />
    </Outline>
  );
}

const CheckCircle = styled(StatusCircle)`
  background-color: ${getColour('primary')};
`;

const Outline = styled.View`
  position: absolute;
  top: 0;
  width: 100%;
  aspect-ratio: 1;
  align-items: flex-end;
  padding: 4px;
  border: 2px solid ${getColour('primary')};
  border-radius: ${RADIUS.tile}px;
`;
