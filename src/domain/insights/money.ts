/** Amounts are in hundredths. A missing price is reported, and never counted as zero. */
import { isInRange } from '../dates';
import type { ClothingItem } from '../records';
import {
  buildTimeline,
  getPeriodRange,
  type DatedValue,
  type Period,
  type TimelineBar,
} from './periods';

export interface PriceTotal {
  /** Null when no item has a price. */
  total: number | null;
  pricedItems: ClothingItem[];
  unpricedItems: ClothingItem[];
}

export interface Spending extends PriceTotal {
  bars: TimelineBar[];
  /** Items with no purchase date, which belong to no period. */
  undatedItems: ClothingItem[];
}

/** `total` is the sum of the sale prices. */
export interface Sales extends PriceTotal {
  /** The sold items that have both a purchase price and a sale price. */
  comparableItems: ClothingItem[];
  /** Their sale prices as a fraction of their purchase prices; null when those sum to zero. */
  recoveredShare: number | null;
}

function getSalePrice(item: ClothingItem): number | null {
  return item.archive?.salePrice ?? null;
}

export function sumPrices(
  items: readonly ClothingItem[],
  getPrice: (item: ClothingItem) => number | null = (item) => item.price,
): PriceTotal {
  const result: PriceTotal = { total: null, pricedItems: [], unpricedItems: [] };
  for (const item of items) {
    const price = getPrice(item);
    if (price === null) {
      result.unpricedItems.push(item);
    } else {
      result.pricedItems.push(item);
      result.total = (result.total ?? 0) + price;
    }
  }
  return result;
}

/** Includes archived items, since their price was paid. */
export function summariseSpending(items: ClothingItem[], period: Period, today: string): Spending {
  const range = getPeriodRange(period, today);
  const boughtItems = items.filter(
    ({ purchaseDate }) => purchaseDate !== null && isInRange(purchaseDate, range),
  );
  const purchases = boughtItems.flatMap<DatedValue>(({ id, purchaseDate, price }) =>
    purchaseDate === null || price === null
      ? []
      : { date: purchaseDate, value: price, itemIds: [id] },
  );
  return {
    ...sumPrices(boughtItems),
    bars: buildTimeline(purchases, period, today),
    undatedItems: items.filter((item) => item.purchaseDate === null),
  };
}

export function summariseSales(items: ClothingItem[], period: Period, today: string): Sales {
  const range = getPeriodRange(period, today);
  const soldItems = items.filter(
    ({ archive }) => archive?.reason === 'sold' && isInRange(archive.date, range),
  );
  const proceeds = sumPrices(soldItems, getSalePrice);
  const { total: cost, pricedItems: comparableItems } = sumPrices(proceeds.pricedItems);
  const recovered = sumPrices(comparableItems, getSalePrice).total;
  return {
    ...proceeds,
    comparableItems,
    recoveredShare: cost && recovered !== null ? recovered / cost : null,
  };
}
