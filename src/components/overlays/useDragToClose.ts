import { use, useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { EXIT_TIMING, IsClosingContext } from './PortalLayer';

const ACTIVATION_DISTANCE = 8;
const MIN_CLOSING_DISTANCE = 80;
/** How far a sheet slides down while it fades out. */
const EXIT_DISTANCE = 160;

/** Moves a sheet with a downward drag, and calls `onClose` when the drag is long enough. */
export function useDragToClose(onClose: () => void): {
  gesture: PanGesture;
  offsetStyle: AnimatedStyle<ViewStyle>;
} {
  const isClosing = use(IsClosingContext);
  const offset = useSharedValue(0);

  useEffect(() => {
    if (isClosing) {
      offset.set(withTiming(offset.get() + EXIT_DISTANCE, EXIT_TIMING));
    }
  }, [isClosing, offset]);

  const gesture = usePanGesture({
    testID: 'sheet-drag',
    runOnJS: true,
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, canceled }) => {
      if (!canceled && translationY >= MIN_CLOSING_DISTANCE) {
        onClose();
      } else {
        offset.set(withTiming(0, EXIT_TIMING));
      }
    },
  });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { gesture, offsetStyle };
}
