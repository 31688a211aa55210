import type { ReactElement } from 'react';
import { ItemTile } from '../../components/items/ItemTile';
import { TileStrip } from '../../components/TileStrip';
import type { ClothingItem } from '../../domain/records';
import { useStableCallback } from '../../hooks/useStableCallback';

interface Props {
  /** Best first. */
  candidates: ClothingItem[];
  onSelect: (itemId: string) => void;
}

export function CandidateStrip({ candidates, onSelect }: Props): ReactElement {
  const handleSelect = useStableCallback(onSelect);
  return (
    <TileStrip
      records={candidates}
      renderTile={(item) => (
        <ItemTile
          item={item}
          caption={item === candidates[0] ? 'Best match' : undefined}
          onPress={handleSelect}
        />
      )}
    />
  );
}
