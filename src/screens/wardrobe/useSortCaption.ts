import { formatDaysAgo } from '../../domain/formatters';
import type { ClothingItem } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { getCostPerWear, indexWearDatesByItem } from '../../domain/wearHistory';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';

/** The returned function gives the value that an item is sorted by, when its tile lacks it. */
export function useSortCaption(): (item: ClothingItem) => string | undefined {
  const sort = useAppData((data) => data.settings.itemSort);
  const wears = useAppData((data) => data.wears);
  const { formatPrice } = useFormatters();
  const today = useToday();

  return (item) => {
    if (sort === 'newest' || sort === 'name' || sort === 'colour') {
      return undefined;
    }
    if (sort === 'price') {
      return item.price === null ? 'No price' : formatPrice(item.price);
    }
    const dates = indexWearDatesByItem(wears).get(item.id) ?? [];
    if (dates.length === 0) {
      return 'Never worn';
    }
    if (sort === 'lastWorn') {
      return formatDaysAgo(dates[dates.length - 1], today);
    }
    if (sort === 'costPerWear') {
      const cost = getCostPerWear(item, dates.length);
      return cost === null ? 'No price' : `${formatPrice(cost)} a wear`;
    }
    return formatCount(dates.length, 'wear');
  };
}
