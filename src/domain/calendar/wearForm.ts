import type { AppData, ChangeContext } from '../appData';
import { findById } from '../collections';
import { MAX_LENGTH, MIN_OUTFIT_ITEMS } from '../limits';
import { saveOutfit } from '../outfits';
import type { Outfit, WearEntry } from '../records';
import { trimToNull } from '../text';
import { validateLength, validateName } from '../validation';
import { saveWear } from '../wears';

export interface WearTarget {
  date: string;
  entryId?: string;
  outfitId?: string;
  tripId?: string;
}

export interface WearForm extends Pick<WearEntry, 'id' | 'date' | 'status' | 'itemIds'> {
  /** The outfit that the items came from, with the items that it contributed. */
  source: Pick<Outfit, 'id' | 'itemIds'> | null;
  /** Undefined leaves the trip of the entry to `saveWear`. */
  tripId?: string;
  note: string;
  /** The name under which the loose items are saved as an outfit; null to leave them loose. */
  newOutfitName: string | null;
}

export interface WearFormErrors {
  note: string | null;
  newOutfitName: string | null;
}

/** `newId` is the id of the entry unless `target` names an existing one. */
export function createWearForm(data: AppData, target: WearTarget, newId: string): WearForm {
  const entry = findById(data.wears, target.entryId);
  const chosenOutfit = findById(data.outfits, target.outfitId);
  const outfit = chosenOutfit ?? findById(data.outfits, entry?.outfitId);
  const itemIds = chosenOutfit?.itemIds ?? entry?.itemIds ?? [];
  return {
    id: entry?.id ?? newId,
    date: entry?.date ?? target.date,
    status: entry?.status ?? (target.tripId ? 'planned' : 'worn'),
    itemIds,
    source: outfit
      ? { id: outfit.id, itemIds: itemIds.filter((id) => outfit.itemIds.includes(id)) }
      : null,
    tripId: target.tripId,
    note: entry?.note ?? '',
    newOutfitName: null,
  };
}

/** Adding an item keeps the outfit. Removing one of the outfit's items makes the items loose. */
export function getSelectedOutfitId({ source, itemIds }: WearForm): string | null {
  return source?.itemIds.every((id) => itemIds.includes(id)) ? source.id : null;
}

export function canSaveAsOutfit(form: WearForm): boolean {
  return form.itemIds.length >= MIN_OUTFIT_ITEMS && getSelectedOutfitId(form) === null;
}

export function getNewOutfitName(form: WearForm): string | null {
  return canSaveAsOutfit(form) ? form.newOutfitName : null;
}

export function validateWearForm(form: WearForm): WearFormErrors {
  const name = getNewOutfitName(form);
  return {
    note: validateLength(form.note, MAX_LENGTH.wearNote),
    newOutfitName: name === null ? null : validateName(name),
  };
}

/** Saves the entry and, when the form names one, a new outfit with the id `newOutfitId`. */
export function saveWearForm(
  data: AppData,
  form: WearForm,
  newOutfitId: string,
  context: ChangeContext,
): AppData {
  const { id, date, status, itemIds, tripId } = form;
  const name = getNewOutfitName(form);
  const withOutfit =
    name === null
      ? data
      : saveOutfit(data, { id: newOutfitId, name, itemIds, occasionName: '', notes: '' }, context);
  const outfitId = name === null ? getSelectedOutfitId(form) : newOutfitId;
  const note = trimToNull(form.note);
  return saveWear(withOutfit, { id, date, status, itemIds, outfitId, tripId, note }, context);
}
