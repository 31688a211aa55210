import { memoiseByIdentity } from '../collections';
import type { ClothingItem } from '../records';

type Formality = 'smart' | 'sporty' | 'everyday';

const SMART_PATTERN =
  /heel|blazer|\bsuit\b|silk|satin|velvet|\blace\b(?!-)|blouse|cocktail|evening|brogue|loafer|ballet/i;
const SPORTY_PATTERN =
  /jogg|track|\bgym\b|running|hoodie|sweat(shirt|pants)|legging|swim|sport|puffer|quilted|fleece|trainer|sneaker|clog/i;

const estimateFormality = memoiseByIdentity(({ name }: ClothingItem): Formality => {
  if (SPORTY_PATTERN.test(name)) {
    return 'sporty';
  }
  return SMART_PATTERN.test(name) ? 'smart' : 'everyday';
});

/** Estimates from the names whether one item is smart and the other sporty. */
export function hasFormalityClash(first: ClothingItem, second: ClothingItem): boolean {
  const firstFormality = estimateFormality(first);
  const secondFormality = estimateFormality(second);
  return (
    firstFormality !== secondFormality &&
    firstFormality !== 'everyday' &&
    secondFormality !== 'everyday'
  );
}
