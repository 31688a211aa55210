import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewInstance, type ScrollViewProps } from 'react-native';
import { useBodyContentStyle } from './useBodyContentStyle';

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollViewInstance>;
}

/** The scrolling column of a form or a detail screen. */
export function ScrollBody({ contentContainerStyle, ...props }: Props): ReactElement {
  return (
    <ScrollView
      scrollEventThrottle={32}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useBodyContentStyle(), contentContainerStyle]}
      {...props}
    />
  );
}
