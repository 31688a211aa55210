import { buildData, buildItem, buildOutfit, buildWear, context, TODAY } from '../../test/builders';
import { runInTimeZone, TIME_ZONES } from '../../test/timeZones';
import type { AppData } from './appData';
import { toLocalDate } from './dates';
import { deleteItems } from './items';
import { deleteOutfit, updateOutfit } from './outfits';
import type { WearEntry } from './records';
import { indexWearDatesByItem } from './wearHistory';
import { deleteWear, saveWear, updateWear, type WearInput } from './wears';

const input: WearInput = { id: 'entry', date: TODAY, status: 'worn', itemIds: ['tee', 'jeans'] };
const emptyData = buildData({
  items: ['tee', 'jeans', 'coat'].map((id) => buildItem({ id })),
  outfits: [buildOutfit({ id: 'office', itemIds: ['tee', 'jeans'] })],
});

function buildDataWithEntry(fields: Partial<WearEntry> = {}): AppData {
  return { ...emptyData, wears: [buildWear({ ...input, ...fields })] };
}

describe('saveWear', () => {
  it('stores one entry when the same input is saved twice', () => {
    const data = saveWear(saveWear(emptyData, input, context), input, context);

    expect(data.wears).toHaveLength(1);
  });

  it('stores an entry after today as a plan', () => {
    const data = saveWear(emptyData, { ...input, date: '2027-01-11' }, context);

    expect(data.wears[0].status).toBe('planned');
  });

  it('omits repeated and unknown item ids', () => {
    const data = saveWear(emptyData, { ...input, itemIds: ['tee', 'tee', 'unknown'] }, context);

    expect(data.wears[0].itemIds).toEqual(['tee']);
  });

  it('stores nothing when no item exists', () => {
    expect(saveWear(emptyData, { ...input, itemIds: ['unknown'] }, context)).toBe(emptyData);
  });

  it('omits an unknown outfit id', () => {
    const data = saveWear(emptyData, { ...input, outfitId: 'unknown' }, context);

    expect(data.wears[0].outfitId).toBeNull();
  });

  it('keeps the optional fields that the input omits', () => {
    const fields = { outfitId: 'office', tripId: 'lisbon', note: 'Dinner' };

    expect(saveWear(buildDataWithEntry(fields), input, context).wears[0]).toMatchObject(fields);
  });

  it('clears the optional fields that the input sets to null', () => {
    const data = buildDataWithEntry({ outfitId: 'office', note: 'Dinner' });
    const fields = { outfitId: null, note: null };

    expect(saveWear(data, { ...input, ...fields }, context).wears[0]).toMatchObject(fields);
  });
});

describe('updateWear', () => {
  it('turns a wear that moves after today into a plan', () => {
    const data = updateWear(buildDataWithEntry(), 'entry', { date: '2027-02-01' }, context);

    expect(data.wears[0]).toMatchObject({ date: '2027-02-01', status: 'planned' });
  });

  it('removes a moved entry from its trip', () => {
    const data = buildDataWithEntry({ tripId: 'lisbon' });

    expect(updateWear(data, 'entry', { date: '2027-01-01' }, context).wears[0].tripId).toBeNull();
  });

  it('keeps a confirmed plan in its trip', () => {
    const data = buildDataWithEntry({ status: 'planned', tripId: 'lisbon' });

    expect(updateWear(data, 'entry', { status: 'worn' }, context).wears[0]).toMatchObject({
      status: 'worn',
      tripId: 'lisbon',
    });
  });

  it('ignores an unknown entry id', () => {
    expect(updateWear(emptyData, 'unknown', { status: 'worn' }, context)).toBe(emptyData);
  });
});

describe('wear history', () => {
  const data = buildDataWithEntry({ outfitId: 'office' });

  it('is unchanged by an edit of the outfit', () => {
    const edited = updateOutfit(data, 'office', { itemIds: ['tee', 'coat'] }, context);

    expect(edited.wears[0].itemIds).toEqual(['tee', 'jeans']);
  });

  it('keeps the items of a deleted outfit', () => {
    expect(deleteOutfit(data, 'office').wears[0].itemIds).toEqual(['tee', 'jeans']);
  });

  it('loses a deleted item', () => {
    expect(deleteItems(data, ['tee']).wears[0].itemIds).toEqual(['jeans']);
  });

  it('loses a deleted entry', () => {
    expect(deleteWear(data, 'entry').wears).toEqual([]);
  });
});

describe.each(TIME_ZONES)('wears in %s', (timeZone) => {
  runInTimeZone(timeZone);

  it('keeps 1 March when the entry is saved three times', () => {
    const resaveEntry = (data: AppData): AppData => saveWear(data, data.wears[0], context);

    const data = resaveEntry(
      resaveEntry(saveWear(emptyData, { ...input, date: '2026-03-01' }, context)),
    );

    expect(data.wears[0].date).toBe('2026-03-01');
  });

  it.each([0, 23])('keeps today as last worn when last month is logged at hour %d', (hour) => {
    const localContext = { ...context, today: toLocalDate(new Date(2027, 2, 28, hour, 30)) };
    const withToday = saveWear(emptyData, { ...input, date: localContext.today }, localContext);

    const data = saveWear(withToday, { ...input, id: 'old', date: '2027-02-20' }, localContext);

    expect(indexWearDatesByItem(data.wears).get('tee')?.at(-1)).toBe('2027-03-28');
  });
});
