import { createInitialData, type AppData } from '../../src/domain/appData';
import { addDays } from '../../src/domain/dates';
import { guessIcon } from '../../src/domain/garments';
import { CATEGORY_NAMES, OCCASION_NAMES } from './catalogue';
import { CURATED_ITEMS } from './curatedItems';
import { listCuratedOutfits } from './curatedOutfits';
import { generateTrip, generateWears } from './generateHistory';
import { createItems, generateItemDrafts } from './generateItems';
import { createOutfits, generateOutfitDrafts } from './generateOutfits';
import { createRandom, type Random } from './random';
import { toTimestamp, type SampleContext } from './sampleContext';

/** A size without counts uses the curated items and outfits. */
const SIZES = {
  sample: { counts: null, wearDayCount: 200, purchaseDayCount: 900 },
  typical: { counts: { items: 170, outfits: 60 }, wearDayCount: 365, purchaseDayCount: 1100 },
  large: { counts: { items: 5000, outfits: 5000 }, wearDayCount: 3652, purchaseDayCount: 4800 },
};

export type SampleSize = keyof typeof SIZES;

export const DEFAULT_SEED = 1;

function generateIds<Name extends string>(
  names: readonly Name[],
  random: Random,
): Record<Name, string> {
  const entries = names.map((name) => [name, random.generateId()]);
  return Object.fromEntries(entries) as Record<Name, string>;
}

/** The result depends only on the arguments. `today` is a YYYY-MM-DD date, and has no entry. */
export function createSampleData(
  size: SampleSize,
  { today, seed = DEFAULT_SEED }: { today: string; seed?: number },
): AppData {
  const { counts, wearDayCount, purchaseDayCount } = SIZES[size];
  const random = createRandom(seed);
  const categoryIds = generateIds(CATEGORY_NAMES, random);
  const occasionIds = generateIds(OCCASION_NAMES, random);
  const context: SampleContext = { random, today, categoryIds, occasionIds };

  const itemDrafts = counts ? generateItemDrafts(counts.items, random) : CURATED_ITEMS;
  const items = createItems(itemDrafts, purchaseDayCount, context);
  const outfits = createOutfits(
    counts ? generateOutfitDrafts(counts.outfits, items, context) : listCuratedOutfits(items),
    context,
  );
  const wears = generateWears(wearDayCount, { items, outfits }, context);
  const { trip, entries: tripEntries } = generateTrip(outfits, context);

  const createdAt = items[items.length - 1].createdAt;
  const initialData = createInitialData({ now: createdAt, today, generateId: random.generateId });
  return {
    ...initialData,
    categories: CATEGORY_NAMES.map((name, sortOrder) => ({
      id: categoryIds[name],
      name,
      sortOrder,
      isDefault: initialData.categories.some((category) => category.name === name),
      createdAt,
      icon: guessIcon(name),
    })),
    occasions: OCCASION_NAMES.map((name) => ({ id: occasionIds[name], name, createdAt })),
    items,
    outfits,
    wears: [...wears, ...tripEntries],
    trips: [trip],
    settings: { ...initialData.settings, lastBackupAt: toTimestamp(addDays(today, -3)) },
  };
}
