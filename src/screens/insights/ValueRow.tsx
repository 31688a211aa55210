import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { Fill, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinParts } from '../../domain/text';

interface Props {
  label: string;
  value: string;
  detail?: string;
  /** A picture. A row without one ends in a chevron. */
  leading?: ReactNode;
  onPress: () => void;
}

/** A row that emphasises its value. */
export function ValueRow({ label, value, detail, leading, onPress }: Props): ReactElement {
  return (
    <Container aria-label={joinParts([label, value, detail])} onPress={onPress}>
      {leading}
      <Fill>
        <Row $gap={6}>
          <Fill>
            <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.6}>
              {label}
            </Text>
          </Fill>
          <Text variant="bodyStrong" colour="primary" maxFontSizeMultiplier={1.6}>
            {value}
          </Text>
          {!leading && <Icon name="chevron-forward" size={14} colour="textMuted" />}
        </Row>
        {detail ? (
          <Text variant="detail" colour="textMuted">
            {detail}
          </Text>
        ) : null}
      </Fill>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 6px 0;
`;
