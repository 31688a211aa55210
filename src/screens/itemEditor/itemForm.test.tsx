import { fireEvent, screen } from '@testing-library/react-native';
import { buildData, buildItem } from '../../../test/builders';
import { submitItem } from '../../../test/itemEditor';
import { renderApp } from '../../../test/renderApp';
import { runInTimeZone } from '../../../test/timeZones';
import type { ClothingItem } from '../../domain/records';

async function openNewItem(items: ClothingItem[] = []) {
  const app = await renderApp({ data: buildData({ items }) });
  await app.press('Add item');
  await app.fill('Name', 'Linen shirt');
  return app;
}

async function openExistingItem(fields: Partial<ClothingItem> = {}) {
  const app = await renderApp({ data: buildData({ items: [buildItem(fields)] }) });
  await app.press('White tee');
  await app.press('Edit');
  return app;
}

describe('the basic form', () => {
  it('files a new item under the first category', async () => {
    const app = await openNewItem();

    expect(await submitItem(app)).toMatchObject({ name: 'Linen shirt', categoryId: 'tops' });
  });

  it('saves one record when Save is tapped twice quickly', async () => {
    const app = await openNewItem();
    const slowWrite = Promise.withResolvers<void>();
    const multiSet = app.storage.multiSet.bind(app.storage);
    app.storage.multiSet = (entries) => slowWrite.promise.then(() => multiSet(entries));

    await app.press('Save');
    await app.press('Save');
    slowWrite.resolve();

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(app.readStored('items')).toHaveLength(1);
  });

  it('stores the text typed after "Keep editing"', async () => {
    const app = await openNewItem();
    await app.fill('Notes', 'first');
    await app.pressHardwareBack();
    await app.press('Keep editing');
    await app.fill('Notes', 'second');

    expect((await submitItem(app)).notes).toBe('second');
  });

  it('closes without a question when nothing changed', async () => {
    const app = await openExistingItem({ colour: 'White', price: 1995, tags: ['Cotton'] });

    await app.press('Cancel');

    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('selects a category that is created inline', async () => {
    const app = await openNewItem();
    await app.press('New category…');
    await app.fill('Category name', 'Hats');
    await app.press('Add category');

    const item = await submitItem(app);

    expect(app.readStored('categories').at(-1)).toMatchObject({
      id: item.categoryId,
      name: 'Hats',
    });
  });

  it('fills in the colour from a swatch', async () => {
    const app = await openNewItem();

    await app.press('Teal', 'radio');

    expect(screen.getByLabelText('Colour')).toHaveDisplayValue('Teal');
  });

  it('selects the swatch that free text names', async () => {
    const app = await openNewItem();

    await app.fill('Colour', 'dark navy');

    expect(screen.getByRole('radio', { name: 'Navy' })).toBeChecked();
  });

  it('refuses notes over the limit and keeps their text', async () => {
    const app = await openNewItem();
    await app.fill('Notes', 'n'.repeat(501));

    await app.press('Save');

    expect(await screen.findByText('Use 500 characters or fewer (now 501)')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('n'.repeat(501));
  });

  it('keeps the fields that the form does not show', async () => {
    const app = await openExistingItem({ isFavourite: true, isInLaundry: true });
    await app.fill('Name', 'Old tee');

    expect(await submitItem(app)).toMatchObject({
      name: 'Old tee',
      isFavourite: true,
      isInLaundry: true,
    });
  });
});

describe('More details', () => {
  it('saves every detail', async () => {
    const app = await openNewItem();
    await app.press('More details');
    await app.fill('Brand', 'Arket');
    await app.fill('Size', 'M');
    await app.press('Summer', 'checkbox');
    await app.user.type(screen.getByLabelText('Tags'), 'Linen', { submitEditing: true });
    await app.fill('Location', 'Loft box 2');

    expect(await submitItem(app)).toMatchObject({
      brand: 'Arket',
      size: 'M',
      seasons: ['summer'],
      tags: ['Linen'],
      location: 'Loft box 2',
    });
  });

  it('saves a tag that was typed but not submitted, in the spelling in use', async () => {
    const app = await openNewItem([buildItem({ tags: ['Work'] })]);
    await app.press('More details');
    await app.fill('Tags', 'WORK');

    expect((await submitItem(app)).tags).toEqual(['Work']);
  });

  it('completes a brand that is in use', async () => {
    const app = await openNewItem([buildItem({ brand: 'Uniqlo' })]);
    await app.press('More details');
    await app.fill('Brand', 'uni');

    await app.press('Uniqlo');

    expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Uniqlo');
  });

  it.each([
    ['19,95', 1995],
    ['19.95', 1995],
    ['1.299,00', 129900],
    ['1,299.00', 129900],
    ['£ 45', 4500],
  ])('stores the price "%s" as %i on two successive saves', async (text, expected) => {
    const app = await openExistingItem();
    await app.press('More details');
    await app.fill('Price', text);

    const firstPrice = (await submitItem(app)).price;
    await app.press('Edit');
    const secondPrice = (await submitItem(app)).price;

    expect([firstPrice, secondPrice]).toEqual([expected, expected]);
  });

  it.each([
    ['-50', "A price can't be negative"],
    ['abc', 'Enter a number, such as 19.95'],
  ])('reopens to explain why "%s" is not a price', async (text, message) => {
    const app = await openNewItem();
    await app.press('More details');
    await app.fill('Price', text);
    await app.press('More details');

    await app.press('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(app.readStored('items')).toEqual([]);
  });

  describe.each(['Pacific/Honolulu', 'Pacific/Auckland'])('in %s', (timeZone) => {
    runInTimeZone(timeZone);

    it('keeps 1 March through three saves', async () => {
      const app = await openExistingItem();
      await app.press('More details');
      await app.press('Purchase date');
      await fireEvent.changeText(screen.getByLabelText('Date picker'), '2026-03-01');

      await submitItem(app);
      await app.press('Edit');
      await submitItem(app);
      await app.press('Edit');

      expect(screen.getByText('1 Mar 2026')).toBeOnTheScreen();
      expect((await submitItem(app)).purchaseDate).toBe('2026-03-01');
    });
  });
});
