import type { AppData } from '../appData';
import { getActiveItems } from '../items';
import type { ClothingItem } from '../records';
import { buildBreakdowns, type Breakdown, type BreakdownField } from './breakdowns';
import { findIdleItems, type IdleItems } from './idleItems';
import {
  summariseSales,
  summariseSpending,
  sumPrices,
  type PriceTotal,
  type Sales,
  type Spending,
} from './money';
import { buildTimeline, getPeriodRange, type Period, type TimelineBar } from './periods';
import { buildRankings, type Rankings } from './rankings';
import { listDailyWears, listItemUsage } from './usage';

export interface Insights {
  /** The items that are not archived. */
  items: ClothingItem[];
  /** `items`, split by whether they were worn in the period. */
  wornItems: ClothingItem[];
  unwornItems: ClothingItem[];
  value: PriceTotal;
  /** Includes the wears of archived items. */
  wearBars: TimelineBar[];
  breakdowns: Record<BreakdownField, Breakdown>;
  spending: Spending;
  sales: Sales;
  rankings: Rankings;
  idleItems: IdleItems;
}

export function computeInsights(data: AppData, period: Period, today: string): Insights {
  const items = getActiveItems(data.items);
  const range = getPeriodRange(period, today);
  const usage = listItemUsage(data, range);
  const wornUsage = usage.filter(({ wearCount }) => wearCount > 0);
  return {
    items,
    wornItems: wornUsage.map(({ item }) => item),
    unwornItems: usage.filter(({ wearCount }) => wearCount === 0).map(({ item }) => item),
    value: sumPrices(items),
    wearBars: buildTimeline(listDailyWears(data, range), period, today),
    breakdowns: buildBreakdowns(usage, data.categories),
    spending: summariseSpending(data.items, period, today),
    sales: summariseSales(data.items, period, today),
    rankings: buildRankings(wornUsage),
    idleItems: findIdleItems(data, usage, today),
  };
}
