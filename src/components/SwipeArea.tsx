import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface Props {
  /** Receives 1 for a swipe to the left and -1 for a swipe to the right. */
  onStep: (step: 1 | -1) => void;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 48;
const FADE_DISTANCE = 320;
const RETURN_TIMING = { duration: 180 };

/** Its content follows a horizontal drag. A vertical drag is left to the enclosing scroll view. */
export function SwipeArea({ onStep, children }: Props): ReactElement {
  const offset = useSharedValue(0);
  const gesture = usePanGesture({
    testID: 'swipe-area',
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => offset.set(translationX),
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onStep(translationX < 0 ? 1 : -1);
        // The new content enters from the opposite side.
        offset.set(-translationX);
      }
      offset.set(withTiming(0, RETURN_TIMING));
    },
  });
  const style = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={{ overflow: 'hidden' }}>
        <Animated.View style={style}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
