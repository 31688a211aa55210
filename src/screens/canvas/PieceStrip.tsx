import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { Touchable } from '../../components/Touchable';
import type { ClothingItem } from '../../domain/records';
import { RADIUS } from '../../theme/tokens';

interface Props {
  items: ClothingItem[];
  selectedId: string | null;
  onSelect: (itemId: string) => void;
}

/** Selects a piece, also one that others cover on the canvas. */
export function PieceStrip({ items, selectedId, onSelect }: Props): ReactElement {
  return (
    <Strip horizontal showsHorizontalScrollIndicator={false}>
      {items.map((item) => (
        <Entry
          key={item.id}
          aria-label={`Select ${item.name}`}
          onPress={() => onSelect(item.id)}
          $isSelected={item.id === selectedId}
        >
          <ItemThumbnail item={item} size={44} />
        </Entry>
      ))}
    </Strip>
  );
}

const Strip = styled.ScrollView`
  flex-grow: 0;
  margin: 0 8px;
`;

const Entry = styled(Touchable)<{ $isSelected: boolean }>`
  padding: 2px;
  border: 2px solid
    ${({ theme, $isSelected }) => ($isSelected ? theme.colours.primary : 'transparent')};
  border-radius: ${RADIUS.field + 3}px;
`;
