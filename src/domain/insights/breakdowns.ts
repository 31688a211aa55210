import { findById } from '../collections';
import { COLOUR_VALUES, matchColourName } from '../colours';
import type { Category, ClothingItem } from '../records';
import { getNameKey } from '../text';
import type { ItemUsage } from './usage';

export type BreakdownField = 'category' | 'colour' | 'brand';

interface Group {
  label: string;
  /** The sRGB value of a named colour. */
  colourValue?: string;
}

interface BreakdownRow extends Group {
  items: ClothingItem[];
  /** How many of `items` were worn in the period. */
  wornCount: number;
}

export interface Breakdown {
  /** Largest first; no row is empty. */
  rows: BreakdownRow[];
  /** Items that have no value for the field. */
  missingItems: ClothingItem[];
}

/** Calls `getGroup` once for each distinct value of `field`. Labels are compared ignoring case. */
function buildBreakdown(
  usage: readonly ItemUsage[],
  field: 'categoryId' | 'colour' | 'brand',
  getGroup: (value: string) => Group,
): Breakdown {
  const rowsByLabel = new Map<string, BreakdownRow>();
  const rowsByValue = new Map<string, BreakdownRow>();
  const missingItems: ClothingItem[] = [];

  function registerValue(value: string): BreakdownRow {
    const group = getGroup(value);
    const key = getNameKey(group.label);
    const row = rowsByLabel.get(key) ?? { ...group, items: [], wornCount: 0 };
    rowsByLabel.set(key, row);
    rowsByValue.set(value, row);
    return row;
  }

  for (const { item, wearCount } of usage) {
    const value = item[field];
    if (value) {
      const row = rowsByValue.get(value) ?? registerValue(value);
      row.items.push(item);
      row.wornCount += wearCount > 0 ? 1 : 0;
    } else {
      missingItems.push(item);
    }
  }
  const rows = [...rowsByLabel.values()].sort(
    (first, second) => second.items.length - first.items.length,
  );
  return { rows, missingItems };
}

/** Text that names no known colour, such as "Floral", is grouped under "Other". */
function getColourGroup(colour: string): Group {
  const name = matchColourName(colour);
  return name ? { label: name, colourValue: COLOUR_VALUES[name] } : { label: 'Other' };
}

export function buildBreakdowns(
  usage: readonly ItemUsage[],
  categories: Category[],
): Record<BreakdownField, Breakdown> {
  return {
    category: buildBreakdown(usage, 'categoryId', (id) => ({
      label: findById(categories, id)?.name ?? 'Other',
    })),
    colour: buildBreakdown(usage, 'colour', getColourGroup),
    brand: buildBreakdown(usage, 'brand', (label) => ({ label })),
  };
}
