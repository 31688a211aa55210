import { useState, type ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { findById } from '../../domain/collections';
import { sortOccasions } from '../../domain/occasions';
import { useAppData } from '../../hooks/useAppData';

interface Props {
  occasionId: string | null;
  onChange: (occasionId: string | null) => void;
}

const NO_OCCASION = { id: null, name: 'Any occasion' };

/** Renders nothing until an occasion exists. */
export function OccasionChip({ occasionId, onChange }: Props): ReactElement | null {
  const occasions = useAppData((data) => sortOccasions(data.occasions));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (occasions.length === 0) {
    return null;
  }
  return (
    <>
      <Chip
        label={(findById(occasions, occasionId) ?? NO_OCCASION).name}
        trailingIcon="chevron-down"
        isSelected={occasionId !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title="Occasion"
          onClose={() => setIsSheetOpen(false)}
          actions={[NO_OCCASION, ...occasions].map(({ id, name }) => ({
            label: name,
            isSelected: id === occasionId,
            onPress: () => onChange(id),
          }))}
        />
      )}
    </>
  );
}
