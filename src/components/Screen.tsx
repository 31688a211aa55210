import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { getColour, GUTTER, MAX_CONTENT_WIDTH } from '../theme/tokens';
import { BottomInsetContext } from './BottomInsetContext';
import { Fill } from './layout';

interface Props {
  header?: ReactNode;
  /** Fixed below the content, above the home bar and the keyboard. */
  footer?: ReactNode;
  /** Set when the tab bar, or the content itself, pads the bottom safe area. */
  omitsBottomInset?: boolean;
  children: ReactNode;
}

/** Owns the safe area and keyboard avoidance. Edge-to-edge Android needs the latter too. */
export function Screen({ header, footer, omitsBottomInset, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = omitsBottomInset ? 0 : insets.bottom;
  return (
    <Root
      behavior="padding"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {header}
      <BottomInsetContext value={footer ? 0 : bottomInset}>
        <Fill>{children}</Fill>
      </BottomInsetContext>
      {footer ? (
        <Footer style={{ paddingBottom: Math.max(bottomInset, 12) }}>
          <FooterContent>{footer}</FooterContent>
        </Footer>
      ) : null}
    </Root>
  );
}

const Root = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${getColour('background')};
`;

const Footer = styled.View`
  align-items: center;
  padding: 12px ${GUTTER}px;
  border-top-width: 1px;
  border-top-color: ${getColour('outline')};
  background-color: ${getColour('surface')};
`;

const FooterContent = styled.View`
  width: 100%;
  max-width: ${MAX_CONTENT_WIDTH - 2 * GUTTER}px;
  gap: 8px;
`;
