import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { getColour, RADIUS } from '../../theme/tokens';
import { Text } from '../Text';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  message?: string;
  onClose: () => void;
  /** Content and buttons. See `Portal` for where to keep the state of a text input. */
  children: ReactNode;
}

const CONTENT_STYLE = { gap: 10, padding: 20 };

/** A centred dialog, open while it is mounted. For a plain question, call `useConfirm`. */
export function Dialog({ title, message, onClose, children }: Props): ReactElement {
  return (
    <Overlay title={title} alignment="center" onClose={onClose}>
      <Panel>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={CONTENT_STYLE}>
          <Text variant="heading" role="heading" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {message ? <Message colour="textMuted">{message}</Message> : null}
          {children}
        </ScrollView>
      </Panel>
    </Overlay>
  );
}

const Panel = styled.View`
  flex-shrink: 1;
  width: 88%;
  max-width: 380px;
  margin-bottom: 32px;
  border: 1px solid ${getColour('outline')};
  border-radius: ${RADIUS.sheet}px;
  background-color: ${getColour('surface')};
`;

const Message = styled(Text)`
  margin-bottom: 8px;
`;
