import * as v from 'valibot';
import type { AppData, ChangeContext } from './appData';
import { saveCategory } from './categories';
import { findById } from './collections';
import { guessIcon } from './garments';
import { addTag, resolveLabel, type LabelField } from './itemLabels';
import { saveItem } from './items';
import { resolveColour, suggestName, unsavedItemSchema } from './itemSuggestions';
import { MAX_LENGTH } from './limits';
import { formatPriceInput, parsePrice } from './prices';
import { itemPhotoSchema, SEASONS, type Category, type ClothingItem } from './records';
import { findByName, trimToNull } from './text';
import { validateLabel, validateLength, validateName } from './validation';

/** The Item Editor's fields, as typed. */
export const itemFormSchema = v.object({
  ...unsavedItemSchema.entries,
  /** Text in the "New category…" field that has not been added yet. */
  newCategoryName: v.string(),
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
export type ItemFormErrors = Partial<Record<keyof ItemForm, string | null>>;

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
    newCategoryName: '',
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
  const categoryName =
    trimToNull(form.newCategoryName) ?? findById(categories, form.categoryId)?.name ?? '';
  return form.name ?? suggestName(form, categoryName);
}

export function hasFormChanged(form: ItemForm, initialForm: ItemForm): boolean {
  const serialise = (value: ItemForm): string =>
    JSON.stringify(
      v.parse(itemFormSchema, {
        ...value,
        name: value.name ?? '',
        colour: resolveColour(value),
        detectedColours: [],
      }),
    );
  return serialise(form) !== serialise(initialForm);
}

export function hasMoreDetails(form: ItemForm): boolean {
  const { brand, size, price, purchaseDate, seasons, tags, newTag, location } = form;
  return [brand, size, price, purchaseDate, ...seasons, ...tags, newTag, location].some(Boolean);
}

export function validateNewCategory(name: string, categories: Category[]): string | null {
  return validateLabel(
    name,
    categories.map((category) => category.name),
  );
}

export function validateItemForm(form: ItemForm, categories: Category[]): ItemFormErrors {
  const priceResult = parsePrice(form.price);
  const newCategoryName = trimToNull(form.newCategoryName);
  return {
    name: validateName(resolveFormName(form, categories)),
    newCategoryName: newCategoryName && validateNewCategory(newCategoryName, categories),
    colour: validateLength(resolveColour(form), MAX_LENGTH.colour),
    notes: validateLength(form.notes, MAX_LENGTH.itemNotes),
    brand: validateLength(form.brand, MAX_LENGTH.brand),
    size: validateLength(form.size, MAX_LENGTH.size),
    price: priceResult.ok ? null : priceResult.message,
    newTag: validateLength(form.newTag, MAX_LENGTH.label),
    location: validateLength(form.location, MAX_LENGTH.label),
  };
}

/** Adds a category with the icon that its name suggests. */
export function addNamedCategory(
  data: AppData,
  { id, name }: Pick<Category, 'id' | 'name'>,
  context: ChangeContext,
): AppData {
  return saveCategory(data, { id, name, icon: guessIcon(name) }, context);
}

/** Saves a valid `form`, with the category and the tag that were typed but not added. */
export function saveItemForm(data: AppData, form: ItemForm, context: ChangeContext): AppData {
  const priceResult = parsePrice(form.price);
  if (!priceResult.ok) {
    throw new Error(`form.price is not valid: "${form.price}"`);
  }
  const newCategoryName = trimToNull(form.newCategoryName);
  const updatedData = newCategoryName
    ? addNamedCategory(data, { id: context.generateId(), name: newCategoryName }, context)
    : data;
  const readLabel = (field: LabelField, text: string): string | null =>
    trimToNull(resolveLabel(data.items, field, text));
  const newTag = readLabel('tags', form.newTag);
  const input = {
    id: form.id,
    name: resolveFormName(form, data.categories).trim(),
    categoryId: findByName(updatedData.categories, form.newCategoryName)?.id ?? form.categoryId,
    colour: trimToNull(resolveColour(form)),
    notes: trimToNull(form.notes),
    ...form.photo,
    brand: readLabel('brand', form.brand),
    size: readLabel('size', form.size),
    price: priceResult.price,
    purchaseDate: form.purchaseDate,
    seasons: SEASONS.filter((season) => form.seasons.includes(season)),
    tags: newTag ? addTag(form.tags, newTag) : form.tags,
    location: readLabel('location', form.location),
  };
  return saveItem(updatedData, input, context);
}
