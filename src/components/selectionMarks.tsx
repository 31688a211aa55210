import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { getColour, RADIUS } from '../theme/tokens';
import { IconCircle } from './IconCircle';

export function CheckMark(): ReactElement {
  return <IconCircle icon="checkmark" colour="onPrimary" fill="primary" />;
}

/** Frames the square picture at the top of a tile. */
export function SelectionOutline(): ReactElement {
  return (
    <Outline>
      <Gap>
        <IconCircle icon="checkmark" colour="onPhotoMark" fill="photoMark" />
      </Gap>
    </Outline>
  );
}

const Outline = styled.View`
  position: absolute;
  top: 0;
  width: 100%;
  aspect-ratio: 1;
  border: 2px solid ${getColour('primary')};
  border-radius: ${RADIUS.tile}px;
`;

/** Separates the outline from the picture, which has a similar colour in the dark scheme. */
const Gap = styled.View`
  flex: 1;
  align-items: flex-end;
  padding: 3px;
  border: 2px solid ${getColour('background')};
  border-radius: ${RADIUS.tile - 2}px;
`;
