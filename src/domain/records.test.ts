import * as v from 'valibot';
import { EARLIER } from '../../test/builders';
import { categorySchema, itemSchema, outfitSchema, settingsSchema } from './records';

describe('records with only the original fields', () => {
  const dates = { createdAt: EARLIER, updatedAt: EARLIER };

  it.each([
    [
      'category',
      categorySchema,
      { id: 'c', name: 'Tops', sortOrder: 0, isDefault: true, createdAt: EARLIER },
    ],
    [
      'item',
      itemSchema,
      {
        id: 'i',
        name: 'Tee',
        categoryId: 'c',
        colour: null,
        photoUri: null,
        notes: null,
        ...dates,
      },
    ],
    [
      'outfit',
      outfitSchema,
      { id: 'o', name: 'Look', itemIds: ['a', 'b'], occasionId: null, notes: null, ...dates },
    ],
    [
      'settings',
      settingsSchema,
      {
        startTab: 'outfits',
        wardrobeLayout: 'rows',
        outfitLayout: 'grid',
        lastCategoryFilter: null,
        schemaVersion: 1,
      },
    ],
  ])('load for %s', (_name, schema, record) => {
    expect(v.parse(schema, record)).toMatchObject(record);
  });
});
