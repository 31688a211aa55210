import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { Row } from '../../components/layout';
import { Sheet } from '../../components/overlays/Sheet';
import { isReady } from '../../domain/batchEntries';
import { CategoryChips } from '../shared/itemEntry/CategoryChips';
import type { Batch } from './useBatch';

interface Props {
  batch: Batch;
  onClose: () => void;
}

/** Shows each ready entry in turn. One tap sets its category and moves to the next. */
export function SortSheet({ batch, onClose }: Props): ReactElement {
  const [index, setIndex] = useState(0);
  const entries = batch.entries.filter(isReady);
  const entry = entries[index];

  function selectCategory(categoryId: string): void {
    batch.updateEntries(({ id }) => id === entry.id, { categoryId });
    if (index + 1 < entries.length) {
      setIndex(index + 1);
    } else {
      onClose();
    }
  }

  return (
    <Sheet title={`Item ${index + 1} of ${entries.length}`} onClose={onClose}>
      <Centred>
        <ItemThumbnail
          item={{ ...entry.photo, categoryId: entry.categoryId, colour: null }}
          size={180}
          isFullSize
        />
      </Centred>
      <Field label="Tap its category">
        <Row $wraps>
          <CategoryChips categoryId={entry.categoryId} onChange={selectCategory} />
        </Row>
      </Field>
      <Button
        label="Previous"
        icon="chevron-back"
        variant="text"
        isCompact
        isDisabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
    </Sheet>
  );
}

const Centred = styled.View`
  align-items: center;
`;
