import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { IconButton } from './IconButton';
import { Row } from './layout';

interface Props {
  /** Completes the accessible names "Previous …" and "Next …". */
  unit: string;
  onStep: (step: 1 | -1) => void;
  hasPrevious?: boolean;
  hasNext?: boolean;
  /** The current value. */
  children: ReactNode;
}

/** Previous and next buttons on either side of a value. */
export function Stepper({
  unit,
  onStep,
  hasPrevious = true,
  hasNext = true,
  children,
}: Props): ReactElement {
  return (
    <Container $gap={0}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        isPlain
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        isPlain
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Container>
  );
}

const Container = styled(Row)`
  justify-content: space-between;
`;
