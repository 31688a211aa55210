import {
  buildData,
  buildItem,
  buildOutfit,
  buildWear,
  context,
  NOW,
  TODAY,
} from '../../../test/builders';
import type { AppData } from '../appData';
import type { WearEntry } from '../records';
import { deleteWear } from '../wears';
import { revertWears } from './revision';
import { logWearToday } from './wearToday';

const outfit = { itemIds: ['tee', 'jeans'], outfitId: 'office' };
const coat = { itemIds: ['coat'], outfitId: null };

function buildDataWith(...wears: WearEntry[]): AppData {
  return buildData({
    items: ['tee', 'jeans', 'coat'].map((id) => buildItem({ id })),
    outfits: [buildOutfit({ id: 'office', itemIds: outfit.itemIds })],
    wears,
  });
}

describe('logWearToday', () => {
  it('creates a worn entry for today', () => {
    expect(logWearToday(buildDataWith(), outfit, context).wears).toMatchObject([
      { ...outfit, date: TODAY, status: 'worn' },
    ]);
  });

  it('changes nothing the second time', () => {
    const data = logWearToday(buildDataWith(), outfit, context);

    expect(logWearToday(data, outfit, context)).toBe(data);
  });

  it("confirms today's plan of the same items", () => {
    const plan = buildWear({ ...outfit, status: 'planned', note: 'Interview' });

    expect(logWearToday(buildDataWith(plan), outfit, context).wears).toMatchObject([
      { id: plan.id, status: 'worn', note: 'Interview' },
    ]);
  });

  it("adds a single item to today's loose items", () => {
    const data = buildDataWith(buildWear({ itemIds: ['tee'] }));

    expect(logWearToday(data, coat, context).wears).toMatchObject([{ itemIds: ['tee', 'coat'] }]);
  });

  it.each([
    ['an outfit', outfit],
    ['a note', { itemIds: ['tee'], note: 'Gym' }],
    ['20 items', { itemIds: Array.from({ length: 20 }, (_, index) => `item-${index}`) }],
  ])('does not add a single item to an entry with %s', (_, fields) => {
    expect(logWearToday(buildDataWith(buildWear(fields)), coat, context).wears).toHaveLength(2);
  });
});

describe('revertWears', () => {
  function revertChange(before: AppData, after: AppData, current = after): WearEntry[] {
    return revertWears(current, { before: before.wears, after: after.wears }, context).wears;
  }

  it('deletes an added entry and keeps a later one', () => {
    const before = buildDataWith();
    const after = logWearToday(before, outfit, context);

    expect(revertChange(before, after, logWearToday(after, coat, context))).toMatchObject([coat]);
  });

  it('restores a confirmed plan', () => {
    const before = buildDataWith(buildWear({ ...outfit, status: 'planned' }));

    expect(revertChange(before, logWearToday(before, outfit, context))).toMatchObject([
      { status: 'planned' },
    ]);
  });

  it('restores a deleted entry with its fields', () => {
    const fields = { ...outfit, note: 'Dinner', tripId: 'lisbon' };
    const entry = buildWear({ ...fields, createdAt: NOW, updatedAt: NOW });
    const before = buildDataWith(entry);

    expect(revertChange(before, deleteWear(before, entry.id))).toEqual([entry]);
  });
});
