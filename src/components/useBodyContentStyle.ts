import { use } from 'react';
import type { ViewStyle } from 'react-native';
import { GUTTER, MAX_CONTENT_WIDTH } from '../theme/tokens';
import { BottomInsetContext } from './BottomInsetContext';

const CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  gap: 16,
  paddingHorizontal: GUTTER,
  paddingTop: 4,
};

const BOTTOM_PADDING = 24;

/** Returns the content container style of a centred column that scrolls clear of the home bar. */
export function useBodyContentStyle(): ViewStyle {
  return { ...CONTENT_STYLE, paddingBottom: BOTTOM_PADDING + use(BottomInsetContext) };
}
