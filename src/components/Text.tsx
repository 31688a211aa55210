import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { TYPOGRAPHY, type ColourToken } from '../theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  colour?: ColourToken;
  isCentred?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'textPrimary',
  isCentred = false,
  style,
  ...props
}: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        TYPOGRAPHY[variant],
        { color: colours[colour], flexShrink: 1, textAlign: isCentred ? 'center' : undefined },
        style,
      ]}
      {...props}
    />
  );
}
