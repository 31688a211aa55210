import { memoiseByIdentity } from './collections';
import type { ClothingItem, Outfit } from './records';
import { foldText } from './text';

const getItemText = memoiseByIdentity(({ name, brand, colour, tags }: ClothingItem) =>
  foldText(`${name} ${brand ?? ''} ${colour ?? ''} ${tags.join(' ')}`),
);

const getOutfitText = memoiseByIdentity(({ name }: Outfit) => foldText(name));

/** Keeps the records whose text contains every word of `query`. */
export function searchRecords<Row>(
  records: Row[],
  query: string,
  getText: (record: Row) => string,
): Row[] {
  return splitQuery(query).reduce(
    (matches, word) => matches.filter((record) => getText(record).includes(word)),
    records,
  );
}

export function searchItems(items: ClothingItem[], query: string): ClothingItem[] {
  return searchRecords(items, query, getItemText);
}

export function searchOutfits(outfits: Outfit[], query: string): Outfit[] {
  return searchRecords(outfits, query, getOutfitText);
}

/** Builds the text that `searchItems` needs, so that the first keystroke does not have to. */
export function prepareItemSearch(items: ClothingItem[]): void {
  items.forEach(getItemText);
}

/** Returns the folded words of `query`. */
function splitQuery(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}
