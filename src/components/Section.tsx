import type { ReactElement, ReactNode } from 'react';
import { Column, Fill, Row } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  /** A control beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <Column $gap={action ? 2 : 10}>
      <Row>
        <Fill>
          <Text variant="section" role="heading">
            {title}
          </Text>
        </Fill>
        {action}
      </Row>
      {children}
    </Column>
  );
}
