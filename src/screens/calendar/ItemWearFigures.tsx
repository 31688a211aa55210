import type { ReactElement } from 'react';
import { FigureRow } from '../../components/FigureRow';
import type { ClothingItem } from '../../domain/records';
import { getCostPerWear, indexWearDatesByItem } from '../../domain/wearHistory';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { buildWearFigures } from './wearFigures';

export function ItemWearFigures({ item }: { item: ClothingItem }): ReactElement {
  const today = useToday();
  const { formatPrice } = useFormatters();
  const wearDates = useAppData(({ wears }) => indexWearDatesByItem(wears).get(item.id)) ?? [];
  const costPerWear = getCostPerWear(item, wearDates.length);
  const missingText = item.price === null ? 'No price' : 'Not yet';
  const costText = costPerWear === null ? missingText : formatPrice(costPerWear);
  return (
    <FigureRow
      figures={[...buildWearFigures(wearDates, today), { label: 'Per wear', value: costText }]}
    />
  );
}
