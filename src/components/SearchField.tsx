import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { FONT, getColour, MIN_TOUCH_SIZE, RADIUS } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  placeholder?: string;
  query: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
  onFocusChange?: (isFocused: boolean) => void;
}

export function SearchField({
  label,
  placeholder = label,
  query,
  onChange,
  autoFocus,
  onFocusChange,
}: Props): ReactElement {
  const { colours, scheme } = useTheme();
  return (
    <Container>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colours.textMuted}
        selectionColor={colours.primary}
        keyboardAppearance={scheme}
        value={query}
        onChangeText={onChange}
        autoFocus={autoFocus}
        onFocus={() => onFocusChange?.(true)}
        onBlur={() => onFocusChange?.(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.5}
      />
      <LeadingSlot>
        <Icon name="search-outline" size={18} colour="textMuted" />
      </LeadingSlot>
      {query !== '' && (
        <TrailingSlot>
          <IconButton
            icon="close-circle"
            label="Clear search"
            colour="textMuted"
            isPlain
            onPress={() => onChange('')}
          />
        </TrailingSlot>
      )}
    </Container>
  );
}

const Container = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  justify-content: center;
`;

const Input = styled.TextInput`
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 0 40px;
  border: 1px solid ${getColour('outline')};
  border-radius: ${RADIUS.full}px;
  background-color: ${getColour('surface')};
  font-family: ${FONT.regular};
  font-size: 16px;
  color: ${getColour('textPrimary')};
`;

const LeadingSlot = styled.View`
  position: absolute;
  left: 14px;
  pointer-events: none;
`;

const TrailingSlot = styled.View`
  position: absolute;
  right: 0;
`;
