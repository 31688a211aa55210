import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { FLOATING_BUTTON_CLEARANCE } from '../theme/tokens';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ScrollBody } from './ScrollBody';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

/** In a shorter window the icon is omitted, to leave room for the buttons. */
const MIN_ICON_WINDOW_HEIGHT = 600;

const TITLE_STYLE = { marginTop: 8 };

const CONTENT_STYLE = {
  alignItems: 'center',
  justifyContent: 'center',
  gap: 8,
  maxWidth: 360,
  paddingTop: 8,
  paddingBottom: FLOATING_BUTTON_CLEARANCE,
} as const;

/** Fills the body of a screen, and scrolls when the text is large. */
export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  const showsIcon = useWindowDimensions().height >= MIN_ICON_WINDOW_HEIGHT;
  return (
    <ScrollBody contentContainerStyle={CONTENT_STYLE}>
      {showsIcon && (
        <IconCircle icon={icon} colour="primary" fill="surfaceMuted" diameter={96} iconSize={40} />
      )}
      <Text variant="heading" role="heading" isCentred style={TITLE_STYLE}>
        {title}
      </Text>
      {message ? (
        <Text colour="textMuted" isCentred>
          {message}
        </Text>
      ) : null}
      <Actions>{children}</Actions>
    </ScrollBody>
  );
}

const Actions = styled.View`
  gap: 8px;
  min-width: 220px;
  max-width: 100%;
  margin-top: 12px;
`;
