import type { ComponentProps, ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { GUTTER } from '../theme/tokens';
import { Row } from './layout';
import { SearchField } from './SearchField';

interface Props extends ComponentProps<typeof SearchField> {
  /** A control after the field. */
  children?: ReactNode;
}

/** A search field across the screen. */
export function SearchBar({ children, ...fieldProps }: Props): ReactElement {
  return (
    <Bar>
      <SearchField {...fieldProps} />
      {children}
    </Bar>
  );
}

const Bar = styled(Row)`
  padding: 0 ${GUTTER}px 6px;
`;
