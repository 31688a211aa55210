import type { AppData } from '../appData';
import { groupItemsByCategory, sortCategories } from '../categories';
import { groupByKeys, resolveIds } from '../collections';
import { COLOUR_NAMES, COLOUR_VALUES, matchColourName } from '../colours';
import { listLabels } from '../itemLabels';
import { getActiveItems } from '../items';
import type { ClothingItem } from '../records';
import type { WearCounts } from './usage';

export type BreakdownField = 'category' | 'colour' | 'brand';

interface ItemGroup {
  label: string;
  items: ClothingItem[];
  /** The sRGB value of a colour group. */
  colourValue?: string;
}

export interface BreakdownRow extends ItemGroup {
  /** How many of `items` were worn in the period. */
  wornCount: number;
}

export interface Breakdown {
  /** Largest first; no row is empty. */
  rows: BreakdownRow[];
  /** Items that have no value for the field. */
  missingItems: ClothingItem[];
}

function groupByCategory(data: AppData, items: ClothingItem[]): ItemGroup[] {
  const itemsByCategory = groupItemsByCategory(items);
  return sortCategories(data.categories).map(({ id, name }) => ({
    label: name,
    items: itemsByCategory.get(id) ?? [],
  }));
}

/** Text that names no known colour, such as "Floral", is grouped under "Other". */
function groupByColour(items: ClothingItem[]): ItemGroup[] {
  const itemsByName = groupByKeys(items, ({ colour }) => (colour ? [matchColourName(colour)] : []));
  const namedGroups = COLOUR_NAMES.map((name) => ({
    label: name,
    items: itemsByName.get(name) ?? [],
    colourValue: COLOUR_VALUES[name],
  }));
  return [...namedGroups, { label: 'Other', items: itemsByName.get(null) ?? [] }];
}

function groupByBrand(items: ClothingItem[]): ItemGroup[] {
  return listLabels(items, 'brand').map(({ name, itemIds }) => ({
    label: name,
    items: resolveIds(items, itemIds),
  }));
}

export function buildBreakdowns(
  data: AppData,
  wearCounts: WearCounts,
): Record<BreakdownField, Breakdown> {
  const items = getActiveItems(data.items);
  const buildRows = (groups: ItemGroup[]): BreakdownRow[] =>
    groups
      .filter((group) => group.items.length > 0)
      .map((group) => ({
        ...group,
        wornCount: group.items.filter(({ id }) => wearCounts.has(id)).length,
      }))
      .sort((first, second) => second.items.length - first.items.length);
  return {
    category: { rows: buildRows(groupByCategory(data, items)), missingItems: [] },
    colour: {
      rows: buildRows(groupByColour(items)),
      missingItems: items.filter((item) => !item.colour),
    },
    brand: {
      rows: buildRows(groupByBrand(items)),
      missingItems: items.filter((item) => item.brand === null),
    },
  };
}
