/** The stored records. Each field that was added to a record has a default. */
import * as v from 'valibot';
import { GARMENT_ICONS, guessIcon } from './garments';
import { MAX_LENGTH, MAX_OUTFIT_ITEMS, MAX_PRICE } from './limits';

export const SCHEMA_VERSION = 1;

export const LAYOUTS = ['rows', 'cards', 'grid'] as const;
export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export const WEATHERS = ['cold', 'mild', 'warm'] as const;
export const ARCHIVE_REASONS = ['sold', 'donated', 'wornOut', 'other'] as const;
export const THEME_NAMES = ['cedar', 'sage', 'harbour', 'slate'] as const;
export const CANVAS_BACKGROUNDS = ['sand', 'sky', 'mint', 'rose', 'lilac', 'white'] as const;
export const OUTFIT_SORTS = ['updated', 'name'] as const;
export const ITEM_SORTS = [
  'newest',
  'name',
  'colour',
  'price',
  'mostWorn',
  'leastWorn',
  'lastWorn',
  'costPerWear',
] as const;

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d/;

const id = v.string();
export const timestampSchema = v.pipe(
  v.string(),
  v.check((text) => TIMESTAMP_PATTERN.test(text) && !Number.isNaN(Date.parse(text))),
);
const localDate = v.pipe(v.string(), v.isoDate());
const price = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_PRICE));
const flag = v.optional(v.boolean(), false);
const filePath = v.string();
const aspectRatio = v.pipe(v.number(), v.gtValue(0));

function defineText(maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.nonEmpty(), v.maxLength(maxLength));
}

function defineNullable<Input, Output>(
  schema: v.GenericSchema<Input, Output>,
): v.GenericSchema<Input | null | undefined, Output | null> {
  return v.nullish(schema, null);
}

function defineNullableText(
  maxLength: number,
): v.GenericSchema<string | null | undefined, string | null> {
  return defineNullable(v.pipe(v.string(), v.maxLength(maxLength)));
}

function defineList<Input, Output>(
  schema: v.GenericSchema<Input, Output>,
): v.GenericSchema<Input[] | undefined, Output[]> {
  return v.optional(v.array(schema), () => []);
}

const label = defineText(MAX_LENGTH.label);
const name = defineText(MAX_LENGTH.name);
const outfitItemIds = v.pipe(v.array(id), v.maxLength(MAX_OUTFIT_ITEMS));

export const categorySchema = v.pipe(
  v.object({
    id,
    name: label,
    sortOrder: v.pipe(v.number(), v.integer()),
    isDefault: v.boolean(),
    createdAt: timestampSchema,
    icon: v.optional(v.picklist(GARMENT_ICONS)),
  }),
  v.transform((category) => ({ ...category, icon: category.icon ?? guessIcon(category.name) })),
);

/** Paths are relative to the documents directory. Aspect ratios are width / height. */
export const itemPhotoSchema = v.object({
  photoUri: defineNullable(filePath),
  thumbnailUri: defineNullable(filePath),
  photoAspectRatio: v.optional(aspectRatio, 1),
  /** The photo before its first crop; null when `photoUri` is not cropped. */
  uncroppedUri: defineNullable(filePath),
  cutout: defineNullable(
    v.object({ uri: filePath, thumbnailUri: filePath, aspectRatio, isSelected: v.boolean() }),
  ),
});

export const itemSchema = v.object({
  id,
  name,
  categoryId: id,
  colour: defineNullableText(MAX_LENGTH.colour),
  notes: defineNullableText(MAX_LENGTH.itemNotes),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  ...itemPhotoSchema.entries,
  brand: defineNullableText(MAX_LENGTH.brand),
  size: defineNullableText(MAX_LENGTH.size),
  price: defineNullable(price),
  purchaseDate: defineNullable(localDate),
  /** Empty means every season. */
  seasons: defineList(v.picklist(SEASONS)),
  tags: defineList(label),
  location: defineNullable(label),
  isFavourite: flag,
  isInLaundry: flag,
  archive: defineNullable(
    v.object({
      reason: v.picklist(ARCHIVE_REASONS),
      date: localDate,
      salePrice: defineNullable(price),
    }),
  ),
});

