import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { getColour, MIN_TOUCH_SIZE, RADIUS, SHADOW } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** A chip shows it beside `label`. A segment shows it instead, and keeps `label` as its name. */
  icon?: IconName;
}

export interface SingleChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const colour = isSelected ? 'textPrimary' : 'textMuted';
        return (
          <Segment
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
          >
            {isSelected && <Thumb style={SHADOW.card} />}
            {option.icon ? (
              <Icon name={option.icon} size={18} colour={colour} />
            ) : (
              <Text variant="control" colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {option.label}
              </Text>
            )}
          </Segment>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  border-radius: ${RADIUS.full}px;
  background-color: ${getColour('surfaceMuted')};
`;

const Segment = styled(Touchable)`
  flex-grow: 1;
  flex-shrink: 1;
  align-items: center;
  justify-content: center;
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 0 6px;
`;

const Thumb = styled.View`
  position: absolute;
  top: 3px;
  right: 3px;
  bottom: 3px;
  left: 3px;
  border-radius: ${RADIUS.full}px;
  background-color: ${getColour('surfaceRaised')};
`;
