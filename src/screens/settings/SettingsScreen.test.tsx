import { fireEvent, screen } from '@testing-library/react-native';
import { buildData, buildItem, buildOccasion } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { sortCategories } from '../../domain/categories';

const tee = buildItem({ price: 1995, tags: ['Gym'], location: 'Loft' });
const data = buildData({
  items: [tee],
  occasions: [buildOccasion(), buildOccasion({ name: 'Party' })],
});

async function openSetting(name, wardrobe = data) {
  const app = await renderApp({ data: wardrobe });
  await app.openTab('Settings');
  await app.press(name);
  return app;
}

describe('categories', () => {
  async function addCategory({ press, fill }, name) {
    await press('New category');
    await fill('Category name', name);
    await press('Add category');
  }

  it('adds a category last, with an icon that suits its name', async () => {
    const app = await openSetting('Manage categories');

    await addCategory(app, 'Winter boots');

    expect(app.readStored('categories')[6]).toMatchObject({
      name: 'Winter boots',
      icon: 'boot',
      sortOrder: 6,
      isDefault: false,
    });
  });

  it.each(['NFC', 'NFD'])('rejects "ÉTÉ" in %s form beside "été"', async (form) => {
    const app = await openSetting('Manage categories');
    await addCategory(app, 'été');

    await addCategory(app, 'ÉTÉ'.normalize(form));

    expect(screen.getByText('Already exists')).toBeOnTheScreen();
  });

  it('keeps the icon through a rename', async () => {
    const { press, fill, readStored } = await openSetting('Manage categories');

    await press('Edit Tops');
    await fill('Category name', 'Hats and more');
    await press('Save');

    expect(readStored('categories')[0]).toMatchObject({ name: 'Hats and more', icon: 'tshirt' });
  });

  it('reorders through an accessibility action', async () => {
    const { readStored } = await openSetting('Manage categories');

    await fireEvent(screen.getByLabelText('Reorder Tops'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });

    expect(sortCategories(readStored('categories')).slice(0, 2)).toMatchObject([
      { name: 'Bottoms' },
      { name: 'Tops' },
    ]);
  });

  it('deletes an empty category', async () => {
    const { press } = await openSetting('Manage categories');

    await press('Delete Shoes');
    await press('Delete');

    expect(screen.queryByText('Shoes')).not.toBeOnTheScreen();
  });
});

describe('labels', () => {
  it('rejects the name of another occasion', async () => {
    const { press, fill } = await openSetting('Manage occasions');

    await press('Edit Work');
    await fill('Name', 'party');
    await press('Save');

    expect(screen.getByText('Already exists')).toBeOnTheScreen();
  });

  it('lets an occasion change the case of its own name', async () => {
    const { press, fill } = await openSetting('Manage occasions');

    await press('Edit Work');
    await fill('Name', 'WORK');
    await press('Save');

    expect(screen.getByText('WORK')).toBeOnTheScreen();
  });

  it('renames a tag on its items', async () => {
    const { press, fill, readStored } = await openSetting('Manage tags');

    await press('Edit Gym');
    await fill('Name', 'Sport');
    await press('Save');

    expect(readStored('items')[0].tags).toEqual(['Sport']);
  });

  it('deletes a location from its items', async () => {
    const { press, readStored } = await openSetting('Manage locations');

    await press('Delete Loft');
    await press('Delete');

    expect(readStored('items')[0].location).toBeNull();
  });
});

it('changes the currency symbol and not the amount', async () => {
  const { press, openTab } = await openSetting('Currency');

  await press('Euro', 'radio');
  await openTab('Wardrobe');
  await press('White tee');

  expect(screen.getByText('€19.95')).toBeOnTheScreen();
});

it('applies the dark scheme when it is chosen', async () => {
  const { press, openTab } = await renderApp();
  await openTab('Settings');

  await press('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F2ECE3' });
});

describe('Erase all data', () => {
  it('is disabled until ERASE is typed', async () => {
    const { fill } = await openSetting('Erase all data');

    await fill('Type ERASE to confirm', 'ERAS');

    expect(screen.getByRole('button', { name: 'Erase' })).toBeDisabled();
  });

  it('leaves only the default categories', async () => {
    const { fill, press, readStored } = await openSetting('Erase all data');
    await fill('Type ERASE to confirm', 'ERASE');

    await press('Erase');

    await screen.findByText('All data erased');
    expect(['items', 'occasions', 'categories'].map((key) => readStored(key).length)).toEqual([
      0, 0, 6,
    ]);
  });
});
