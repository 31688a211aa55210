import Papa from 'papaparse';
import type { AppData } from '../../domain/appData';
import { findById } from '../../domain/collections';
import { toLocalDate } from '../../domain/dates';
import { formatSeasons } from '../../domain/items';
import { formatPriceInput } from '../../domain/prices';
import type { ClothingItem } from '../../domain/records';
import { indexWearDatesByItem } from '../../domain/wearHistory';

/** Excel reads a CSV as UTF-8 only when it starts with this character. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa Parse's own pattern does not match a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

type GetCell = (item: ClothingItem, data: AppData) => string | number | null | undefined;

function getWearDates(item: ClothingItem, data: AppData): readonly string[] {
  return indexWearDatesByItem(data.wears).get(item.id) ?? [];
}

function formatFlag(isSet: boolean): string {
  return isSet ? 'Yes' : 'No';
}

const COLUMNS: Record<string, GetCell> = {
  Name: (item) => item.name,
  Category: (item, data) => findById(data.categories, item.categoryId)?.name,
  Colour: (item) => item.colour,
  Brand: (item) => item.brand,
  Size: (item) => item.size,
  Price: (item) => formatPriceInput(item.price),
  'Purchase date': (item) => item.purchaseDate,
  Seasons: (item) => formatSeasons(item.seasons),
  Tags: (item) => item.tags.join(', '),
  Location: (item) => item.location,
  Favourite: (item) => formatFlag(item.isFavourite),
  'In the laundry': (item) => formatFlag(item.isInLaundry),
  'Archived on': (item) => item.archive?.date,
  Wears: (item, data) => getWearDates(item, data).length,
  'Last worn': (item, data) => getWearDates(item, data).at(-1),
  Notes: (item) => item.notes,
  Photo: (item) => item.photoUri,
  'Added on': (item) => toLocalDate(new Date(item.createdAt)),
};

/** Returns the items for a spreadsheet. A restore does not read them. */
export function createItemsCsv(data: AppData): string {
  const rows = data.items.map((item) =>
    Object.values(COLUMNS).map((getCell) => getCell(item, data)),
  );
  const table = [Object.keys(COLUMNS), ...rows];
  return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN });
}
