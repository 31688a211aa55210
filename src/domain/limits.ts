/** Lengths are in UTF-16 code units, the unit of `TextInput.maxLength`. */
export const MAX_LENGTH = {
  /** Category, occasion, tag and location names. */
  label: 30,
  name: 60,
  colour: 30,
  brand: 40,
  size: 20,
  itemNotes: 500,
  outfitNotes: 2000,
  wearNote: 500,
} as const;

export const MIN_OUTFIT_ITEMS = 2;
export const MAX_OUTFIT_ITEMS = 20;
export const MAX_TRIP_DAYS = 60;

/** In hundredths of the currency unit. */
export const MAX_PRICE = 999_999_999_99;
