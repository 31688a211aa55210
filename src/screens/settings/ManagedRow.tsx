import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '../../components/IconButton';
import { Card, Fill } from '../../components/layout';
import { Text } from '../../components/Text';

interface Props {
  name: string;
  /** How many records use it, such as "3 items". */
  usage: string;
  leading?: ReactNode;
  onEdit: () => void;
  onDelete: () => void;
}

/** A category, occasion, tag or location with its edit and delete buttons. */
export function ManagedRow({ name, usage, leading, onEdit, onDelete }: Props): ReactElement {
  return (
    <Container>
      {leading}
      <Label accessible>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="detail" colour="textMuted">
          {usage}
        </Text>
      </Label>
      <IconButton
        icon="create-outline"
        label={`Edit ${name}`}
        colour="textMuted"
        isPlain
        onPress={onEdit}
      />
      <IconButton
        icon="trash-outline"
        label={`Delete ${name}`}
        colour="textMuted"
        isPlain
        onPress={onDelete}
      />
    </Container>
  );
}

const Container = styled(Card)`
  flex-direction: row;
  align-items: center;
  gap: 0px;
  padding: 8px 4px;
`;

const Label = styled(Fill)`
  padding-left: 12px;
`;
