/** The name and colour that a photo suggests, and how typed text overrides them. */
import * as v from 'valibot';
import { findById } from './collections';
import { COLOUR_NAMES, type ColourName } from './colours';
import { MAX_LENGTH } from './limits';
import { itemPhotoSchema, type Category } from './records';
import { truncateText } from './text';

export const unsavedItemSchema = v.object({
  id: v.string(),
  categoryId: v.string(),
  /** Null until the user types; the suggestion shows meanwhile. */
  name: v.nullable(v.string()),
  /** Null until the user types or picks a swatch; the suggestion shows meanwhile. */
  colour: v.nullable(v.string()),
  photo: itemPhotoSchema,
  /** Best first; empty until a photo has been analysed. */
  detectedColours: v.array(v.picklist(COLOUR_NAMES)),
});

export type UnsavedItem = v.InferOutput<typeof unsavedItemSchema>;

const CANDIDATE_COUNT = 3;

const IRREGULAR_NOUNS = new Map([
  ['outerwear', 'jacket'],
  ['scarves', 'scarf'],
  ['accessories', 'accessory'],
]);

const PLURAL_ONLY_NOUN =
  /(bottom|trouser|jean|pant|short|chino|legging|tight|jogger|p[ya]jama|shoe|boot|trainer|sneaker|sandal|heel|flat|loafer|slipper|sock|glove|earring|glasse|clothe|s)s$/;

/** Returns the word for one item of the category: "top" for Tops, but "shoes" for Shoes. */
function getItemNoun(categoryName: string): string {
  const noun = categoryName.trim().toLowerCase();
  const singular = PLURAL_ONLY_NOUN.test(noun) ? noun : noun.replace(/(ss|ch|sh)es$|s$/, '$1');
  return IRREGULAR_NOUNS.get(noun) ?? singular;
}

export function resolveColour(item: UnsavedItem): string {
  return item.colour ?? item.detectedColours.at(0) ?? '';
}

/** Returns a name such as "Navy top", or blank text until a photo has been analysed. */
export function suggestName(item: UnsavedItem, categories: Category[]): string {
  if (item.detectedColours.length === 0) {
    return '';
  }
  const categoryName = findById(categories, item.categoryId)?.name ?? '';
  const name = `${resolveColour(item).trim()} ${getItemNoun(categoryName)}`.trim();
  return truncateText(name.charAt(0).toUpperCase() + name.slice(1), MAX_LENGTH.name);
}

/** Returns every named colour, with the detected colour and the next two candidates first. */
export function orderSwatches(detectedColours: readonly ColourName[]): ColourName[] {
  return [...new Set([...detectedColours.slice(0, CANDIDATE_COUNT), ...COLOUR_NAMES])];
}
