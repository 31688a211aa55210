import type { ReactElement } from 'react';
import { Card } from './layout';
import { Text } from './Text';

export function NotesCard({ notes }: { notes: string | null }): ReactElement | null {
  if (!notes) {
    return null;
  }
  return (
    <Card $gap={4}>
      <Text variant="label" colour="textMuted">
        Notes
      </Text>
      <Text selectable>{notes}</Text>
    </Card>
  );
}
