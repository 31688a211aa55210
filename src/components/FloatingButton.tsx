import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { getColour, GUTTER, RADIUS, SHADOW } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

export function FloatingButton({ label, onPress }: Props): ReactElement {
  return (
    <Circle aria-label={label} onPress={() => onPress()} style={SHADOW.floating}>
      <Icon name="add" size={30} colour="onPrimary" />
    </Circle>
  );
}

const Circle = styled(Touchable)`
  position: absolute;
  right: ${GUTTER}px;
  bottom: ${GUTTER}px;
  width: 60px;
  height: 60px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.full}px;
  background-color: ${getColour('primary')};
`;
