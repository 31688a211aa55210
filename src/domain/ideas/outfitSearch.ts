/** The rules that make an outfit whole, and the backtracking search that applies them. */
import type { AppData } from '../appData';
import { groupByKey } from '../collections';
import type { GarmentRole } from '../garments';
import { isAvailable } from '../items';
import type { Season, Weather } from '../records';
import type { Piece, Scorer } from './scoring';
import { listCommonSeasons, suitsAnySeason, suitsSeason, WEATHER_SEASONS } from '../weather';

/** Pieces by role, in descending order of score. */
export type Pool = ReadonlyMap<GarmentRole, Piece[]>;

export type PieceIndex = ReadonlyMap<string, Piece>;

/** An open role of an outfit for one season. */
export interface Slot {
  role: GarmentRole;
  season: Season;
}

export interface Search {
  scorer: Scorer;
  pool: Pool;
  weather: Weather;
  requiresFootwear: boolean;
  /** Returns every candidate for `slot`, in the order in which to try them with `pieces`. */
  orderCandidates: (slot: Slot, pieces: Piece[]) => Iterable<Piece>;
  /** Returns how many candidates to keep for `role`, which is the open role at index `depth`. */
  getBranchCount: (role: GarmentRole, depth: number) => number;
  isExcluded?: (outfit: Piece[]) => boolean;
}

const BASE_ROLE_SETS: GarmentRole[][] = [['top', 'bottom'], ['onePiece']];

export function createPool(pieces: Piece[]): Pool {
  const pool = groupByKey(pieces, (piece) => piece.role);
  pool.forEach((group) => group.sort((first, second) => second.score - first.score));
  return pool;
}

export function indexPieces(pieces: Piece[]): PieceIndex {
  const piecesById = new Map<string, Piece>();
  pieces.forEach((piece) => piecesById.set(piece.item.id, piece));
  return piecesById;
}

/** Returns a piece for each available item that suits `weather`. */
export function listWearablePieces(data: AppData, scorer: Scorer, weather: Weather): Piece[] {
  const seasons = WEATHER_SEASONS[weather];
  return data.items
    .filter((item) => isAvailable(item) && suitsAnySeason(item, seasons))
    .map(scorer.createPiece);
}

/** Yields the pieces of `pool` that fit `slot`, best first. */
export function* iterateCandidates(pool: Pool, { role, season }: Slot): Generator<Piece> {
  for (const piece of pool.get(role) ?? []) {
    if (suitsSeason(piece.item, season)) {
      yield piece;
    }
  }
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

function fillSlots(search: Search, pieces: Piece[], slots: Slot[], depth: number): Piece[][] {
  if (depth === slots.length) {
    return search.isExcluded?.(pieces) ? [] : [pieces];
  }
  const branchCount = search.getBranchCount(slots[depth].role, depth);
  const branches: Piece[][][] = [];
  for (const candidate of search.orderCandidates(slots[depth], pieces)) {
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
      const slots = roles.map((role) => ({ role, season }));
      const isCandidate = (piece: Piece): boolean =>
        suitsSeason(piece.item, season) && scorer.canCombine(piece, fixedPieces);
      const isFeasible = roles.every((role) => pool.get(role)?.some(isCandidate));
      return isFeasible ? fillSlots(search, fixedPieces, slots, 0) : [];
    }),
  );
}
