import { createContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

interface Props {
  id: string;
  isTop: boolean;
  isClosing: boolean;
  /** Called with `id` when the exit transition ends. Its identity must be stable. */
  onClosed: (id: string) => void;
  children: ReactNode;
}

export const EXIT_TIMING = { duration: 160 };

/** True inside a layer during its exit transition. */
export const IsClosingContext = createContext(false);

/** A closing layer fades out and takes no input, so the screen below responds at once. */
export function PortalLayer({ id, isTop, isClosing, onClosed, children }: Props): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isClosing ? withTiming(0, EXIT_TIMING) : 1,
  }));

  useEffect(() => {
    const timer = isClosing ? setTimeout(() => onClosed(id), EXIT_TIMING.duration) : undefined;
    return () => clearTimeout(timer);
  }, [id, isClosing, onClosed]);

  return (
    <Animated.View
      collapsable={false}
      aria-hidden={!isTop}
      pointerEvents={isClosing ? 'none' : 'auto'}
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      <IsClosingContext value={isClosing}>{children}</IsClosingContext>
    </Animated.View>
  );
}
