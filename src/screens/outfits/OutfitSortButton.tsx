import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { OUTFIT_SORTS, type OutfitSort } from '../../domain/records';
import { useAppData } from '../../hooks/useAppData';
import { useUpdateSettings } from '../../hooks/useCommit';

const SORT_LABELS: Record<OutfitSort, string> = { updated: 'Recently updated', name: 'Name A–Z' };

export function OutfitSortButton(): ReactElement {
  const sort = useAppData((data) => data.settings.outfitSort);
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="swap-vertical-outline"
        label="Sort outfits"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title="Sort outfits"
          onClose={() => setIsSheetOpen(false)}
          actions={OUTFIT_SORTS.map((option) => ({
            label: SORT_LABELS[option],
            isSelected: option === sort,
            onPress: () => updateSettings({ outfitSort: option }),
          }))}
        />
      )}
    </>
  );
}
