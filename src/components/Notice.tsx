import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { getColour, RADIUS, type ColourToken } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Fill, Row } from './layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  message: string;
  colour?: ColourToken;
  onDismiss?: () => void;
  /** Buttons, below the message. */
  children?: ReactNode;
}

/** A quiet inline message. */
export function Notice({
  icon,
  message,
  colour = 'primary',
  onDismiss,
  children,
}: Props): ReactElement {
  return (
    <Container>
      <Row $gap={10}>
        <Icon name={icon} colour={colour} />
        <Fill>
          <Text variant="control" aria-live="polite">
            {message}
          </Text>
        </Fill>
        {onDismiss && (
          <DismissSlot>
            <IconButton
              icon="close"
              label="Dismiss"
              colour="textMuted"
              isPlain
              onPress={onDismiss}
            />
          </DismissSlot>
        )}
      </Row>
      {children ? <Row $wraps>{children}</Row> : null}
    </Container>
  );
}

const Container = styled.View`
  gap: 8px;
  padding: 12px 14px;
  border-radius: ${RADIUS.tile}px;
  background-color: ${getColour('surfaceMuted')};
`;

const DismissSlot = styled.View`
  margin: -10px -10px -10px 0;
`;
