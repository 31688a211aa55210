import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { joinParts } from '../domain/text';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** 'radio' for one of a set, 'checkbox' for any of a set, 'button' for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  count?: number;
  leading?: ReactNode;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Replaces the visible text as the accessible name, and must contain it. */
  accessibleName?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  count,
  leading,
  icon,
  trailingIcon,
  accessibleName = joinParts([label, count?.toString()]),
}: Props): ReactElement {
  const colour = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <TouchTarget
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
    >
      <Pill $isSelected={isSelected}>
        {leading}
        {icon && <Icon name={icon} size={16} colour={colour} />}
        <Text variant="control" colour={colour} numberOfLines={1}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" colour={isSelected ? 'onPrimary' : 'textMuted'}>
            {count}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} colour={colour} />}
      </Pill>
    </TouchTarget>
  );
}

const TouchTarget = styled(Touchable)`
  justify-content: center;
  max-width: 100%;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 4px 0;
`;

const Pill = styled.View<{ $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 5px;
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: 36px;
  padding: 4px 14px;
  border-radius: ${RADIUS.full}px;
  border: 1px solid
    ${({ theme, $isSelected }) => theme.colours[$isSelected ? 'primary' : 'outline']};
  background-color: ${({ theme, $isSelected }) => theme.colours[$isSelected ? 'primary' : 'surface']};
`;
