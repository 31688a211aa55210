import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { TileStrip } from '../../components/TileStrip';
import { groupOutfitsByItem } from '../../domain/outfits';
import type { ClothingItem } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { useAppData } from '../../hooks/useAppData';
import { useAppNavigation, useOpenOutfit } from '../../hooks/useAppNavigation';
import { OutfitTile } from '../shared/OutfitTile';

export function ItemOutfits({ item }: { item: ClothingItem }): ReactElement {
  const navigation = useAppNavigation();
  const outfits = useAppData((data) => groupOutfitsByItem(data.outfits).get(item.id));
  const openOutfit = useOpenOutfit();
  return (
    <Section title={outfits ? `In ${formatCount(outfits.length, 'outfit')}` : 'Not in any outfit'}>
      {outfits && (
        <TileStrip
          records={outfits}
          renderTile={(outfit) => <OutfitTile outfit={outfit} onPress={openOutfit} />}
        />
      )}
      {!item.archive && (
        <Button
          label="Build an outfit with this"
          icon="add"
          variant="secondary"
          onPress={() => navigation.navigate('OutfitBuilder', { itemIds: [item.id] })}
        />
      )}
    </Section>
  );
}
