const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /[\u2018\u2019]/g;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

export const compareNames = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' })
  .compare;

/** Returns `text` in lower case without accents, for searching. */
export function foldText(text: string): string {
  const lowerCase = text.toLowerCase();
  return NON_ASCII.test(lowerCase)
    ? lowerCase.normalize('NFD').replace(COMBINING_MARKS, '').replace(APOSTROPHES, "'")
    : lowerCase;
}

/** Returns the key under which two names are duplicates. Accents are significant. */
export function getNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export function findByName<Named extends { name: string }>(
  records: readonly Named[],
  name: string,
): Named | undefined {
  const key = getNameKey(name);
  return records.find((record) => getNameKey(record.name) === key);
}

/** Keeps at most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '');
}

/** Returns "<name> copy", with `name` truncated so that the result fits `maxLength`. */
export function createCopyName(name: string, maxLength: number): string {
  const suffix = ' copy';
  return truncateText(name, maxLength - suffix.length).trimEnd() + suffix;
}

export function trimToNull(text: string): string | null {
  return text.trim() || null;
}

/** Returns "1 item" or "2 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the `parts` that are present. The default separator suits an accessible name. */
export function joinParts(
  parts: readonly (string | number | false | null | undefined)[],
  separator = ', ',
): string {
  return parts.filter(Boolean).join(separator);
}
