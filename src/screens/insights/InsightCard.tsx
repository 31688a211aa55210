import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from '../../components/Icon';
import { IconFrame } from '../../components/IconFrame';
import { Card, Fill, Row } from '../../components/layout';
import { Text } from '../../components/Text';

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
