/** Explains an idea with the scoring terms that contributed most to it. */
import { listPairs } from '../collections';
import type { ColourName } from '../colours';
import { formatDuration } from '../formatters';
import type { Weather } from '../records';
import { formatCount } from '../text';
import { getHarmony, isNeutral } from './colourHarmony';
import { getHarmonyValue, getRecencyValue, WEIGHTS, type Piece, type Scorer } from './scoring';

const MAX_SENTENCE_COUNT = 2;
const FREQUENT_WEAR_COUNT = 3;
const MIN_NOTABLE_DAYS = 14;
const COOL_COLOURS: ColourName[] = ['Blue', 'Green', 'Teal'];

interface Reason {
  /** The weighted value of the term for the piece or pair that `text` names. */
  contribution: number;
  text: string;
}

function explainPairing(scorer: Scorer, first: Piece, second: Piece): Reason | null {
  const count = scorer.history.getPairCounts(first.item.id).get(second.item.id);
  if (!count) {
    return null;
  }
  const contribution = WEIGHTS.pairing * scorer.getPairingValue(first, second);
  const names = `${first.item.name} with ${second.item.name}`;
  if (count.wearCount >= FREQUENT_WEAR_COUNT) {
    return { contribution, text: `You often wear ${names}.` };
  }
  const text =
    count.outfitCount > 0
      ? `You pair ${names} in ${formatCount(count.outfitCount, 'saved outfit')}.`
      : `You've worn ${names} before.`;
  return { contribution, text };
}

function explainColour(first: Piece, second: Piece): Reason | null {
  if (!first.colour || !second.colour) {
    return null;
  }
  const contribution = WEIGHTS.colour * getHarmonyValue(first, second);
  const [accent, base] = isNeutral(first.colour)
    ? [second.colour, first.colour]
    : [first.colour, second.colour];
  switch (getHarmony(accent, base)) {
    case 'accent': {
      const verb = COOL_COLOURS.includes(accent) ? 'sits well with' : 'stands out against';
      return { contribution, text: `${accent} ${verb} ${base.toLowerCase()}.` };
    }
    case 'complement':
      return { contribution, text: `${accent} and ${base.toLowerCase()} set each other off.` };
    case 'neutral':
      return { contribution, text: `${base} and ${accent.toLowerCase()} are an easy match.` };
    default:
      return null;
  }
}

function explainRecency(scorer: Scorer, { item }: Piece): Reason | null {
  const dayCount = scorer.history.getDaysSinceWorn(item.id);
  const contribution = WEIGHTS.recency * getRecencyValue(dayCount);
  if (dayCount === null) {
    return { contribution, text: `${item.name} could do with an outing.` };
  }
  return dayCount >= MIN_NOTABLE_DAYS
    ? { contribution, text: `You last wore ${item.name} ${formatDuration(dayCount)} ago.` }
    : null;
}

function explainOccasion(pieces: readonly Piece[], occasionName: string): Reason | null {
  const matches = pieces.filter((piece) => piece.suitsOccasion);
  if (matches.length === 0) {
    return null;
  }
  const text =
    matches.length === pieces.length
      ? `Every piece is one you wear for ${occasionName}.`
      : `${matches[0].item.name} is one of your ${occasionName} pieces.`;
  return { contribution: WEIGHTS.occasion, text };
}

function sortReasons(reasons: (Reason | null)[]): Reason[] {
  return reasons
    .filter((reason) => reason !== null)
    .sort((first, second) => second.contribution - first.contribution);
}

export function explainIdea(
  scorer: Scorer,
  pieces: readonly Piece[],
  weather: Weather,
  occasionName: string | undefined,
): string {
  const pairs = listPairs(pieces);
  const reasonsByTerm = [
    occasionName ? [explainOccasion(pieces, occasionName)] : [],
    pairs.map(([first, second]) => explainPairing(scorer, first, second)),
    pieces.map((piece) => explainRecency(scorer, piece)),
    pairs.map(([first, second]) => explainColour(first, second)),
  ];
  const bestReasons = reasonsByTerm.flatMap((reasons) => sortReasons(reasons).slice(0, 1));
  const sentences = sortReasons(bestReasons).map(({ text }) => text);
  return sentences.slice(0, MAX_SENTENCE_COUNT).join(' ') || `A whole outfit for a ${weather} day.`;
}
