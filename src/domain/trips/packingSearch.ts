/** A beam search over the days of a trip for the sequence of outfits with the lowest cost. */
import type { GarmentRole } from '../garments';
import { isTopRole, type DayOption } from './dayOptions';

export type PackingStyle = 'fewest' | 'varied';

export interface EmptyDay {
  options: DayOption[];
  /** The items of the adjacent days that already have an outfit. */
  adjacentItemIds: string[];
  /** True when the previous empty day is the previous calendar day. */
  followsEmptyDay: boolean;
}

const BEAM_WIDTH = 24;
/** A plan that costs this much more than the best one is discarded. */
const COST_MARGIN = 2;

/** Costs are in units of one packed item. */
const EMPTY_DAY_COST = 100_000;
const MISMATCH_COST = 1000;
/** The cost of wearing a piece, for each earlier wear on the trip. */
const REPEAT_COSTS: Record<PackingStyle, Partial<Record<GarmentRole, number>>> = {
  fewest: {},
  varied: { top: 1.5, onePiece: 1.5, bottom: 0.375 },
};

interface Plan {
  /** One for each empty day so far; null leaves the day empty. */
  choices: (DayOption | null)[];
  /** By the id of each packed item. */
  wearCounts: ReadonlyMap<string, number>;
  /** Equal for plans that pack the same items. */
  itemSetKey: string;
  cost: number;
  /** Breaks ties between equal costs. */
  score: number;
}

interface Step {
  plan: Plan;
  option: DayOption | null;
  cost: number;
  score: number;
}

function listTopIds(option: DayOption | null | undefined): string[] {
  return option?.pieces.filter(({ role }) => isTopRole(role)).map(({ item }) => item.id) ?? [];
}

function listSteps(plan: Plan, day: EmptyDay, style: PackingStyle): Step[] {
  const previousTopIds = day.followsEmptyDay ? listTopIds(plan.choices.at(-1)) : [];
  const repeatCosts = REPEAT_COSTS[style];
  const steps: Step[] = [
    { plan, option: null, cost: plan.cost + EMPTY_DAY_COST, score: plan.score },
  ];
  for (const option of day.options) {
    let cost = plan.cost + option.mismatchCount * MISMATCH_COST;
    let repeatsTop = false;
    for (const { item, role } of option.pieces) {
      const wearCount = plan.wearCounts.get(item.id);
      cost += wearCount === undefined ? 1 : wearCount * (repeatCosts[role] ?? 0);
      repeatsTop ||= wearCount !== undefined && previousTopIds.includes(item.id);
    }
    if (!repeatsTop) {
      steps.push({ plan, option, cost, score: plan.score + option.score });
    }
  }
  return steps;
}

function getItemSetKey({ plan, option }: Step): string {
  const newPieces = option?.pieces.filter(({ item }) => !plan.wearCounts.has(item.id)) ?? [];
  return newPieces.length === 0
    ? plan.itemSetKey
    : [...plan.wearCounts.keys(), ...newPieces.map(({ item }) => item.id)].sort().join();
}

function applyStep({ plan, option, cost, score }: Step, itemSetKey: string): Plan {
  const wearCounts = new Map(plan.wearCounts);
  for (const { item } of option?.pieces ?? []) {
    wearCounts.set(item.id, (wearCounts.get(item.id) ?? 0) + 1);
  }
  return { choices: [...plan.choices, option], wearCounts, itemSetKey, cost, score };
}

/** Returns the best plans that differ in their packed items or in their last top. */
function selectPlans(steps: Step[]): Plan[] {
  const lowestCost = steps.reduce((lowest, { cost }) => Math.min(lowest, cost), Infinity);
  const sortedSteps = steps
    .filter(({ cost }) => cost <= lowestCost + COST_MARGIN)
    .sort((first, second) => first.cost - second.cost || second.score - first.score);
  const plansByKey = new Map<string, Plan>();
  for (const step of sortedSteps) {
    const itemSetKey = getItemSetKey(step);
    const key = `${listTopIds(step.option).join()}:${itemSetKey}`;
    if (!plansByKey.has(key)) {
      plansByKey.set(key, applyStep(step, itemSetKey));
    }
    if (plansByKey.size === BEAM_WIDTH) {
      break;
    }
  }
  return [...plansByKey.values()];
}

/**
 * Returns an option for each of `days`, or null where every option repeats an adjacent day's top.
 * `wearCounts` has an entry for each item that the trip already includes.
 */
export function chooseDayOptions(
  days: EmptyDay[],
  wearCounts: ReadonlyMap<string, number>,
  style: PackingStyle,
): (DayOption | null)[] {
  let plans: Plan[] = [{ choices: [], wearCounts, itemSetKey: '', cost: 0, score: 0 }];
  for (const day of days) {
    const options = day.options.filter(
      (option) => !listTopIds(option).some((id) => day.adjacentItemIds.includes(id)),
    );
    plans = selectPlans(plans.flatMap((plan) => listSteps(plan, { ...day, options }, style)));
  }
  return plans[0].choices;
}
