import type { ReactElement } from 'react';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { getColour, GUTTER, MIN_TOUCH_SIZE, RADIUS, SHADOW } from '../../theme/tokens';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Props {
  message: string;
  action?: ToastAction;
}

const ENTERING = FadeInDown.duration(180);
const EXITING = FadeOut.duration(160);
/** Clears the tab bar and the footer of a screen. */
const BOTTOM_OFFSET = 84;

export function Toast({ message, action }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Frame behavior="padding" pointerEvents="box-none">
      <Pill
        entering={ENTERING}
        exiting={EXITING}
        pointerEvents={action ? 'auto' : 'none'}
        style={[SHADOW.floating, { marginBottom: insets.bottom + BOTTOM_OFFSET }]}
      >
        <Message role="alert" variant="control" colour="background">
          {message}
        </Message>
        {action && (
          <ActionButton onPress={action.onPress}>
            <ActionLabel variant="bodyStrong" colour="background">
              {action.label}
            </ActionLabel>
          </ActionButton>
        )}
      </Pill>
    </Frame>
  );
}

const Frame = styled.KeyboardAvoidingView`
  position: absolute;
  width: 100%;
  height: 100%;
  align-items: center;
  justify-content: flex-end;
  padding: 0 ${GUTTER}px;
`;

const Pill = styled(Animated.View)`
  flex-direction: row;
  align-items: center;
  max-width: 100%;
  border-radius: ${RADIUS.sheet}px;
  background-color: ${getColour('textPrimary')};
`;

const Message = styled(Text)`
  padding: 13px 20px;
`;

const ActionButton = styled(Touchable)`
  justify-content: center;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 0 20px 0 4px;
`;

const ActionLabel = styled(Text)`
  text-decoration-line: underline;
`;
