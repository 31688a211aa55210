import type { ReactElement, ReactNode } from 'react';
import { css } from 'styled-components/native';
import { getColour, RADIUS } from '../theme/tokens';
import { Column } from './layout';
import { Text } from './Text';

interface Props {
  label: string;
  error?: string | null;
  children: ReactNode;
}

/** A label above a control, with its error below. */
export function Field({ label, error, children }: Props): ReactElement {
  return (
    <Column $gap={6}>
      <Text variant="label" colour="textMuted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="detail" colour="error" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

export const fieldBoxStyle = css<{ $hasError?: boolean }>`
  min-height: 48px;
  padding: 12px 14px;
  border: 1px solid ${({ theme, $hasError }) => theme.colours[$hasError ? 'error' : 'outline']};
  border-radius: ${RADIUS.field}px;
  background-color: ${getColour('background')};
`;
