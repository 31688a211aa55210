import { iterateCandidates, type PieceIndex, type Pool, type Search } from './outfitSearch';
import { rankAdditions, type Piece, type Scorer } from './scoring';
import { suitsSeason } from '../weather';

const SHORTLIST_LENGTH = 8;

/**
 * The result yields a ranked shortlist: the best candidates, and the best of those that have
 * appeared with the first of `pieces`. The rest follow, for when pairing rules reject the shortlist.
 */
export function createCandidateOrder(
  scorer: Scorer,
  pool: Pool,
  piecesById: PieceIndex,
): Search['orderCandidates'] {
  return function* orderCandidates(slot, pieces) {
    const shortlist = new Set<Piece>();
    for (const piece of iterateCandidates(pool, slot)) {
      if (shortlist.add(piece).size === SHORTLIST_LENGTH) {
        break;
      }
    }
    const partnerIds = pieces[0] ? [...scorer.history.getPairCounts(pieces[0].item.id).keys()] : [];
    partnerIds
      .flatMap((itemId) => piecesById.get(itemId) ?? [])
      .filter(({ role, item }) => role === slot.role && suitsSeason(item, slot.season))
      .sort((first, second) => second.score - first.score)
      .slice(0, SHORTLIST_LENGTH)
      .forEach((piece) => shortlist.add(piece));
    yield* rankAdditions(scorer, pieces, [...shortlist]);
    yield* [...iterateCandidates(pool, slot)].filter((piece) => !shortlist.has(piece));
  };
}
