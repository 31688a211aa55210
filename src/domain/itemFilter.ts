import { memoiseByIdentity } from './collections';
import { COLOUR_NAMES, matchColourName, type ColourName } from './colours';
import { listLabels, type ManagedLabelField } from './itemLabels';
import { SEASON_LABELS } from './items';
import { SEASONS, type ClothingItem, type Season } from './records';
import { getNameKey } from './text';

/** One chip of the filter sheet. */
export type ItemFilter =
  | { field: 'colour'; value: ColourName }
  | { field: 'season'; value: Season }
  | { field: ManagedLabelField; value: string }
  | { field: 'favourite'; value: 'Favourites' }
  | { field: 'availability'; value: 'Ready to wear' | 'In the laundry' };

type Predicate = (item: ClothingItem) => boolean;

export const LAUNDRY_FILTER: ItemFilter = { field: 'availability', value: 'In the laundry' };

export function getFilterLabel(filter: ItemFilter): string {
  return filter.field === 'season' ? SEASON_LABELS[filter.value] : filter.value;
}

export function hasFilter(filters: readonly ItemFilter[], { field, value }: ItemFilter): boolean {
  return filters.some((other) => other.field === field && other.value === value);
}

export function toggleFilter(filters: readonly ItemFilter[], filter: ItemFilter): ItemFilter[] {
  return hasFilter(filters, filter)
    ? filters.filter((other) => !hasFilter([filter], other))
    : [...filters, filter];
}

/** Normalises each distinct label once, because a wardrobe repeats a few labels many times. */
function createLabelMatcher(labels: string[]): (label: string) => boolean {
  const keys = labels.map(getNameKey);
  const results = new Map<string, boolean>();
  return (label) => {
    let isMatch = results.get(label);
    if (isMatch === undefined) {
      isMatch = keys.includes(getNameKey(label));
      results.set(label, isMatch);
    }
    return isMatch;
  };
}

function createPredicate(field: ItemFilter['field'], values: string[]): Predicate {
  const matchesLabel = createLabelMatcher(values);
  switch (field) {
    case 'colour':
      return (item) => values.includes(matchColourName(item.colour) ?? '');
    case 'season':
      return ({ seasons }) => seasons.length === 0 || seasons.some(matchesLabel);
    case 'tags':
      return (item) => item.tags.some(matchesLabel);
    case 'location':
      return (item) => item.location !== null && matchesLabel(item.location);
    case 'favourite':
      return (item) => item.isFavourite;
    case 'availability':
      return (item) => values.includes(item.isInLaundry ? 'In the laundry' : 'Ready to wear');
  }
}

/** An item must match one filter of each field. An item with no seasons matches every season. */
export function filterItems(items: ClothingItem[], filters: readonly ItemFilter[]): ClothingItem[] {
  const fields = [...new Set(filters.map(({ field }) => field))];
  return fields.reduce((matches, field) => {
    const values = filters.filter((filter) => filter.field === field).map(({ value }) => value);
    return matches.filter(createPredicate(field, values));
  }, items);
}

interface FilterGroup {
  title: string;
  options: ItemFilter[];
}

/** Returns the filters on offer. Colours, tags and locations are those that `items` use. */
export const listFilterGroups = memoiseByIdentity((items: ClothingItem[]): FilterGroup[] => {
  const usedColours = new Set(items.map((item) => matchColourName(item.colour)));
  const colours = COLOUR_NAMES.filter((name) => usedColours.has(name));
  const listLabelFilters = (field: ManagedLabelField): ItemFilter[] =>
    listLabels(items, field).map(({ name }) => ({ field, value: name }));
  const groups: FilterGroup[] = [
    {
      title: 'Show only',
      options: [
        { field: 'favourite', value: 'Favourites' },
        { field: 'availability', value: 'Ready to wear' },
        LAUNDRY_FILTER,
      ],
    },
    { title: 'Colour', options: colours.map((value) => ({ field: 'colour', value })) },
    { title: 'Season', options: SEASONS.map((value) => ({ field: 'season', value })) },
    { title: 'Tag', options: listLabelFilters('tags') },
    { title: 'Location', options: listLabelFilters('location') },
  ];
  return groups.filter(({ options }) => options.length > 0);
});
