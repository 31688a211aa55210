import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { getColour } from '../theme/tokens';
import { Card } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Figure {
  label: string;
  value: string;
  onPress?: () => void;
}

/** Two or three figures side by side, divided by lines. */
export function FigureRow({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <Container>
      {figures.map(({ label, value, onPress }, index) => (
        <Cell
          key={label}
          as={onPress ? Touchable : undefined}
          {...(onPress && { onPress })}
          accessible
          $hasDivider={index > 0}
        >
          <Text variant="section" isCentred maxFontSizeMultiplier={1.4}>
            {value}
          </Text>
          <Text variant="caption" colour="textMuted" isCentred maxFontSizeMultiplier={1.6}>
            {label}
          </Text>
        </Cell>
      ))}
    </Container>
  );
}

const Container = styled(Card)`
  flex-direction: row;
  gap: 0px;
  padding: 10px 0;
`;

const Cell = styled.View<{ $hasDivider: boolean }>`
  flex: 1;
  justify-content: center;
  gap: 2px;
  min-height: 44px;
  padding: 0 6px;
  border-left-width: ${({ $hasDivider }) => ($hasDivider ? 1 : 0)}px;
  border-left-color: ${getColour('outline')};
`;
