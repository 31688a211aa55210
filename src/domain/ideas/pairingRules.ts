import type { AppData, ChangeContext } from '../appData';
import { groupByKeys, memoiseByIdentity, removeWhere, resolveIds } from '../collections';
import type { PairingRule } from '../records';

const groupRulesByItem = memoiseByIdentity((rules: PairingRule[]) =>
  groupByKeys(rules, (rule) => rule.itemIds),
);

export function isPairBlocked(rules: PairingRule[], firstId: string, secondId: string): boolean {
  const firstRules = groupRulesByItem(rules).get(firstId);
  return firstRules?.some((rule) => rule.itemIds.includes(secondId)) ?? false;
}

/** A pair that is already blocked, or is not two existing items, leaves `data` unchanged. */
export function addPairingRule(
  data: AppData,
  { id, itemIds }: Pick<PairingRule, 'id' | 'itemIds'>,
  { now }: ChangeContext,
): AppData {
  const itemCount = new Set(resolveIds(data.items, itemIds)).size;
  if (itemCount < 2 || isPairBlocked(data.pairingRules, ...itemIds)) {
    return data;
  }
  const rule = { id, itemIds, createdAt: now };
  return { ...data, pairingRules: [...data.pairingRules, rule] };
}

export function deletePairingRule(data: AppData, ruleId: string): AppData {
  return { ...data, pairingRules: removeWhere(data.pairingRules, ({ id }) => id === ruleId) };
}
