import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { getColour, GUTTER, MAX_CONTENT_WIDTH, RADIUS } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Fill, Row } from '../layout';
import { ScrollBody } from '../ScrollBody';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { useDragToClose } from './useDragToClose';

interface Props {
  title: string;
  onClose: () => void;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  /** See `Portal` for where to keep the state of a text input. */
  children: ReactNode;
}

const ENTERING = SlideInDown.duration(220);
const CONTENT_STYLE = { paddingBottom: 8 };

/** A bottom sheet, open while it is mounted. */
export function Sheet(props: Props): ReactElement {
  return (
    <Overlay title={props.title} alignment="flex-end" onClose={props.onClose}>
      <Frame entering={ENTERING}>
        <SheetPanel {...props} />
      </Frame>
    </Overlay>
  );
}

function SheetPanel({ title, onClose, footer, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { gesture, offsetStyle } = useDragToClose(onClose);
  return (
    <Panel style={[{ paddingBottom: Math.max(insets.bottom, 12) }, offsetStyle]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <DragHandle />
          <Header>
            <Fill>
              <Text variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
            </Fill>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Header>
        </View>
      </GestureDetector>
      <ScrollBody tabIndex={0} contentContainerStyle={CONTENT_STYLE}>
        {children}
      </ScrollBody>
      {footer ? <Footer>{footer}</Footer> : null}
    </Panel>
  );
}

const Frame = styled(Animated.View)`
  flex-shrink: 1;
  width: 100%;
  max-width: ${MAX_CONTENT_WIDTH}px;
`;

const Panel = styled(Animated.View)`
  flex-shrink: 1;
  border-top-left-radius: ${RADIUS.sheet}px;
  border-top-right-radius: ${RADIUS.sheet}px;
  background-color: ${getColour('surface')};
`;

const DragHandle = styled.View`
  align-self: center;
  width: 36px;
  height: 4px;
  margin-top: 7px;
  border-radius: ${RADIUS.full}px;
  background-color: ${getColour('outline')};
`;

const Header = styled(Row)`
  padding: 3px ${GUTTER}px 6px;
`;

const Footer = styled.View`
  gap: 8px;
  padding: 8px ${GUTTER}px 0;
`;
