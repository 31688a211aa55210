import { memo, type ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { groupItemsByCategory, sortCategories } from '../../domain/categories';
import { sortNewestFirst } from '../../domain/itemSort';
import { useAppData } from '../../hooks/useAppData';

interface Props {
  categoryId: string | undefined;
  onSelect: (categoryId: string | null) => void;
}

export const CategoryChips = memo(function CategoryChips({
  categoryId,
  onSelect,
}: Props): ReactElement {
  const categories = useAppData((data) => sortCategories(data.categories));
  const items = useAppData((data) => sortNewestFirst(data.items));
  const itemsByCategory = groupItemsByCategory(items);
  return (
    <ChipRow>
      <Chip
        role="radio"
        label="All"
        count={items.length || undefined}
        isSelected={categoryId === undefined}
        onPress={() => onSelect(null)}
      />
      {categories.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          count={itemsByCategory.get(id)?.length}
          isSelected={id === categoryId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  );
});
