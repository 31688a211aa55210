import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { Fill } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

interface Props {
  accessibleName: string;
  axisLabel: string;
  /** Shown above the bar. */
  valueText: string;
  /** The height of the bar, from 0 to 1. A bar of 0 cannot be pressed. */
  fraction: number;
  isHighlighted: boolean;
  onPress: () => void;
}

const MAX_HEIGHT = 104;
const MIN_HEIGHT = 4;

/** One vertical bar of a chart, with its value above and its label below. */
export function BarColumn(props: Props): ReactElement {
  const { accessibleName, axisLabel, valueText, fraction, isHighlighted, onPress } = props;
  const { colours } = useTheme();
  const height = Math.max(MIN_HEIGHT, fraction * MAX_HEIGHT);
  const isEmpty = fraction === 0;
  return (
    <Fill>
      <Container
        as={isEmpty ? undefined : Touchable}
        {...(isEmpty ? { role: 'img' } : { onPress })}
        accessible
        aria-label={accessibleName}
      >
        <ValueText
          variant="caption"
          colour="textMuted"
          isCentred
          numberOfLines={1}
          allowFontScaling={false}
        >
          {valueText}
        </ValueText>
        <Svg aria-hidden width="100%" height={height}>
          <Rect
            x="20%"
            width="60%"
            height={height}
            rx={Math.min(5, height / 2)}
            fill={isEmpty ? colours.outline : colours.primary}
            fillOpacity={isHighlighted ? 1 : 0.72}
          />
        </Svg>
      </Container>
      <Text
        aria-hidden
        variant="caption"
        colour="textMuted"
        isCentred
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {axisLabel}
      </Text>
    </Fill>
  );
}

const Container = styled.View`
  align-items: center;
  justify-content: flex-end;
  gap: 4px;
  min-height: ${MAX_HEIGHT + 26}px;
  padding-bottom: 4px;
`;

/** Wider than its column, so that a long value is not truncated. */
const ValueText = styled(Text)`
  width: 90px;
  max-width: 90px;
  pointer-events: none;
`;
