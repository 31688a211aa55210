/** The outfits that "Pack for me" chooses from: saved outfits, and ideas that share their pieces. */
import type { AppData } from '../appData';
import { groupByKey } from '../collections';
import type { GarmentRole } from '../garments';
import {
  completeOutfits,
  createPool,
  indexPieces,
  iterateCandidates,
  listWearablePieces,
  type Pool,
  type Search,
} from '../ideas/outfitSearch';
import { createScorer, scoreOutfit, type Piece } from '../ideas/scoring';
import { isNameUnsuitable } from '../weather';
import { MAX_OUTFIT_ITEMS } from '../limits';
import type { Trip } from '../records';

export interface DayOption {
  pieces: Piece[];
  /** Set when `pieces` are exactly the items of a saved outfit. */
  outfitId: string | null;
  /** One for a piece from another occasion, and one for a name that does not suit the weather. */
  mismatchCount: number;
  score: number;
}

export interface DayOptionRequest {
  trip: Trip;
  today: string;
  occasionId: string | null;
  /** Returns a score to add for an item that several days are likely to use. */
  getReuseBonus: (piece: Piece) => number;
}

const MAX_SAVED_OUTFIT_COUNT = 6;
const SAVED_OUTFIT_BONUS = 1;
const BRANCH_COUNTS: Partial<Record<GarmentRole, number>> = { top: 8, bottom: 3, onePiece: 3 };
const LAYER_BRANCH_COUNT = 2;

/** A one-piece counts as a top. */
export function isTopRole(role: GarmentRole): boolean {
  return role === 'top' || role === 'onePiece';
}

function getOutfitKey(pieces: Piece[]): string {
  return pieces
    .map(({ item }) => item.id)
    .sort()
    .join();
}

/** The result accepts any piece of a role for which no piece is known to suit the occasion. */
function createOccasionCheck(pool: Pool): (piece: Piece) => boolean {
  const knownRoles = [...pool]
    .filter(([, pieces]) => pieces.some((piece) => piece.suitsOccasion))
    .map(([role]) => role);
  const hasKnownTop = knownRoles.some(isTopRole);
  return ({ role, suitsOccasion }) =>
    suitsOccasion || !(isTopRole(role) ? hasKnownTop : knownRoles.includes(role));
}

/** Returns the best saved outfits for the occasion that consist of `pieces` and break no rule. */
function listSavedOutfits(
  data: AppData,
  search: Search,
  pieces: Piece[],
  occasionId: string | null,
): { id: string; pieces: Piece[] }[] {
  const piecesById = indexPieces(pieces);
  return data.outfits
    .filter((outfit) => occasionId === null || outfit.occasionId === occasionId)
    .filter(({ itemIds }) => itemIds.length > 1 && itemIds.every((id) => piecesById.has(id)))
    .map(({ id, itemIds }) => {
      const members = itemIds.flatMap((itemId) => piecesById.get(itemId) ?? []);
      const score = members.reduce((sum, piece) => sum + piece.score, 0) / members.length;
      return { id, pieces: members, score };
    })
    .filter((outfit) =>
      outfit.pieces.every((piece, index) =>
        search.scorer.canCombine(piece, outfit.pieces.slice(0, index)),
      ),
    )
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_SAVED_OUTFIT_COUNT);
}

export function listDayOptions(data: AppData, request: DayOptionRequest): DayOption[] {
  const { trip, today, occasionId, getReuseBonus } = request;
  const scorer = createScorer(data, { today, weather: trip.weather, occasionId });
  const pieces = listWearablePieces(data, scorer, trip.weather).map((piece) => ({
    ...piece,
    score: piece.score + getReuseBonus(piece),
  }));
  const pool = createPool(pieces);
  const search: Search = {
    scorer,
    pool,
    weather: trip.weather,
    requiresFootwear: true,
    orderCandidates: (slot) => iterateCandidates(pool, slot),
    getBranchCount: (role) => BRANCH_COUNTS[role] ?? LAYER_BRANCH_COUNT,
  };
  search.requiresFootwear = completeOutfits({ ...search, getBranchCount: () => 1 }, []).length > 0;

  const savedOutfits = listSavedOutfits(data, search, pieces, occasionId);
  const savedIdsByKey = new Map(savedOutfits.map(({ id, pieces }) => [getOutfitKey(pieces), id]));
  const outfits = [
    ...savedOutfits.flatMap((outfit) => completeOutfits(search, outfit.pieces).slice(0, 2)),
    ...completeOutfits(search, []),
  ].filter((outfit) => outfit.length <= MAX_OUTFIT_ITEMS);
  const suitsOccasion = createOccasionCheck(pool);
  const outfitsByKey = groupByKey(outfits, (outfit) => getOutfitKey(outfit));
  return [...outfitsByKey].map(([key, [outfit]]) => {
    const outfitId = savedIdsByKey.get(key) ?? null;
    const hasUnsuitableName = outfit.some(({ item }) => isNameUnsuitable(item, trip.weather));
    return {
      pieces: outfit,
      outfitId,
      mismatchCount: Number(!outfit.every(suitsOccasion)) + Number(hasUnsuitableName),
      score: scoreOutfit(scorer, outfit) + (outfitId ? SAVED_OUTFIT_BONUS : 0),
    };
  });
}
