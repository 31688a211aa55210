import { useWindowDimensions, type ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

interface Zoom {
  gesture: ComposedGesture;
  zoomStyle: AnimatedStyle<ViewStyle>;
  zoomBy: (factor: number) => void;
}

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, pan and double tap for a picture that fills the window. */
export function useZoom(): Zoom {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // From -1 to 1 of the distance that the picture can move, so that it recentres on zooming out.
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);

  const pinch = usePinchGesture({
    testID: 'photo-pinch',
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const overflow = (scale.get() - 1) / 2;
      if (overflow > 0) {
        panX.set(clamp(panX.get() + changeX / (width * overflow), -1, 1));
        panY.set(clamp(panY.get() + changeY / (height * overflow), -1, 1));
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: () => {
      'worklet';
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    },
  });

  const zoomStyle = useAnimatedStyle(() => {
    const overflow = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: panX.get() * width * overflow },
        { translateY: panY.get() * height * overflow },
        { scale: scale.get() },
      ],
    };
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    zoomStyle,
    zoomBy: (factor) => scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE))),
  };
}
