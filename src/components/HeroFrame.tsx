import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { GUTTER } from '../theme/tokens';
import { useIsNarrowWindow } from './windowSize';

const MAX_HEIGHT_FRACTION = 0.46;

/** The distance from the picture to the bottom of the title below it. */
const TITLE_HEIGHT = 50;

function useHeroSide(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width - 2 * GUTTER, height * MAX_HEIGHT_FRACTION);
}

/** Centres the square picture of a detail screen, small enough to leave its title in view. */
export function HeroFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={{ alignSelf: 'center', width: '100%', maxWidth: useHeroSide() }}>{children}</View>
  );
}

/**
 * The header repeats the title below a `HeroFrame` once it has scrolled out of view, unless the
 * window is too narrow for it. Pass `onScroll` to the `ScrollBody`.
 */
export function useHeaderTitle(): { showsTitle: boolean; onScroll: ScrollViewProps['onScroll'] } {
  const titleOffset = useHeroSide() + TITLE_HEIGHT;
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const isNarrow = useIsNarrowWindow();
  return {
    showsTitle: isTitleHidden && !isNarrow,
    onScroll: ({ nativeEvent }) => setIsTitleHidden(nativeEvent.contentOffset.y > titleOffset),
  };
}
