import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { StackHeader, TabHeader } from '../../components/headers';
import { IconButton } from '../../components/IconButton';
import { LayoutToggle } from '../../components/LayoutToggle';
import { useHardwareBack } from '../../components/overlays/useHardwareBack';
import { getActiveItems } from '../../domain/items';
import type { ClothingItem } from '../../domain/records';
import { useAppData } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUpdateSettings } from '../../hooks/useCommit';
import type { BulkSelection } from './useBulkSelection';

export const WardrobeHeader = memo(function WardrobeHeader(): ReactElement {
  const navigation = useAppNavigation();
  const itemCount = useAppData((data) => getActiveItems(data.items).length);
  const layout = useAppData((data) => data.settings.wardrobeLayout);
  const updateSettings = useUpdateSettings();
  return (
    <TabHeader title="Wardrobe" count={itemCount}>
      <LayoutToggle
        layout={layout}
        onChange={(wardrobeLayout) => updateSettings({ wardrobeLayout })}
      />
      <IconButton
        icon="stats-chart-outline"
        label="Insights"
        onPress={() => navigation.navigate('Insights')}
      />
    </TabHeader>
  );
});

interface SelectionHeaderProps {
  selection: BulkSelection;
  listedItems: ClothingItem[];
}

export function SelectionHeader({ selection, listedItems }: SelectionHeaderProps): ReactElement {
  useHardwareBack(selection.endSelection, useIsFocused());
  const selectedCount = selection.selectedItems.length;
  const areAllSelected = selectedCount > 0 && selectedCount === listedItems.length;
  return (
    <StackHeader title={`${selectedCount} selected`} isCancel onBack={selection.endSelection}>
      <Button
        label={areAllSelected ? 'Select none' : 'Select all'}
        variant="text"
        isCompact
        onPress={() => selection.selectItems(areAllSelected ? [] : listedItems)}
      />
    </StackHeader>
  );
}
