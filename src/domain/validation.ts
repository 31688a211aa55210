import { MAX_LENGTH } from './limits';
import { getNameKey } from './text';

/** Each function returns the message for the user, or null when the input is valid. */

export function validateLength(text: string, maxLength: number): string | null {
  const { length } = text.trim();
  return length > maxLength ? `Use ${maxLength} characters or fewer (now ${length})` : null;
}

export function validateName(name: string, maxLength: number = MAX_LENGTH.name): string | null {
  return name.trim() === '' ? 'Name is required' : validateLength(name, maxLength);
}

/** Validates the name of a category, occasion, tag or location against the `otherNames` in use. */
export function validateLabel(name: string, otherNames: readonly string[]): string | null {
  const key = getNameKey(name);
  const isDuplicate = otherNames.some((otherName) => getNameKey(otherName) === key);
  return validateName(name, MAX_LENGTH.label) ?? (isDuplicate ? 'Already exists' : null);
}
