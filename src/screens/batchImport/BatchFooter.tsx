import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Column, Fill, Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { isWaiting } from '../../domain/batchEntries';
import type { Batch } from './useBatch';

/** The progress while photos are waiting, and afterwards the buttons that add more. */
export function BatchFooter({ batch }: { batch: Batch }): ReactElement {
  const { entries } = batch;
  const doneCount = entries.length - entries.filter(isWaiting).length;
  if (doneCount === entries.length) {
    return (
      <Actions $wraps>
        <Button
          label="Choose more"
          icon="images-outline"
          variant="text"
          isCompact
          onPress={batch.chooseFromGallery}
        />
        <Button
          label="Take more"
          icon="camera-outline"
          variant="text"
          isCompact
          onPress={batch.takePhotos}
        />
      </Actions>
    );
  }
  return (
    <Row $gap={16}>
      <Fill>
        <Column>
          <Text variant="control">{`Preparing photo ${doneCount + 1} of ${entries.length}`}</Text>
          <ProgressBar label="Photos prepared" fraction={doneCount / entries.length} />
        </Column>
      </Fill>
      <Button
        label="Stop"
        variant="secondary"
        isCompact
        onPress={() => batch.removeEntries(isWaiting)}
      />
    </Row>
  );
}

const Actions = styled(Row)`
  justify-content: space-evenly;
`;