/** `x`, `y` (the centre) and `size` (the longer side) are fractions of the canvas side. */
const placementSchema = v.object({
  itemId: id,
  x: v.number(),
  y: v.number(),
  size: v.number(),
  /** Degrees, clockwise. */
  rotation: v.number(),
  isFlipped: v.boolean(),
});

export const outfitSchema = v.object({
  id,
  name,
  itemIds: outfitItemIds,
  occasionId: defineNullable(id),
  notes: defineNullableText(MAX_LENGTH.outfitNotes),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  isFavourite: flag,
  /** Null selects a background from the outfit id. */
  background: defineNullable(v.picklist(CANVAS_BACKGROUNDS)),
  /** Back to front. An item without a placement is laid out automatically. */
  placements: defineList(placementSchema),
});

export const occasionSchema = v.object({ id, name: label, createdAt: timestampSchema });

export const wearSchema = v.object({
  id,
  date: localDate,
  status: v.picklist(['worn', 'planned']),
  /** Copied from the outfit, so that a later change to the outfit does not alter history. */
  itemIds: outfitItemIds,
  outfitId: defineNullable(id),
  /** Set when the entry is the outfit of one day of a trip. */
  tripId: defineNullable(id),
  note: defineNullableText(MAX_LENGTH.wearNote),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const tripSchema = v.object({
  id,
  name,
  startDate: localDate,
  endDate: localDate,
  weather: v.picklist(WEATHERS),
  occasionIds: defineList(id),
  extraItemIds: defineList(id),
  packedItemIds: defineList(id),
  extras: defineList(v.object({ id, text: name, isPacked: v.boolean() })),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** Two items that are never suggested together. */
export const pairingRuleSchema = v.object({
  id,
  itemIds: v.tuple([id, id]),
  createdAt: timestampSchema,
});

export const settingsSchema = v.object({
  startTab: v.optional(v.picklist(['wardrobe', 'outfits']), 'wardrobe'),
  wardrobeLayout: v.optional(v.picklist(LAYOUTS), 'grid'),
  outfitLayout: v.optional(v.picklist(LAYOUTS), 'cards'),
  lastCategoryFilter: defineNullable(id),
  schemaVersion: v.pipe(v.number(), v.integer()),
  itemSort: v.optional(v.picklist(ITEM_SORTS), 'newest'),
  outfitSort: v.optional(v.picklist(OUTFIT_SORTS), 'updated'),
  themeName: v.optional(v.picklist(THEME_NAMES), 'cedar'),
  colourScheme: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
  /** An ISO 4217 code; null follows the device. */
  currency: defineNullable(v.pipe(v.string(), v.regex(/^[A-Z]{3}$/))),
  weather: v.optional(v.picklist(WEATHERS), 'mild'),
  lastBackupAt: defineNullable(timestampSchema),
  backupReminderDismissedAt: defineNullable(timestampSchema),
});

export type Category = v.InferOutput<typeof categorySchema>;
export type ItemPhoto = v.InferOutput<typeof itemPhotoSchema>;
export type ClothingItem = v.InferOutput<typeof itemSchema>;
export type Placement = v.InferOutput<typeof placementSchema>;
export type Outfit = v.InferOutput<typeof outfitSchema>;
export type Occasion = v.InferOutput<typeof occasionSchema>;
export type WearEntry = v.InferOutput<typeof wearSchema>;
export type Trip = v.InferOutput<typeof tripSchema>;
export type PairingRule = v.InferOutput<typeof pairingRuleSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;

export type Layout = (typeof LAYOUTS)[number];
export type Season = (typeof SEASONS)[number];
export type Weather = (typeof WEATHERS)[number];
export type ArchiveReason = (typeof ARCHIVE_REASONS)[number];
export type ThemeName = (typeof THEME_NAMES)[number];
export type CanvasBackground = (typeof CANVAS_BACKGROUNDS)[number];
export type ItemSort = (typeof ITEM_SORTS)[number];
export type OutfitSort = (typeof OUTFIT_SORTS)[number];
