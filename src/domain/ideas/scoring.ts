/**
 * The score of an outfit is the mean score of its pieces plus the mean score of its pairs, so
 * outfits of different sizes are comparable. Each is a weighted sum of the terms in `WEIGHTS`.
 */
import type { AppData } from '../appData';
import { getItemRole } from '../categories';
import { matchColourName, type ColourName } from '../colours';
import { toDayNumber } from '../dates';
import type { GarmentRole } from '../garments';
import type { ClothingItem, Weather } from '../records';
import { isNameUnsuitable } from '../weather';
import { getHarmony, HARMONY_VALUES } from './colourHarmony';
import { hasFormalityClash } from './formality';
import { isPairBlocked } from './pairingRules';
import { createOccasionMatcher, createUsageHistory, type UsageHistory } from './usageHistory';

export const WEIGHTS = {
  /** Pair term: how often two pieces appear together in saved outfits and wears. */
  pairing: 1.2,
  /** Pair term: the harmony of two colours. */
  colour: 1.2,
  /** Pair term: a penalty for a smart name with a sporty one, unless the user pairs them. */
  formality: 4,
  /** Piece term: the piece is used for the chosen occasion. */
  occasion: 4,
  /** Piece term: the time since the piece was last worn. */
  recency: 1,
  /** Piece term: a penalty for a name that does not suit the weather. */
  weather: 5,
  /** Piece term: deterministic variation between days and between shuffles. */
  rotation: 1,
};

/** A saved outfit counts as this many wears. */
const SAVED_OUTFIT_WEARS = 3;
/** The number of wears at which the pairing value reaches half of its maximum. */
const HALF_PAIRING_WEARS = 3;
const FULL_RECENCY_DAYS = 42;
const RECENT_WEAR_PENALTY = 3;
const UNWORN_VALUE = 0.6;
const ROTATION_PERIOD_DAYS = 4;
const ROTATION_PENALTY = 3;

export interface Conditions {
  today: string;
  /** Null disables the weather term. */
  weather: Weather | null;
  occasionId: string | null;
  /** `count` seeds the variation; `previousIds` are the items of the idea to replace. */
  shuffle?: { count: number; previousIds: readonly string[] };
}

/** An item with the values that the search reads, computed once. */
export interface Piece {
  item: ClothingItem;
  role: GarmentRole;
  colour: ColourName | null;
  suitsOccasion: boolean;
  score: number;
}

export interface Scorer {
  history: UsageHistory;
  createPiece: (item: ClothingItem) => Piece;
  /** Returns false when a pairing rule separates `piece` from one of `others`. */
  canCombine: (piece: Piece, others: readonly Piece[]) => boolean;
  getPairingValue: (first: Piece, second: Piece) => number;
  scorePair: (first: Piece, second: Piece) => number;
}

/** Increases from about -3 on the day after a wear, through 0 after 11 days, to about 1. */
export function getRecencyValue(daysSinceWorn: number | null): number {
  if (daysSinceWorn === null) {
    return UNWORN_VALUE;
  }
  return Math.min(daysSinceWorn / FULL_RECENCY_DAYS, 1) - RECENT_WEAR_PENALTY / daysSinceWorn;
}

export function getHarmonyValue(first: Piece, second: Piece): number {
  return HARMONY_VALUES[getHarmony(first.colour, second.colour)];
}

/** Returns an integer from the last three characters of `id`, which are random in a UUID. */
function hashId(id: string): number {
  const suffix = id.slice(-3).padStart(3);
  return suffix.charCodeAt(0) * 3721 + suffix.charCodeAt(1) * 61 + suffix.charCodeAt(2);
}

/**
 * The result is a pseudorandom value in [0, 1), less a penalty. The penalty applies to the previous
 * idea in a shuffle, and otherwise to each item on one day of every period, so that no item
 * ranks first every day when the user logs no wears.
 */
function createRotationTerm({ today, shuffle }: Conditions): (itemId: string) => number {
  const dayNumber = toDayNumber(today);
  const seed = dayNumber + 1009 * (shuffle?.count ?? 0);
  return (itemId) => {
    const hash = hashId(itemId);
    const isPenalised = shuffle
      ? shuffle.previousIds.includes(itemId)
      : (hash + dayNumber) % ROTATION_PERIOD_DAYS === 0;
    const noise = (Math.abs(Math.sin(hash * 12.9898 + seed * 78.233)) * 43_758.5453) % 1;
    return isPenalised ? noise - ROTATION_PENALTY : noise;
  };
}

export function createScorer(data: AppData, conditions: Conditions): Scorer {
  const { today, weather, occasionId } = conditions;
  const history = createUsageHistory(data, today);
  const matchesOccasion = createOccasionMatcher(data, occasionId);
  const getRotationValue = createRotationTerm(conditions);

  function createPiece(item: ClothingItem): Piece {
    const suitsOccasion = matchesOccasion(item);
    const score =
      WEIGHTS.occasion * (suitsOccasion ? 1 : 0) +
      WEIGHTS.recency * getRecencyValue(history.getDaysSinceWorn(item.id)) +
      WEIGHTS.weather * (weather && isNameUnsuitable(item, weather) ? -1 : 0) +
      WEIGHTS.rotation * getRotationValue(item.id);
    const role = getItemRole(data.categories, item);
    return { item, role, colour: matchColourName(item.colour), suitsOccasion, score };
  }

  function getPairingValue(first: Piece, second: Piece): number {
    const count = history.getPairCounts(first.item.id).get(second.item.id);
    const total = count ? SAVED_OUTFIT_WEARS * count.outfitCount + count.wearCount : 0;
    return total / (total + HALF_PAIRING_WEARS);
  }

  function scorePair(first: Piece, second: Piece): number {
    const pairingValue = getPairingValue(first, second);
    const isMismatched = pairingValue === 0 && hasFormalityClash(first.item, second.item);
    return (
      WEIGHTS.pairing * pairingValue +
      WEIGHTS.colour * getHarmonyValue(first, second) +
      WEIGHTS.formality * (isMismatched ? -1 : 0)
    );
  }

  function canCombine(piece: Piece, others: readonly Piece[]): boolean {
    return (
      data.pairingRules.length === 0 ||
      !others.some((other) => isPairBlocked(data.pairingRules, piece.item.id, other.item.id))
    );
  }

  return { history, createPiece, canCombine, getPairingValue, scorePair };
}

/** Returns what `piece` and its pairs with `others` add to an outfit of `pieceCount` pieces. */
function scoreAddition(
  scorer: Scorer,
  others: readonly Piece[],
  piece: Piece,
  pieceCount: number,
): number {
  const pairCount = Math.max((pieceCount * (pieceCount - 1)) / 2, 1);
  const pairTotal = others.reduce((total, other) => total + scorer.scorePair(other, piece), 0);
  return piece.score / pieceCount + pairTotal / pairCount;
}

export function scoreOutfit(scorer: Scorer, pieces: readonly Piece[]): number {
  return pieces.reduce(
    (total, piece, index) =>
      total + scoreAddition(scorer, pieces.slice(0, index), piece, pieces.length),
    0,
  );
}

/** Sorts `candidates` by the score of the outfit that each makes with `pieces`, best first. */
export function rankAdditions(
  scorer: Scorer,
  pieces: readonly Piece[],
  candidates: readonly Piece[],
): Piece[] {
  return candidates
    .filter((piece) => scorer.canCombine(piece, pieces))
    .map((piece) => ({ piece, score: scoreAddition(scorer, pieces, piece, pieces.length + 1) }))
    .sort((first, second) => second.score - first.score)
    .map(({ piece }) => piece);
}
