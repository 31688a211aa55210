import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Column, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TILE_MARGIN } from '../../components/tileFrames';
import { isReady, type BatchEntry } from '../../domain/batchEntries';
import { removeWhere } from '../../domain/collections';
import { formatCount } from '../../domain/text';
import { WRITE_FAILURE_MESSAGE } from '../../hooks/useCommit';
import { CategoryChips } from '../shared/itemEntry/CategoryChips';
import { PhotoNotice } from '../shared/itemEntry/PhotoNotice';
import { SortSheet } from './SortSheet';
import type { Batch } from './useBatch';

const isUnreadable = (entry: BatchEntry): boolean => entry.status === 'unreadable';
const isWriteFailed = (entry: BatchEntry): boolean => entry.status === 'writeFailed';

/** The category for all entries, and the problems of the batch, above the review grid. */
export function BatchSummary({ batch }: { batch: Batch }): ReactElement {
  const { entries, problem } = batch;
  const [isSorting, setIsSorting] = useState(false);
  const unreadableCount = entries.filter(isUnreadable).length;
  const categoryIds = new Set(removeWhere(entries, isUnreadable).map((entry) => entry.categoryId));
  return (
    <Container $gap={6}>
      <Field label="Category for all">
        <Row $wraps>
          <CategoryChips
            categoryId={categoryIds.size === 1 ? [...categoryIds][0] : null}
            onChange={batch.setCategoryForAll}
          />
        </Row>
      </Field>
      {problem && <PhotoNotice problem={problem} onDismiss={batch.dismissProblem} />}
      {unreadableCount > 0 && (
        <Notice
          icon="alert-circle-outline"
          colour="error"
          message={`${formatCount(unreadableCount, 'photo')} couldn't be read and will be left out.`}
          onDismiss={() => batch.removeEntries(isUnreadable)}
        />
      )}
      {entries.some(isWriteFailed) && (
        <Notice icon="alert-circle-outline" colour="error" message={WRITE_FAILURE_MESSAGE}>
          <Button
            label="Try again"
            variant="secondary"
            isCompact
            onPress={() => batch.updateEntries(isWriteFailed, { status: 'waiting' })}
          />
        </Notice>
      )}
      <Hint $wraps>
        <Text variant="detail" colour="textMuted">
          Tap an item to edit it.
        </Text>
        <Button
          label="Sort one by one"
          icon="albums-outline"
          variant="text"
          isCompact
          isDisabled={!entries.some(isReady)}
          onPress={() => setIsSorting(true)}
        />
      </Hint>
      {isSorting && <SortSheet batch={batch} onClose={() => setIsSorting(false)} />}
    </Container>
  );
}

const Container = styled(Column)`
  margin: 0 ${TILE_MARGIN}px 4px;
`;

const Hint = styled(Row)`
  justify-content: space-between;
`;
