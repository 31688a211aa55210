import * as fc from 'fast-check';
import {
  buildData,
  buildOccasion,
  buildOutfit,
  buildWear,
  context,
  NOW,
  PROPERTY_OPTIONS,
  TODAY,
} from '../../../test/builders';
import {
  buildGarment,
  buildGarments,
  buildPairingRule,
  createWardrobeArbitrary,
  enumerateOutfits,
  hasCategory,
  listBrokenRules,
} from '../../../test/wardrobeModel';
import type { AppData } from '../appData';
import { addDays, listDates } from '../dates';
import { WEATHERS } from '../records';
import { saveWear } from '../wears';
import { suggestIdea, type IdeaRequest } from './suggestions';

const DEFAULT_REQUEST: IdeaRequest = { today: TODAY, weather: 'warm', occasionId: null };
const WEEK = listDates(TODAY, addDays(TODAY, 6));

const tee = buildGarment('Tee', 'tops');
const shirt = buildGarment('Shirt', 'tops');
const jeans = buildGarment('Jeans', 'bottoms');
const skirt = buildGarment('Skirt', 'bottoms');
const coat = buildGarment('Coat', 'outerwear');
const loafers = buildGarment('Loafers', 'shoes');

function getSuggestion(data: AppData, request: Partial<IdeaRequest> = {}) {
  return suggestIdea(data, { ...DEFAULT_REQUEST, ...request });
}

function suggestIds(data: AppData, request: Partial<IdeaRequest> = {}): string[] {
  return getSuggestion(data, request).idea?.items.map(({ id }) => id) ?? [];
}

/** Returns the percentage of 100 shuffles whose idea contains `itemId`. */
function measureFrequency(
  data: AppData,
  itemId: string,
  request: Partial<IdeaRequest> = {},
): number {
  const ideas = Array.from({ length: 100 }, (_, count) =>
    suggestIds(data, { ...request, shuffle: { count, previousIds: [] } }),
  );
  return ideas.filter((itemIds) => itemIds.includes(itemId)).length;
}

describe('over 1,000 seeded wardrobes', () => {
  const options = { ...PROPERTY_OPTIONS, numRuns: 1000 };
  const weatherArbitrary = fc.constantFrom(...WEATHERS);

  it('breaks no rule in a first idea, a shuffle or an idea with locked items', async () => {
    const occasionArbitrary = fc.constantFrom(null, 'work');
    await fc.assert(
      fc.property(
        createWardrobeArbitrary(4, 50),
        weatherArbitrary,
        occasionArbitrary,
        (data, weather, occasionId) => {
          const request = { weather, occasionId };
          const shuffle = { count: 1, previousIds: suggestIds(data, request) };
          const ideas = [
            getSuggestion(data, request),
            getSuggestion(data, { ...request, shuffle }),
            getSuggestion(data, {
              ...request,
              lockedIds: ['item-0', 'item-1'],
              keptIds: ['item-2'],
            }),
          ].flatMap(({ idea }) => idea ?? []);
          expect(ideas.flatMap(({ items }) => listBrokenRules(data, items, weather))).toEqual([]);
        },
      ),
      options,
    );
  });

  it('finds an idea whenever one exists, with shoes whenever it can have them', async () => {
    await fc.assert(
      fc.property(createWardrobeArbitrary(4, 25), weatherArbitrary, (data, weather) => {
        const [expected] = enumerateOutfits(data, weather);
        const { idea } = getSuggestion(data, { weather });
        expect(idea && hasCategory(idea.items, 'shoes')).toBe(
          expected && hasCategory(expected, 'shoes'),
        );
      }),
      options,
    );
  });
});

