import type { AppData } from '../appData';
import { findById, removeWhere } from '../collections';
import { toLocalNoon } from '../dates';
import type { GarmentRole } from '../garments';
import type { ClothingItem, Weather } from '../records';
import { createCandidateOrder } from './candidateOrder';
import {
  completeOutfits,
  createPool,
  indexPieces,
  type PieceIndex,
  listOpenBaseRoles,
  listWearablePieces,
  type Pool,
  type Search,
} from './outfitSearch';
import { explainIdea } from './reasons';
import {
  createScorer,
  rankAdditions,
  scoreOutfit,
  type Conditions,
  type Piece,
  type Scorer,
} from './scoring';
import { describeMissingFootwear, describeShortage, type Shortage } from './shortages';
import { listCommonSeasons, suitsAnySeason, WEATHER_SEASONS } from '../weather';

export interface IdeaRequest extends Conditions {
  weather: Weather;
  /** Items that the idea must contain, unless they are unavailable or break a rule. */
  lockedIds?: readonly string[];
  /** Items that the idea contains if it can be completed with them. */
  keptIds?: readonly string[];
}

export interface Idea {
  /** In display order. */
  items: ClothingItem[];
  reason: string;
  /** Says why the idea has no shoes; null when it has them. */
  footwearNote: string | null;
}

export type Suggestion = { idea: Idea; shortage?: never } | { idea?: never; shortage: Shortage };

const MAX_OUTERWEAR_CANDIDATES = 16;
const BRANCH_COUNTS = [6, 2, 1, 1];
const BASE_ROLES: GarmentRole[] = ['top', 'bottom', 'onePiece'];
const DISPLAY_ORDER: GarmentRole[] = [
  'onePiece',
  'top',
  'outerwear',
  'bottom',
  'footwear',
  'accessory',
  'other',
];

/** An idea has one piece of each role, and no top or bottom with a one-piece. */
function isRoleOpen(role: GarmentRole, pieces: Piece[]): boolean {
  return BASE_ROLES.includes(role)
    ? listOpenBaseRoles(pieces).some((roles) => roles.includes(role))
    : pieces.every((piece) => piece.role !== role);
}

/** Returns the pieces of `itemIds`, without those that conflict with an earlier one. */
function selectCompatible(
  search: Search,
  piecesById: PieceIndex,
  itemIds: readonly string[],
): Piece[] {
  const selected: Piece[] = [];
  for (const itemId of new Set(itemIds)) {
    const piece = piecesById.get(itemId);
    if (piece && isRoleOpen(piece.role, selected) && search.scorer.canCombine(piece, selected)) {
      const items = [...selected, piece].map(({ item }) => item);
      if (listCommonSeasons(items, WEATHER_SEASONS[search.weather]).length > 0) {
        selected.push(piece);
      }
    }
  }
  return selected;
}

/** Tries each of `fixedPieceSets` in order with shoes, and only then without. */
function findBestOutfit(search: Search, fixedPieceSets: Piece[][]): Piece[] | undefined {
  for (const requiresFootwear of [true, false]) {
    for (const fixedPieces of fixedPieceSets) {
      const [best] = completeOutfits({ ...search, requiresFootwear }, fixedPieces)
        .map((outfit) => ({ outfit, score: scoreOutfit(search.scorer, outfit) }))
        .sort((first, second) => second.score - first.score);
      if (best) {
        return best.outfit;
      }
    }
  }
  return undefined;
}

/** Adds outerwear that has no penalty and no clash, if `pool` has any. */
function addOptionalOuterwear(scorer: Scorer, pool: Pool, outfit: Piece[]): Piece[] {
  if (outfit.some(({ role }) => role === 'outerwear')) {
    return outfit;
  }
  const items = outfit.map(({ item }) => item);
  const seasons = listCommonSeasons(items, WEATHER_SEASONS.mild);
  const candidates = (pool.get('outerwear') ?? [])
    .slice(0, MAX_OUTERWEAR_CANDIDATES)
    .filter(
      (piece) =>
        piece.score > 0 &&
        suitsAnySeason(piece.item, seasons) &&
        outfit.every((other) => scorer.scorePair(other, piece) >= 0),
    );
  return [...outfit, ...rankAdditions(scorer, outfit, candidates).slice(0, 1)];
}

function findSuggestion(data: AppData, request: IdeaRequest): Suggestion {
  const { weather, lockedIds = [], keptIds = [], shuffle } = request;
  const scorer = createScorer(data, request);
  const pieces = listWearablePieces(data, scorer, weather);
  const pool = createPool(pieces);
  const piecesById = indexPieces(pieces);
  const search: Search = {
    scorer,
    pool,
    weather,
    requiresFootwear: true,
    orderCandidates: createCandidateOrder(scorer, pool, piecesById),
    getBranchCount: (_role, depth) => BRANCH_COUNTS[depth],
  };
  const lockedPieces = selectCompatible(search, piecesById, lockedIds);
  const keptPieces = selectCompatible(search, piecesById, [...lockedIds, ...keptIds]);
  let outfit = findBestOutfit(search, [keptPieces, lockedPieces]);
  if (!outfit) {
    return { shortage: describeShortage(data, pool, lockedPieces, weather) };
  }

  const hasFootwear = outfit.some(({ role }) => role === 'footwear');
  const isRepeat = (candidate: Piece[]): boolean =>
    candidate.every(({ item }) => shuffle?.previousIds.includes(item.id));
  if (keptIds.length === 0 && isRepeat(outfit)) {
    const otherSearch = { ...search, requiresFootwear: hasFootwear, isExcluded: isRepeat };
    outfit = completeOutfits(otherSearch, lockedPieces)[0] ?? outfit;
  }
  if (weather === 'mild' && keptIds.length === 0) {
    outfit = addOptionalOuterwear(scorer, pool, outfit);
  }

  const sortedPieces = [...outfit].sort(
    (first, second) => DISPLAY_ORDER.indexOf(first.role) - DISPLAY_ORDER.indexOf(second.role),
  );
  const occasionName = findById(data.occasions, request.occasionId)?.name;
  return {
    idea: {
      items: sortedPieces.map(({ item }) => item),
      reason: explainIdea(scorer, sortedPieces, weather, occasionName),
      footwearNote: hasFootwear ? null : describeMissingFootwear(data, pool, weather),
    },
  };
}

/** Returns `data` without the items and outfits that were created on `today`. */
function getStartOfDayData(data: AppData, today: string): AppData {
  const midnight = new Date(toLocalNoon(today).setHours(0)).toISOString();
  const isNew = (record: { createdAt: string }): boolean => record.createdAt >= midnight;
  return {
    ...data,
    items: removeWhere(data.items, isNew),
    outfits: removeWhere(data.outfits, isNew),
  };
}

/**
 * Returns the best idea, or what the wardrobe lacks. The first idea of a day (no occasion, lock or
 * shuffle) uses the wardrobe as the day began, unless that yields no idea with shoes.
 */
export function suggestIdea(data: AppData, request: IdeaRequest): Suggestion {
  const { occasionId, shuffle, lockedIds = [], keptIds = [] } = request;
  const isFirstIdea = !occasionId && !shuffle && lockedIds.length + keptIds.length === 0;
  if (isFirstIdea) {
    const suggestion = findSuggestion(getStartOfDayData(data, request.today), request);
    if (suggestion.idea?.footwearNote === null) {
      return suggestion;
    }
  }
  return findSuggestion(data, request);
}
