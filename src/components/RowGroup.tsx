import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Card, Divider } from './layout';

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Group>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Group>
  );
}

const Group = styled(Card)`
  gap: 0px;
  padding: 2px 16px;
`;
