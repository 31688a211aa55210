/** The rules that make an outfit whole, and the backtracking search that applies them. */
import type { AppData } from '../appData';
import { groupByKeys } from '../collections';
import type { GarmentRole } from '../garments';
import { isAvailable } from '../items';
import type { Weather } from '../records';
import type { Piece, Scorer } from './scoring';
import { listCommonSeasons, suitsAnySeason, suitsSeason, WEATHER_SEASONS } from './weather';

/** Pieces by role, in descending order of score. */
export type Pool = ReadonlyMap<GarmentRole, Piece[]>;

export interface Search {
  scorer: Scorer;
  pool: Pool;
  weather: Weather;
  requiresFootwear: boolean;
  /** Returns the `candidates` to try with `pieces`, in order. */
  orderCandidates: (candidates: Piece[], pieces: Piece[]) => Iterable<Piece>;
  /** Returns how many candidates to keep for `role`, which is the open role at index `depth`. */
  getBranchCount: (role: GarmentRole, depth: number) => number;
  isExcluded?: (outfit: Piece[]) => boolean;
}

const BASE_ROLE_SETS: GarmentRole[][] = [['top', 'bottom'], ['onePiece']];

export function createPool(pieces: Piece[]): Pool {
  const pool = groupByKeys(pieces, (piece) => [piece.role]);
  pool.forEach((group) => group.sort((first, second) => second.score - first.score));
  return pool;
}

/** Returns a piece for each available item that suits `weather`. */
export function listWearablePieces(data: AppData, scorer: Scorer, weather: Weather): Piece[] {
  const seasons = WEATHER_SEASONS[weather];
  return data.items
    .filter((item) => isAvailable(item) && suitsAnySeason(item, seasons))
    .map(scorer.createPiece);
}

/** Returns the ways to complete `pieces` with a top and a bottom, or with a one-piece. */
export function listOpenBaseRoles(pieces: readonly Piece[]): GarmentRole[][] {
  const hasRole = (role: GarmentRole): boolean => pieces.some((piece) => piece.role === role);
  if (hasRole('onePiece')) {
    return [[]];
  }
  const startedSets = BASE_ROLE_SETS.filter((roles) => roles.some(hasRole));
  return (startedSets.length > 0 ? startedSets : BASE_ROLE_SETS).map((roles) =>
    roles.filter((role) => !hasRole(role)),
  );
}

function listOpenRoleSets(search: Search, pieces: Piece[]): GarmentRole[][] {
  const layerRoles: GarmentRole[] = [
    ...(search.weather === 'cold' ? (['outerwear'] as const) : []),
    ...(search.requiresFootwear ? (['footwear'] as const) : []),
  ];
  const openLayerRoles = layerRoles.filter((role) => !pieces.some((piece) => piece.role === role));
  return listOpenBaseRoles(pieces).map((baseRoles) => [...baseRoles, ...openLayerRoles]);
}

interface Slot {
  role: GarmentRole;
  candidates: Piece[];
}

function fillSlots(search: Search, pieces: Piece[], slots: Slot[], depth: number): Piece[][] {
  if (depth === slots.length) {
    return search.isExcluded?.(pieces) ? [] : [pieces];
  }
  const { role, candidates } = slots[depth];
  const branchCount = search.getBranchCount(role, depth);
  const branches: Piece[][][] = [];
  for (const candidate of search.orderCandidates(candidates, pieces)) {
    const outfits = search.scorer.canCombine(candidate, pieces)
      ? fillSlots(search, [...pieces, candidate], slots, depth + 1)
      : [];
    if (outfits.length > 0) {
      branches.push(outfits);
    }
    if (branches.length === branchCount) {
      break;
    }
  }
  return branches.flat();
}

/**
 * Returns whole outfits that contain `fixedPieces`, share a season of the weather and break no
 * pairing rule. The result is empty only when no such outfit exists.
 */
export function completeOutfits(search: Search, fixedPieces: Piece[]): Piece[][] {
  const { scorer, pool, weather } = search;
  const fixedItems = fixedPieces.map(({ item }) => item);
  return listCommonSeasons(fixedItems, WEATHER_SEASONS[weather]).flatMap((season) =>
    listOpenRoleSets(search, fixedPieces).flatMap((roles) => {
      const slots = roles.map((role) => ({
        role,
        candidates: (pool.get(role) ?? []).filter((piece) => suitsSeason(piece.item, season)),
      }));
      const isFeasible = slots.every(({ candidates }) =>
        candidates.some((piece) => scorer.canCombine(piece, fixedPieces)),
      );
      return isFeasible ? fillSlots(search, fixedPieces, slots, 0) : [];
    }),
  );
}
