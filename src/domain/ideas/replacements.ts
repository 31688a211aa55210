/** Ranked alternatives for one piece of an idea or of a saved outfit. */
import type { AppData, ChangeContext } from '../appData';
import { getItemRole } from '../categories';
import { findById, resolveIds } from '../collections';
import type { GarmentRole } from '../garments';
import { isAvailable } from '../items';
import { isIncomplete, updateOutfit } from '../outfits';
import { SEASONS, type ClothingItem, type Outfit } from '../records';
import { listOpenBaseRoles } from './outfitSearch';
import { createScorer, rankAdditions, type Conditions } from './scoring';
import { listCommonSeasons, suitsAnySeason, WEATHER_SEASONS } from '../weather';

const MAX_CANDIDATE_COUNT = 12;

export interface Replacement {
  role: GarmentRole;
  /** Null when the candidates complete an Incomplete outfit. */
  replacedItem: ClothingItem | null;
  /** Best first. */
  candidates: ClothingItem[];
}

function rankCandidates(
  data: AppData,
  conditions: Conditions,
  keptItems: ClothingItem[],
  isCandidate: (item: ClothingItem) => boolean,
): ClothingItem[] {
  const scorer = createScorer(data, conditions);
  const weatherSeasons = conditions.weather ? WEATHER_SEASONS[conditions.weather] : SEASONS;
  const commonSeasons = listCommonSeasons(keptItems, weatherSeasons);
  // The user can save an outfit whose items have no season in common.
  const seasons = commonSeasons.length > 0 ? commonSeasons : weatherSeasons;
  const candidates = data.items
    .filter((item) => isCandidate(item) && isAvailable(item) && !keptItems.includes(item))
    .filter((item) => suitsAnySeason(item, seasons))
    .map(scorer.createPiece);
  return rankAdditions(scorer, keptItems.map(scorer.createPiece), candidates)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ item }) => item);
}

/** Returns the items that can replace `replacedItem` among `items`, best first. */
export function rankAlternatives(
  data: AppData,
  conditions: Conditions,
  items: ClothingItem[],
  replacedItem: ClothingItem,
): ClothingItem[] {
  const role = getItemRole(data.categories, replacedItem);
  const isInterchangeable = (item: ClothingItem): boolean =>
    role === 'accessory' || role === 'other'
      ? item.categoryId === replacedItem.categoryId
      : getItemRole(data.categories, item) === role;
  return rankCandidates(
    data,
    conditions,
    items.filter((item) => item.id !== replacedItem.id),
    (item) => item.id !== replacedItem.id && isInterchangeable(item),
  );
}

/** Returns an entry for each unavailable item, and one more if `outfit` is Incomplete. */
export function listReplacements(data: AppData, outfit: Outfit, today: string): Replacement[] {
  const conditions = { today, weather: null, occasionId: outfit.occasionId };
  const items = resolveIds(data.items, outfit.itemIds);
  const replacements = items
    .filter((item) => !isAvailable(item))
    .map((replacedItem) => ({
      role: getItemRole(data.categories, replacedItem),
      replacedItem,
      candidates: rankAlternatives(data, conditions, items, replacedItem),
    }));
  if (!isIncomplete(outfit, data.items)) {
    return replacements;
  }
  const pieces = items.map(createScorer(data, conditions).createPiece);
  const additions = listOpenBaseRoles(pieces).map(([role = 'footwear']) => {
    const hasRole = (item: ClothingItem): boolean => getItemRole(data.categories, item) === role;
    const candidates = rankCandidates(data, conditions, items, hasRole);
    return { role, replacedItem: null, candidates };
  });
  const addition = additions.find(({ candidates }) => candidates.length > 0) ?? additions[0];
  return [...replacements, addition];
}

export interface ReplacementInput {
  outfitId: string;
  /** Null appends the item. */
  replacedId: string | null;
  itemId: string;
}

/** The new item takes the index and the placement of the replaced item. */
export function applyReplacement(
  data: AppData,
  { outfitId, replacedId, itemId }: ReplacementInput,
  context: ChangeContext,
): AppData {
  const outfit = findById(data.outfits, outfitId);
  if (!outfit || outfit.itemIds.includes(itemId) || !findById(data.items, itemId)) {
    return data;
  }
  const replaceId = (id: string): string => (id === replacedId ? itemId : id);
  const itemIds = replacedId === null ? [...outfit.itemIds, itemId] : outfit.itemIds.map(replaceId);
  const placements = outfit.placements.map((placement) => ({
    ...placement,
    itemId: replaceId(placement.itemId),
  }));
  return updateOutfit(data, outfitId, { itemIds, placements }, context);
}
