import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewInstance, type ScrollViewProps } from 'react-native';
import { GUTTER, MAX_CONTENT_WIDTH } from '../theme/tokens';

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollViewInstance>;
}

export const BODY_CONTENT_STYLE = {
  flexGrow: 1,
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  gap: 16,
  paddingHorizontal: GUTTER,
  paddingTop: 4,
  paddingBottom: 24,
} as const;

/** The scrolling column of a form or a detail screen. */
export function ScrollBody({ contentContainerStyle, ...props }: Props): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[BODY_CONTENT_STYLE, contentContainerStyle]}
      {...props}
    />
  );
}
