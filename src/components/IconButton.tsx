import type { ReactElement } from 'react';
import styled, { css } from 'styled-components/native';
import { getColour, MIN_TOUCH_SIZE, RADIUS, type ColourToken } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  colour?: ColourToken;
  /** Omits the circle. */
  isPlain?: boolean;
  isDisabled?: boolean;
  /** When set, the control is a toggle. */
  isChecked?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  colour,
  isPlain = false,
  isDisabled = false,
  isChecked,
}: Props): ReactElement {
  return (
    <Circle
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      $isPlain={isPlain}
    >
      <Icon name={icon} colour={colour} />
    </Circle>
  );
}

const outlinedStyle = css`
  border: 1px solid ${getColour('outline')};
  background-color: ${getColour('surface')};
`;

const Circle = styled(Touchable)<{ $isPlain: boolean }>`
  width: ${MIN_TOUCH_SIZE}px;
  height: ${MIN_TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.full}px;
  ${({ $isPlain }) => !$isPlain && outlinedStyle}
`;
