import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { findById } from '../../domain/collections';
import { getActiveItems } from '../../domain/items';
import { useAppData } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { RestoreButton } from '../backup/RestoreButton';
import type { WardrobeQuery } from './useWardrobeQuery';

/** Says why no item is listed, and what to do next. */
export function WardrobeEmptyState({ query }: { query: WardrobeQuery }): ReactElement {
  const navigation = useAppNavigation();
  const hasItems = useAppData((data) => getActiveItems(data.items).length > 0);
  const category = useAppData((data) => findById(data.categories, query.categoryId));

  function clearQuery(): void {
    query.setText('');
    query.setFilters([]);
  }

  if (hasItems && (query.text.trim() !== '' || query.filters.length > 0)) {
    return (
      <EmptyState
        icon="search-outline"
        title="No matches"
        message={`Nothing in ${category?.name ?? 'your wardrobe'} fits. Try other words or fewer filters.`}
      >
        <Button label="Clear search and filters" variant="secondary" onPress={clearQuery} />
        {category && (
          <Button
            label="Look in all categories"
            variant="text"
            onPress={() => query.selectCategory(null)}
          />
        )}
      </EmptyState>
    );
  }
  if (category) {
    return (
      <EmptyState icon="shirt-outline" title="Nothing in this category">
        <Button
          label={`Add to ${category.name}`}
          onPress={() => navigation.navigate('ItemEditor', { categoryId: category.id })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="shirt-outline"
      title="No clothes yet"
      message="Photograph your clothes and Cedar cuts them out. Everything stays on this device."
    >
      <Button label="Add your first item" onPress={() => navigation.navigate('ItemEditor')} />
      <Button
        label="Add several"
        icon="images-outline"
        variant="secondary"
        onPress={() => navigation.navigate('BatchImport')}
      />
      <RestoreButton />
    </EmptyState>
  );
}
