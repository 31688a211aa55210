import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { getColour } from '../../theme/tokens';
import { Portal } from './Portal';
import { useHardwareBack } from './useHardwareBack';

interface Props {
  /** The accessible name. */
  title: string;
  alignment: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

const ENTERING = FadeIn.duration(140);

/** The modal behaviour that sheets and dialogs share. */
export function Overlay({ title, alignment, onClose, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);
  // A layout effect runs before the portal mounts, so an `autoFocus` field inside keeps its focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  // People tap outside a field to hide the keyboard, which must not discard what they typed.
  const handleScrimPress = (): void => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        entering={ENTERING}
        style={StyleSheet.absoluteFill}
      >
        <Scrim testID="scrim" aria-hidden tabIndex={-1} onPress={handleScrimPress} />
        <Frame
          behavior="padding"
          style={{ justifyContent: alignment, paddingTop: insets.top + 12 }}
        >
          {children}
        </Frame>
      </Animated.View>
    </Portal>
  );
}

const Scrim = styled(Pressable)`
  position: absolute;
  width: 100%;
  height: 100%;
  background-color: ${getColour('scrim')};
`;

const Frame = styled.KeyboardAvoidingView.attrs({ pointerEvents: 'box-none' })`
  flex: 1;
  align-items: center;
`;
