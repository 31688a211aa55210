import { memo, type ReactElement } from 'react';
import { ChipRow } from '../../components/ChipRow';
import { ChoiceChip } from '../../components/ChoiceChip';
import { groupItemsByCategory, sortCategories } from '../../domain/categories';
import { sortNewestFirst } from '../../domain/itemSort';
import { useAppData } from '../../hooks/useAppData';

interface Props {
  categoryId: string | undefined;
  onSelect: (categoryId: string | null) => void;
}

export const CategoryFilterChips = memo(function CategoryChips({
  categoryId,
  onSelect,
}: Props): ReactElement {
  const categories = useAppData((data) => sortCategories(data.categories));
  const items = useAppData((data) => sortNewestFirst(data.items));
  const itemsByCategory = groupItemsByCategory(items);
  return (
    <ChipRow>
      <ChoiceChip
        label="All"
        count={items.length || undefined}
        isSelected={categoryId === undefined}
        id={null}
        onSelect={onSelect}
      />
      {categories.map(({ id, name }) => (
        <ChoiceChip
          key={id}

          label={name}
          count={itemsByCategory.get(id)?.length}
          isSelected={id === categoryId}
          id={id}
          onSelect={onSelect}
        />
      ))}
    </ChipRow>
  );
});
