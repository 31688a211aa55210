import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { getBounds } from '../../domain/flatLay/geometry';
import { getHandlePosition, type Handle } from '../../domain/flatLay/hitTesting';
import type { Placement } from '../../domain/records';
import { PALETTES } from '../../theme/palettes';
import { getColour, RADIUS } from '../../theme/tokens';

interface Props {
  itemId: string;
  aspectRatio: number;
  side: number;
  livePlacements: SharedValue<Placement[]>;
}

const HANDLE_SIZE = 28;

/** Drawing only: the canvas's pan gesture hit-tests the handles. */
export function SelectionBox(props: Props): ReactElement {
  const { itemId, aspectRatio, side, livePlacements } = props;
  const outlineStyle = useAnimatedStyle(() => {
    const placement = livePlacements.get().find((other) => other.itemId === itemId);
    if (!placement) {
      return {};
    }
    const { x, y, size, rotation } = placement;
    return {
      ...getBounds({ x: x * side, y: y * side, size: size * side }, aspectRatio),
      transform: [{ rotate: `${rotation}deg` }],
    };
  });
  return (
    <View style={StyleSheet.absoluteFill} pointerEvents="none" aria-hidden>
      <Outline style={outlineStyle} />
      <HandleMark {...props} handle="rotate" />
      <HandleMark {...props} handle="resize" />
    </View>
  );
}

function HandleMark({
  itemId,
  aspectRatio,
  side,
  livePlacements,
  handle,
}: Props & { handle: Handle }): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const placement = livePlacements.get().find((other) => other.itemId === itemId);
    const { x, y } = placement ? getHandlePosition(placement, aspectRatio, handle) : { x: 0, y: 0 };
    return { transform: [{ translateX: x * side }, { translateY: y * side }] };
  });
  return (
    <HandleCircle style={positionStyle}>
      <Icon name={handle === 'rotate' ? 'refresh' : 'resize'} size={16} colour="onPrimary" />
    </HandleCircle>
  );
}

/** The canvas is light in both schemes. */
const Outline = styled(Animated.View)`
  position: absolute;
  border: 1.5px dashed ${PALETTES.cedar.light.textMuted};
  border-radius: 4px;
`;

const HandleCircle = styled(Animated.View)`
  position: absolute;
  top: ${-HANDLE_SIZE / 2}px;
  left: ${-HANDLE_SIZE / 2}px;
  width: ${HANDLE_SIZE}px;
  height: ${HANDLE_SIZE}px;
  align-items: center;
  justify-content: center;
  border: 2px solid ${getColour('surface')};
  border-radius: ${RADIUS.full}px;
  background-color: ${getColour('primary')};
`;
