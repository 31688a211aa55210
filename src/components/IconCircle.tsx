import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { RADIUS, type ColourToken } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  colour: ColourToken;
  fill: ColourToken;
  diameter?: number;
  iconSize?: number;
}

/** A decorative icon on a disc. */
export function IconCircle({
  icon,
  colour,
  fill,
  diameter = 24,
  iconSize = 14,
}: Props): ReactElement {
  return (
    <Circle $fill={fill} $diameter={diameter}>
      <Icon name={icon} size={iconSize} colour={colour} />
    </Circle>
  );
}

const Circle = styled.View<{ $fill: ColourToken; $diameter: number }>`
  width: ${({ $diameter }) => $diameter}px;
  height: ${({ $diameter }) => $diameter}px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.full}px;
  background-color: ${({ theme, $fill }) => theme.colours[$fill]};
`;
