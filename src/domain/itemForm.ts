import * as v from 'valibot';
import type { AppData, ChangeContext } from './appData';
import { addTag, resolveLabel, type LabelField } from './itemLabels';
import { saveItem } from './items';
import { resolveColour, suggestName, unsavedItemSchema } from './itemSuggestions';
import { MAX_LENGTH } from './limits';
import { formatPriceInput, parsePrice } from './prices';
import { itemPhotoSchema, SEASONS, type Category, type ClothingItem } from './records';
import { trimToNull } from './text';
import { validateLength, validateName } from './validation';

/** The Item Editor's fields, as typed. */
export const itemFormSchema = v.object({
  ...unsavedItemSchema.entries,
  notes: v.string(),
  brand: v.string(),
  size: v.string(),
  price: v.string(),
  purchaseDate: v.nullable(v.string()),
  seasons: v.array(v.picklist(SEASONS)),
  tags: v.array(v.string()),
  /** Text in the tag field that has not been added yet. */
  newTag: v.string(),
  location: v.string(),
});

export type ItemForm = v.InferOutput<typeof itemFormSchema>;

export const BASIC_TEXT_FIELDS = ['name', 'colour', 'notes'] as const;
export const DETAIL_TEXT_FIELDS = ['brand', 'size', 'price', 'newTag', 'location'] as const;

export type ItemTextField = (typeof BASIC_TEXT_FIELDS | typeof DETAIL_TEXT_FIELDS)[number];
export type ItemFormErrors = Partial<Record<ItemTextField, string | null>>;

/** Returns the form of `item`, or an empty form when only an id and a category are given. */
export function createItemForm(
  item: Partial<ClothingItem> & Pick<ClothingItem, 'id' | 'categoryId'>,
): ItemForm {
  return {
    id: item.id,
    categoryId: item.categoryId,
    name: item.name ?? null,
    colour: item.colour ?? null,
    photo: v.parse(itemPhotoSchema, item),
    detectedColours: [],
    notes: item.notes ?? '',
    brand: item.brand ?? '',
    size: item.size ?? '',
    price: formatPriceInput(item.price ?? null),
    purchaseDate: item.purchaseDate ?? null,
    seasons: item.seasons ?? [],
    tags: item.tags ?? [],
    newTag: '',
    location: item.location ?? '',
  };
}

export function resolveFormName(form: ItemForm, categories: Category[]): string {
  return form.name ?? suggestName(form, categories);
}

export function hasFormChanged(form: ItemForm, initialForm: ItemForm): boolean {
  const serialiseForm = (value: ItemForm): string =>
    JSON.stringify(
      v.parse(itemFormSchema, {
        ...value,
        name: value.name ?? '',
        colour: resolveColour(value),
        detectedColours: [],
      }),
    );
  return serialiseForm(form) !== serialiseForm(initialForm);
}

export function hasMoreDetails(form: ItemForm): boolean {
  const { brand, size, price, purchaseDate, seasons, tags, newTag, location } = form;
  return [brand, size, price, purchaseDate, ...seasons, ...tags, newTag, location].some(Boolean);
}

export function validateItemForm(form: ItemForm, categories: Category[]): ItemFormErrors {
  const priceResult = parsePrice(form.price);
  return {
    name: validateName(resolveFormName(form, categories)),
    colour: validateLength(resolveColour(form), MAX_LENGTH.colour),
    notes: validateLength(form.notes, MAX_LENGTH.itemNotes),
    brand: validateLength(form.brand, MAX_LENGTH.brand),
    size: validateLength(form.size, MAX_LENGTH.size),
    price: priceResult.ok ? null : priceResult.message,
    newTag: validateLength(form.newTag, MAX_LENGTH.label),
    location: validateLength(form.location, MAX_LENGTH.label),
  };
}

/** Saves a valid `form`, with the tag that was typed but not added. */
export function saveItemForm(data: AppData, form: ItemForm, context: ChangeContext): AppData {
  const priceResult = parsePrice(form.price);
  if (!priceResult.ok) {
    throw new Error(`form.price is not valid: "${form.price}"`);
  }
  const readLabel = (field: LabelField, text: string): string | null =>
    trimToNull(resolveLabel(data.items, field, text));
  const newTag = readLabel('tags', form.newTag);
  const input = {
    id: form.id,
    name: resolveFormName(form, data.categories).trim(),
    categoryId: form.categoryId,
    colour: trimToNull(resolveColour(form)),
    notes: trimToNull(form.notes),
    ...form.photo,
    brand: readLabel('brand', form.brand),
    size: readLabel('size', form.size),
    price: priceResult.price,
    purchaseDate: form.purchaseDate,
    seasons: form.seasons,
    tags: newTag ? addTag(form.tags, newTag) : form.tags,
    location: readLabel('location', form.location),
  };
  return saveItem(data, input, context);
}
