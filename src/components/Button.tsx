import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE, RADIUS, type ColourToken } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

interface VariantColours {
  text: ColourToken;
  fill?: ColourToken;
  border?: ColourToken;
}

const VARIANT_COLOURS: Record<ButtonVariant, VariantColours> = {
  primary: { text: 'onPrimary', fill: 'primary' },
  secondary: { text: 'textPrimary', fill: 'surface', border: 'outline' },
  destructive: { text: 'onPrimary', fill: 'error' },
  text: { text: 'primary' },
};

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** For headers and rows. */
  isCompact?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
}: Props): ReactElement {
  const colours = VARIANT_COLOURS[variant];
  return (
    <Container
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      $colours={colours}
      $isCompact={isCompact}
    >
      {icon && <Icon name={icon} size={18} colour={colours.text} />}
      <Text
        variant="bodyStrong"
        colour={colours.text}
        isCentred
        maxFontSizeMultiplier={isCompact ? 1.4 : 2}
      >
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)<{ $colours: VariantColours; $isCompact: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  max-width: 100%;
  min-height: ${({ $isCompact }) => ($isCompact ? MIN_TOUCH_SIZE : 50)}px;
  padding: 6px ${({ $colours }) => ($colours.fill ? 18 : 8)}px;
  border-radius: ${RADIUS.full}px;
  border: 1px solid
    ${({ theme, $colours }) => ($colours.border ? theme.colours[$colours.border] : 'transparent')};
  background-color: ${({ theme, $colours }) =>
    $colours.fill ? theme.colours[$colours.fill] : 'transparent'};
`;
