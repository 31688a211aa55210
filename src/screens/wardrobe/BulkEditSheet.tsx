import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { Sheet } from '../../components/overlays/Sheet';
import { SeasonChips } from '../../components/SeasonChips';
import { Text } from '../../components/Text';
import { sortCategories } from '../../domain/categories';
import { addTag, resolveLabel } from '../../domain/itemLabels';
import type { ItemChanges } from '../../domain/items';
import { MAX_LENGTH } from '../../domain/limits';
import type { ClothingItem, Season } from '../../domain/records';
import { validateLabel, validateLength } from '../../domain/validation';
import { useAppData } from '../../hooks/useAppData';
import { LabelSuggestions } from '../shared/LabelSuggestions';
import { TextPrompt } from '../shared/TextPrompt';

export type BulkField = 'category' | 'tag' | 'seasons' | 'location';

interface Props {
  field: BulkField;
  /** Resolves to true when the changes were saved. */
  onApply: (getChanges: (item: ClothingItem) => ItemChanges) => Promise<boolean>;
  onClose: () => void;
}

/** Asks for the new value of one field of the selected items. */
export function BulkEditSheet({ field, onApply, onClose }: Props): ReactElement {
  const categories = useAppData((data) => sortCategories(data.categories));
  const items = useAppData((data) => data.items);
  const [seasons, setSeasons] = useState<Season[]>([]);

  switch (field) {
    case 'category':
      return (
        <ActionSheet
          title="Change category"
          onClose={onClose}
          actions={categories.map(({ id, name, icon }) => ({
            label: name,
            leading: <CategoryIcon icon={icon} />,
            onPress: () => void onApply(() => ({ categoryId: id })),
          }))}
        />
      );
    case 'tag':
      return (
        <TextPrompt
          title="Add a tag"
          label="Tag"
          validate={(text) => validateLabel(text, [])}
          onClose={onClose}
          onSubmit={(text) => {
            const tag = resolveLabel(items, 'tags', text);
            return onApply((item) => ({ tags: addTag(item.tags, tag) }));
          }}
          renderSuggestions={(text, setText) => (
            <LabelSuggestions field="tags" query={text} onSelect={setText} />
          )}
        />
      );
    case 'location':
      return (
        <TextPrompt
          title="Set location"
          label="Location"
          placeholder="Leave empty for no location"
          validate={(text) => validateLength(text, MAX_LENGTH.label)}
          onClose={onClose}
          onSubmit={(text) => {
            const location = resolveLabel(items, 'location', text) || null;
            return onApply(() => ({ location }));
          }}
          renderSuggestions={(text, setText) => (
            <LabelSuggestions field="location" query={text} onSelect={setText} />
          )}
        />
      );
    case 'seasons':
      return (
        <Sheet title="Set seasons" onClose={onClose}>
          <Text colour="textMuted">Choose none for clothes that you wear all year.</Text>
          <SeasonChips seasons={seasons} onChange={setSeasons} />
          <Button label="Save" onPress={() => void onApply(() => ({ seasons }))} />
        </Sheet>
      );
  }
}
