import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MAX_HEIGHT_FRACTION = 0.46;

/** Centres the square picture of a detail screen, small enough to leave its title in view. */
export function HeroFrame({ children }: { children: ReactNode }): ReactElement {
  const maxWidth = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return <View style={{ alignSelf: 'center', width: '100%', maxWidth }}>{children}</View>;
}
