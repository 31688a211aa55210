import { memoiseByIdentity } from './collections';
import type { ClothingItem, Outfit } from './records';
import { foldText, splitQuery } from './text';

/** The returned function keeps the records whose text contains every word of the query. */
function createSearch<Row extends object>(
  getText: (record: Row) => string,
): (records: Row[], query: string) => Row[] {
  const getFoldedText = memoiseByIdentity((record: Row) => foldText(getText(record)));
  return (records, query) =>
    splitQuery(query).reduce(
      (matches, word) => matches.filter((record) => getFoldedText(record).includes(word)),
      records,
    );
}

export const searchItems = createSearch<ClothingItem>(
  ({ name, brand, colour, tags }) => `${name} ${brand ?? ''} ${colour ?? ''} ${tags.join(' ')}`,
);

export const searchOutfits = createSearch<Outfit>(({ name }) => name);