describe('garment roles', () => {
  it('suggests a top, a bottom and shoes with no history', () => {
    expect(suggestIds(buildData({ items: [loafers, jeans, tee, coat] }))).toEqual([
      'Tee',
      'Jeans',
      'Loafers',
    ]);
  });

  it('accepts a one-piece in place of a top and a bottom', () => {
    const data = buildData({ items: [buildGarment('Dress', 'dresses'), tee, loafers] });
    expect(suggestIds(data)).toEqual(['Dress', 'Loafers']);
  });

  it('adds outerwear when it is cold', () => {
    expect(suggestIds(buildData({ items: [tee, jeans, coat] }), { weather: 'cold' })).toContain(
      'Coat',
    );
  });

  it('takes the role of a custom category from its icon', () => {
    const [tops] = buildData().categories;
    const data = buildData({ items: [buildGarment('Aran', 'knits'), jeans] });
    data.categories.push({ ...tops, id: 'knits', name: 'Woollies', icon: 'jumper' });
    expect(suggestIds(data)).toEqual(['Aran', 'Jeans']);
  });

  it.each(WEATHERS)('never pairs a winter-only coat with summer-only shorts (%s)', (weather) => {
    const items = [
      tee,
      jeans,
      { ...coat, seasons: ['winter' as const] },
      buildGarment('Shorts', 'bottoms', { seasons: ['summer'] }),
    ];
    const itemIds = suggestIds(buildData({ items }), { weather, lockedIds: ['Coat', 'Shorts'] });
    expect(itemIds).toContain('Tee');
    expect(itemIds).not.toEqual(expect.arrayContaining(['Coat', 'Shorts']));
  });
});

describe('ranking', () => {
  const lockTee = { lockedIds: ['Tee'] };

  it('prefers pieces that saved outfits pair', () => {
    const data = buildData({
      items: [tee, jeans, skirt],
      outfits: [buildOutfit({ itemIds: ['Tee', 'Skirt'] })],
    });
    expect(measureFrequency(data, 'Skirt', lockTee)).toBeGreaterThan(90);
  });

  it('prefers pieces that were worn together', () => {
    const date = addDays(TODAY, -30);
    const wears = [
      buildWear({ date, itemIds: ['Tee', 'Skirt'] }),
      buildWear({ date, itemIds: ['Jeans'] }),
    ];
    expect(
      measureFrequency(buildData({ items: [tee, jeans, skirt], wears }), 'Skirt', lockTee),
    ).toBeGreaterThan(90);
  });

  it('finds a habitual partner among hundreds of candidates', () => {
    const outfits = [1, 2, 3].map(() => buildOutfit({ itemIds: ['Tee', 'Skirt'] }));
    const data = buildData({ items: [tee, skirt, ...buildGarments('bottoms', 300)], outfits });
    expect(measureFrequency(data, 'Skirt', lockTee)).toBe(100);
  });

  it('prefers pieces from outfits for the occasion', () => {
    const data = buildData({
      items: [tee, shirt, jeans],
      occasions: [buildOccasion({ id: 'work' })],
      outfits: [
        buildOutfit({ itemIds: ['Shirt', 'Jeans'], occasionId: 'work' }),
        buildOutfit({ itemIds: ['Tee', 'Jeans'] }),
      ],
    });
    expect(measureFrequency(data, 'Shirt', { occasionId: 'work' })).toBe(100);
  });

  it('prefers pieces that are tagged with the name of the occasion', () => {
    const data = buildData({
      items: [tee, { ...shirt, tags: ['work'] }, jeans],
      occasions: [buildOccasion({ id: 'work' })],
    });
    expect(measureFrequency(data, 'Shirt', { occasionId: 'work' })).toBe(100);
  });

  it('avoids colours that clash', () => {
    const items = [
      { ...tee, colour: 'Red' },
      { ...jeans, colour: 'Navy' },
      { ...skirt, colour: 'Orange' },
    ];
    expect(measureFrequency(buildData({ items }), 'Skirt')).toBe(0);
  });

  it('avoids a smart piece with a sporty one', () => {
    const items = [
      tee,
      buildGarment('Joggers', 'bottoms'),
      loafers,
      buildGarment('Trainers', 'shoes'),
    ];
    expect(measureFrequency(buildData({ items }), 'Loafers')).toBe(0);
  });

  it('accepts a smart piece with a sporty one that a saved outfit pairs', () => {
    const items = [
      tee,
      buildGarment('Joggers', 'bottoms'),
      loafers,
      buildGarment('Trainers', 'shoes'),
    ];
    const outfits = [buildOutfit({ itemIds: ['Tee', 'Joggers', 'Loafers'] })];
    expect(measureFrequency(buildData({ items, outfits }), 'Loafers')).toBeGreaterThan(90);
  });

  it('avoids a piece that was worn yesterday', () => {
    const wears = [buildWear({ date: addDays(TODAY, -1), itemIds: ['Tee'] })];
    expect(measureFrequency(buildData({ items: [tee, shirt, jeans], wears }), 'Tee')).toBe(0);
  });

  it('avoids shorts without seasons when it is cold', () => {
    const data = buildData({ items: [tee, coat, jeans, buildGarment('Denim shorts', 'bottoms')] });
    expect(measureFrequency(data, 'Denim shorts', { weather: 'cold' })).toBe(0);
  });
});

