import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { Fill, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinParts } from '../../domain/text';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

interface Props {
  label: string;
  valueText: string;
  detail?: string;
  /** The length of the bar, from 0 to 1. */
  fraction: number;
  /** An sRGB value that replaces the theme's primary colour. */
  colourValue?: string;
  onPress: () => void;
}

const BAR_HEIGHT = 10;
const BAR_SHAPE = { y: 1, height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
const MIN_PERCENTAGE = 3;

/** A labelled horizontal bar. */
export function BarRow({
  label,
  valueText,
  detail,
  fraction,
  colourValue,
  onPress,
}: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <Container aria-label={joinParts([label, detail, valueText])} onPress={onPress}>
      <Row>
        <Fill>
          <Text variant="control" numberOfLines={2}>
            {label}
          </Text>
        </Fill>
        {detail ? (
          <Text variant="caption" colour="textMuted" maxFontSizeMultiplier={1.3}>
            {detail}
          </Text>
        ) : null}
        <Text variant="label" maxFontSizeMultiplier={1.5}>
          {valueText}
        </Text>
      </Row>
      <Svg aria-hidden width="100%" height={BAR_HEIGHT + 2}>
        <Rect {...BAR_SHAPE} width="100%" fill={colours.surfaceMuted} />
        <Rect
          {...BAR_SHAPE}
          x={0.5}
          width={`${Math.max(MIN_PERCENTAGE, fraction * 99.6)}%`}
          fill={colourValue ?? colours.primary}
          // The outline keeps white visible in the light scheme, and black in the dark one.
          stroke={colourValue ? colours.textMuted : 'none'}
          strokeOpacity={0.5}
        />
      </Svg>
    </Container>
  );
}

const Container = styled(Touchable)`
  justify-content: center;
  gap: 4px;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 5px 0;
`;
