import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { GUTTER, MAX_CONTENT_WIDTH } from '../theme/tokens';
import { SegmentedControl, type SingleChoiceProps } from './SegmentedControl';

interface Props<Value extends string> extends SingleChoiceProps<Value> {
  /** Set above a `ScrollBody`, to match its width on a tablet. */
  isCentred?: boolean;
}

/** A segmented control below the header, which switches the body of a screen. */
export function SegmentBar<Value extends string>({
  isCentred,
  ...props
}: Props<Value>): ReactElement {
  return (
    <Bar style={isCentred && { maxWidth: MAX_CONTENT_WIDTH }}>
      <SegmentedControl {...props} />
    </Bar>
  );
}

const Bar = styled.View`
  align-self: center;
  width: 100%;
  padding: 0 ${GUTTER}px 8px;
`;
