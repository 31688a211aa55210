import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { ItemImage } from '../../components/items/ItemImage';
import { Touchable } from '../../components/Touchable';
import type { Transform } from '../../domain/flatLay/edits';
import { getBounds } from '../../domain/flatLay/geometry';
import type { ClothingItem, Placement } from '../../domain/records';
import { NUDGES } from './nudges';

interface Props {
  item: ClothingItem;
  aspectRatio: number;
  side: number;
  livePlacements: SharedValue<Placement[]>;
  isSelected: boolean;
  onSelect: () => void;
  onNudge: (transform: Transform) => void;
}

const NUDGE_ACTIONS = NUDGES.map(({ label }) => ({ name: label, label }));

/** Laid out at the size of the canvas and scaled down, so that a gesture changes no layout. */
export function CanvasPiece({
  item,
  aspectRatio,
  side,
  livePlacements,
  isSelected,
  onSelect,
  onNudge,
}: Props): ReactElement {
  const { id } = item;
  const bounds = getBounds({ x: side / 2, y: side / 2, size: side }, aspectRatio);
  const animatedStyle = useAnimatedStyle(() => {
    const placement = livePlacements.get().find(({ itemId }) => itemId === id);
    if (!placement) {
      return {};
    }
    return {
      transform: [
        { translateX: (placement.x - 0.5) * side },
        { translateY: (placement.y - 0.5) * side },
        { rotate: `${placement.rotation}deg` },
        { scaleX: placement.isFlipped ? -placement.size : placement.size },
        { scaleY: placement.size },
      ],
    };
  });
  return (
    <Animated.View style={[{ position: 'absolute', ...bounds }, animatedStyle]}>
      <Touchable
        role="radio"
        aria-label={item.name}
        aria-checked={isSelected}
        accessibilityActions={NUDGE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const nudge = NUDGES.find(({ label }) => label === nativeEvent.actionName);
          onNudge(nudge?.transform ?? {});
        }}
        onPress={onSelect}
        style={StyleSheet.absoluteFill}
      >
        <ItemImage item={item} isFullSize />
      </Touchable>
    </Animated.View>
  );
}
