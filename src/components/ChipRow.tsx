import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewInstance } from 'react-native';
import { GUTTER } from '../theme/tokens';

interface Props {
  children: ReactNode;
  /** Set inside a container with gutter padding, to scroll to its edges. */
  extendsIntoGutter?: boolean;
  ref?: Ref<ScrollViewInstance>;
}

const CONTENT_STYLE = { gap: 8, paddingHorizontal: GUTTER, alignItems: 'center' } as const;

/** One horizontally scrolling line. For chips that wrap, use `<Row $wraps>`. */
export function ChipRow({ children, extendsIntoGutter = false, ref }: Props): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: extendsIntoGutter ? -GUTTER : 0 }}
      contentContainerStyle={CONTENT_STYLE}
    >
      {children}
    </ScrollView>
  );
}
