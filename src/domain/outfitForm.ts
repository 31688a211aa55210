import { MAX_LENGTH } from './limits';
import type { OutfitInput } from './outfits';
import { validateLength, validateName } from './validation';

export type OutfitForm = Pick<OutfitInput, 'name' | 'occasionName' | 'notes'>;
export type OutfitFormErrors = Partial<Record<keyof OutfitForm, string | null>>;

export function validateOutfitForm({ name, occasionName, notes }: OutfitForm): OutfitFormErrors {
  return {
    name: validateName(name),
    occasionName: validateLength(occasionName, MAX_LENGTH.label),
    notes: validateLength(notes, MAX_LENGTH.outfitNotes),
  };
}
