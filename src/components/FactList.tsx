import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { RowGroup } from './RowGroup';
import { Text } from './Text';

interface Props {
  /** Values by label. A fact with no value is omitted. */
  facts: Record<string, string | null | undefined>;
}

export function FactList({ facts }: Props): ReactElement {
  return (
    <RowGroup>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <FactRow key={label} accessible>
            <Text colour="textMuted">{label}</Text>
            <Text variant="bodyStrong">{value}</Text>
          </FactRow>
        ))}
    </RowGroup>
  );
}

const FactRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 16px;
  padding: 13px 0;
`;
