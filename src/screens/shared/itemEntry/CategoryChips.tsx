import { useState, type ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { sortCategories } from '../../../domain/categories';
import { useAppData } from '../../../hooks/useAppData';
import { CategorySheet } from '../CategorySheet';

interface Props {
  categoryId: string | null;
  onChange: (categoryId: string) => void;
}

/** One chip for each category, then "New category…". The parent lays them out. */
export function CategoryChips({ categoryId, onChange }: Props): ReactElement {
  const categories = useAppData((data) => sortCategories(data.categories));
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      {categories.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          isSelected={id === categoryId}
          onPress={() => onChange(id)}
        />
      ))}
      <Chip label="New category…" icon="add" onPress={() => setIsCreating(true)} />
      {isCreating && <CategorySheet onSaved={onChange} onClose={() => setIsCreating(false)} />}
    </>
  );
}
