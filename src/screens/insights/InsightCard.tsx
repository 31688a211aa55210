import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon, type IconName } from '../../components/Icon';
import { Card, Fill, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { getColour, RADIUS } from '../../theme/tokens';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** A control beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function InsightCard({ icon, title, subtitle, action, children }: Props): ReactElement {
  return (
    <Card>
      <Row $gap={10}>
        <IconFrame>
          <Icon name={icon} size={18} colour="primary" />
        </IconFrame>
        <Fill>
          <Text variant="section" role="heading">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="detail" colour="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </Fill>
        {action}
      </Row>
      {children}
    </Card>
  );
}

/** Says what to do to fill a card. */
export function CardHint({ children }: { children: string }): ReactElement {
  return <Text colour="textMuted">{children}</Text>;
}

const IconFrame = styled.View`
  width: 34px;
  height: 34px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.field - 2}px;
  background-color: ${getColour('surfaceMuted')};
`;
