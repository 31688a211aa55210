import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { IconCircle } from '../../components/IconCircle';
import { getBounds } from '../../domain/flatLay/geometry';
import { getHandlePosition, type Handle } from '../../domain/flatLay/hitTesting';
import type { Placement } from '../../domain/records';
import { getColour } from '../../theme/tokens';

interface Props {
  itemId: string;
  aspectRatio: number;
  side: number;
  livePlacements: SharedValue<Placement[]>;
}

const HANDLE_SIZE = 26;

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
    <HandleFrame style={positionStyle}>
      <IconCircle
        icon={handle === 'rotate' ? 'refresh' : 'resize'}
        colour="onPhotoMark"
        fill="photoMark"
        diameter={HANDLE_SIZE}
        iconSize={16}
      />
    </HandleFrame>
  );
}

const Outline = styled(Animated.View)`
  position: absolute;
  border: 1.5px dashed ${getColour('photoMark')};
  border-radius: 4px;
`;

const HandleFrame = styled(Animated.View)`
  position: absolute;
  top: ${-HANDLE_SIZE / 2}px;
  left: ${-HANDLE_SIZE / 2}px;
`;
