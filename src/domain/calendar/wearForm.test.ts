import {
  buildData,
  buildItem,
  buildOutfit,
  buildWear,
  context,
  TODAY,
} from '../../../test/builders';
import type { AppData } from '../appData';
import {
  createWearForm,
  saveWearForm,
  validateWearForm,
  type WearForm,
  type WearTarget,
} from './wearForm';

const data = buildData({
  items: ['tee', 'jeans', 'coat'].map((id) => buildItem({ id })),
  outfits: [buildOutfit({ id: 'office', itemIds: ['tee', 'jeans'] })],
});

function buildForm(
  target: Partial<WearTarget>,
  changes: Partial<WearForm>,
  source = data,
): WearForm {
  return { ...createWearForm(source, { date: TODAY, ...target }, 'entry'), ...changes };
}

function submitForm(
  target: Partial<WearTarget>,
  changes: Partial<WearForm>,
  source = data,
): AppData {
  return saveWearForm(source, buildForm(target, changes, source), 'new-outfit', context);
}

describe('saveWearForm', () => {
  it.each([
    ['an item is added', ['tee', 'jeans', 'coat'], 'office'],
    ['an item is replaced', ['tee', 'coat'], null],
  ])('stores the right outfit id when %s', (_, itemIds, outfitId) => {
    expect(submitForm({ outfitId: 'office' }, { itemIds }).wears[0].outfitId).toBe(outfitId);
  });

  it('keeps the outfit and items of an entry whose outfit changed since', () => {
    const fields = { outfitId: 'office', itemIds: ['tee', 'coat'] };
    const source = { ...data, wears: [buildWear({ id: 'old', ...fields })] };

    expect(submitForm({ entryId: 'old' }, { note: 'Dinner' }, source).wears).toMatchObject([
      fields,
    ]);
  });

  it('links the entry to the outfit that it creates', () => {
    const saved = submitForm({}, { itemIds: ['tee', 'coat'], newOutfitName: 'Walk' });

    expect(saved.outfits[1]).toMatchObject({ id: saved.wears[0].outfitId, name: 'Walk' });
  });

  it('stores a day of a trip as a plan of that trip', () => {
    expect(submitForm({ tripId: 'lisbon' }, { itemIds: ['tee'] }).wears[0]).toMatchObject({
      status: 'planned',
      tripId: 'lisbon',
    });
  });
});

describe('validateWearForm', () => {
  it('requires the name of a new outfit', () => {
    const form = buildForm({}, { itemIds: ['tee', 'coat'], newOutfitName: ' ' });

    expect(validateWearForm(form).newOutfitName).toBe('Name is required');
  });

  it('ignores the name when a single item cannot be an outfit', () => {
    const form = buildForm({}, { itemIds: ['tee'], newOutfitName: '' });

    expect(validateWearForm(form).newOutfitName).toBeNull();
  });

  it('rejects a note over 500 characters', () => {
    expect(validateWearForm(buildForm({}, { note: 'a'.repeat(501) })).note).toMatch(/500/);
  });
});
