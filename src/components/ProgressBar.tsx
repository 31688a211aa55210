import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { getColour, RADIUS } from '../theme/tokens';

interface Props {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: Props): ReactElement {
  const percentage = Math.round(fraction * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <Bar style={{ width: `${percentage}%` }} />
    </Track>
  );
}

const Track = styled.View`
  height: 8px;
  overflow: hidden;
  border-radius: ${RADIUS.full}px;
  background-color: ${getColour('outline')};
`;

const Bar = styled.View`
  height: 100%;
  border-radius: ${RADIUS.full}px;
  background-color: ${getColour('primary')};
`;
