import type { ReactElement, Ref } from 'react';
import type { TextInputInstance, TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { FONT, getColour } from '../theme/tokens';
import { Field, fieldBoxStyle } from './Field';

interface Props extends TextInputProps {
  label: string;
  error?: string | null;
  ref?: Ref<TextInputInstance>;
}

const MULTILINE_STYLE = { minHeight: 84, textAlignVertical: 'top' } as const;

/** Limits are validated rather than set as `maxLength`, which would truncate pasted text. */
export function TextField({ label, error, ...inputProps }: Props): ReactElement {
  const { colours, scheme } = useTheme();
  return (
    <Field label={label} error={error}>
      <Input
        aria-label={label}
        placeholderTextColor={colours.textMuted}
        selectionColor={colours.primary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        style={inputProps.multiline && MULTILINE_STYLE}
        $hasError={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}

const Input = styled.TextInput<{ $hasError: boolean }>`
  ${fieldBoxStyle}
  font-family: ${FONT.regular};
  font-size: 16px;
  color: ${getColour('textPrimary')};
`;
