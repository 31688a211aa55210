import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE, type ColourToken } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  colour?: ColourToken;
  isDisabled?: boolean;
}

/** An icon above a caption. The buttons of a row share its spare width. */
export function ToolbarButton({ icon, label, onPress, colour, isDisabled }: Props): ReactElement {
  return (
    <Container aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
      <Icon name={icon} size={21} colour={colour} />
      <Text variant="caption" colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-grow: 1;
  flex-shrink: 1;
  align-items: center;
  justify-content: center;
  gap: 3px;
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: 48px;
`;
