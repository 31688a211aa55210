import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import type { ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Fill } from '../../components/layout';
import { ScrollBody } from '../../components/ScrollBody';
import { getColour, RADIUS } from '../../theme/tokens';

interface Props {
  picker: ReactNode;
  /** True while the picker's search field has the focus. */
  isSearching: boolean;
  formRef?: Ref<ScrollViewInstance>;
  /** The form. */
  children: ReactNode;
}

/** Below this height, as with an open keyboard, the part that has the focus hides the other. */
const MIN_SPLIT_HEIGHT = 440;
const FORM_CONTENT_STYLE = { gap: 10, paddingTop: 14, paddingBottom: 12 };

/** A picker above a form panel. Place it in a `Screen` with `omitsBottomInset`. */
export function PickerFormLayout({ picker, isSearching, formRef, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [isShort, setIsShort] = useState(false);
  const [isFormFocused, setIsFormFocused] = useState(false);
  const showsPicker = !isShort || !isFormFocused;
  const showsForm = !isShort || !isSearching;
  return (
    <Fill
      testID="picker-form"
      onLayout={({ nativeEvent }) => setIsShort(nativeEvent.layout.height < MIN_SPLIT_HEIGHT)}
    >
      <PickerArea aria-hidden={!showsPicker} style={{ flexGrow: showsPicker ? 1 : 0 }}>
        {picker}
      </PickerArea>
      <FormPanel
        onFocus={() => setIsFormFocused(true)}
        onBlur={() => setIsFormFocused(false)}
        style={{
          display: showsForm ? 'flex' : 'none',
          maxHeight: showsPicker ? '52%' : '100%',
          paddingBottom: isShort ? 0 : insets.bottom,
        }}
      >
        <ScrollBody ref={formRef} contentContainerStyle={FORM_CONTENT_STYLE}>
          {children}
        </ScrollBody>
      </FormPanel>
    </Fill>
  );
}

const PickerArea = styled.View`
  flex-basis: 0;
  overflow: hidden;
`;

const FormPanel = styled.View`
  border: 1px solid ${getColour('outline')};
  border-bottom-width: 0;
  border-top-left-radius: ${RADIUS.sheet}px;
  border-top-right-radius: ${RADIUS.sheet}px;
  background-color: ${getColour('surface')};
`;
