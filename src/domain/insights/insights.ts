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
import { countWearsByItem, listDailyWears } from './usage';

export interface Insights {
  period: Period;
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
  const dailyWears = listDailyWears(data, getPeriodRange(period, today));
  const wearCounts = countWearsByItem(dailyWears);
  const wornItems = items.filter(({ id }) => wearCounts.has(id));
  return {
    period,
    items,
    wornItems,
    unwornItems: items.filter(({ id }) => !wearCounts.has(id)),
    value: sumPrices(items),
    wearBars: buildTimeline(dailyWears, period, today),
    breakdowns: buildBreakdowns(data, wearCounts),
    spending: summariseSpending(data.items, period, today),
    sales: summariseSales(data.items, period, today),
    rankings: buildRankings(wornItems, wearCounts, data.wears),
    idleItems: findIdleItems(data, today),
  };
}