describe('seven days with five pairs of shoes, of which every outfit uses one', () => {
  const data = buildData({
    items: [tee, jeans, ...buildGarments('shoes', 5)],
    outfits: [1, 2, 3, 4].map(() => buildOutfit({ itemIds: ['Tee', 'Jeans', 'shoes-1'] })),
  });

  it('varies the shoes when no wear is logged', () => {
    const shoeIds = WEEK.map((today) => suggestIds(data, { today })[2]);
    expect(new Set(shoeIds).size).toBeGreaterThan(1);
  });

  it('varies the shoes when each idea is worn', () => {
    const { wears } = WEEK.reduce((current, today) => {
      const itemIds = suggestIds(current, { today });
      return saveWear(
        current,
        { id: today, date: today, status: 'worn', itemIds },
        { ...context, today },
      );
    }, data);
    expect(new Set(wears.map(({ itemIds }) => itemIds[2])).size).toBeGreaterThan(2);
  });
});

describe('the first idea of a day', () => {
  const items = ['tops', 'bottoms', 'shoes'].flatMap((categoryId) => buildGarments(categoryId, 4));
  const data = buildData({ items });
  const firstIds = suggestIds(data);

  it('is unchanged after it is worn', () => {
    expect(suggestIds({ ...data, wears: [buildWear({ itemIds: firstIds })] })).toEqual(firstIds);
  });

  it('is unchanged after items and outfits are added', () => {
    const newItems = buildGarments('dresses', 20).map((item) => ({ ...item, createdAt: NOW }));
    const outfits = items.map(({ id }) => buildOutfit({ itemIds: ['tops-1', id], createdAt: NOW }));
    expect(suggestIds({ ...data, items: [...items, ...newItems], outfits })).toEqual(firstIds);
  });

  it('uses the items added today when there are no others', () => {
    const newItems = [tee, jeans].map((item) => ({ ...item, createdAt: NOW }));
    expect(suggestIds(buildData({ items: newItems }))).toEqual(['Tee', 'Jeans']);
  });
});

describe('locks and shuffles', () => {
  const data = buildData({
    items: [tee, shirt, jeans, skirt, loafers, buildGarment('Scarf', 'accessories')],
  });

  it('keeps the locked piece and replaces the rest in a shuffle', () => {
    const shuffle = { count: 1, previousIds: ['Tee', 'Jeans', 'Loafers'] };
    expect(suggestIds(data, { lockedIds: ['Tee'], shuffle })).toEqual(['Tee', 'Skirt', 'Loafers']);
  });

  it('returns a different idea in a shuffle even when the previous one scores best', () => {
    const items = [tee, jeans, buildGarment('Wool trousers', 'bottoms')];
    const shuffle = { count: 1, previousIds: ['Tee', 'Jeans'] };
    expect(suggestIds(buildData({ items }), { shuffle })).toEqual(['Tee', 'Wool trousers']);
  });

  it('keeps only the first of two locked tops', () => {
    const itemIds = suggestIds(data, { lockedIds: ['Shirt', 'Tee'], keptIds: ['Jeans'] });
    expect(itemIds).toEqual(['Shirt', 'Jeans', 'Loafers']);
  });

  it('builds an outfit around a locked accessory', () => {
    expect(suggestIds(data, { lockedIds: ['Scarf'], keptIds: ['Tee', 'Skirt'] })).toEqual([
      'Tee',
      'Skirt',
      'Loafers',
      'Scarf',
    ]);
  });

  it('replaces only the kept piece that a new pairing rule rejects', () => {
    const pairingRules = [buildPairingRule('Tee', 'Jeans')];
    expect(suggestIds({ ...data, pairingRules }, { keptIds: ['Tee', 'Jeans', 'Loafers'] })).toEqual(
      ['Tee', 'Skirt', 'Loafers'],
    );
  });
});
