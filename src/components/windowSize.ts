import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;
const TABLET_MIN_SIDE = 600;

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WIDTH;
}

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= TABLET_MIN_SIDE;
}
