import * as v from 'valibot';
import { guessIcon } from './garments';
import {
  categorySchema,
  itemSchema,
  occasionSchema,
  outfitSchema,
  pairingRuleSchema,
  SCHEMA_VERSION,
  settingsSchema,
  tripSchema,
  wearSchema,
  type Settings,
} from './records';

/** Every collection by storage key. Load, save, backup and erase all iterate over this. */
export const COLLECTION_SCHEMAS = {
  categories: categorySchema,
  items: itemSchema,
  occasions: occasionSchema,
  outfits: outfitSchema,
  trips: tripSchema,
  wears: wearSchema,
  pairingRules: pairingRuleSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

/** Immutable: a change replaces the records and arrays that it affects, and no others. */
export type AppData = {
  [Name in CollectionName]: v.InferOutput<(typeof COLLECTION_SCHEMAS)[Name]>[];
} & { settings: Settings };

/** The impure inputs of a change. */
export interface ChangeContext {
  /** ISO 8601 timestamp. */
  now: string;
  /** Local date, YYYY-MM-DD. */
  today: string;
  generateId: () => string;
}

export type Change = (data: AppData, context: ChangeContext) => AppData;

const DEFAULT_CATEGORY_NAMES = ['Tops', 'Bottoms', 'Dresses', 'Outerwear', 'Shoes', 'Accessories'];

export function createInitialData({ now, generateId }: ChangeContext): AppData {
  return {
    categories: DEFAULT_CATEGORY_NAMES.map((name, sortOrder) => ({
      id: generateId(),
      name,
      sortOrder,
      isDefault: true,
      createdAt: now,
      icon: guessIcon(name),
    })),
    items: [],
    occasions: [],
    outfits: [],
    trips: [],
    wears: [],
    pairingRules: [],
    settings: v.parse(settingsSchema, { schemaVersion: SCHEMA_VERSION }),
  };
}

export function updateSettings(data: AppData, changes: Partial<Settings>): AppData {
  return { ...data, settings: { ...data.settings, ...changes } };
}
