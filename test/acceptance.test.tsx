/** The acceptance checks of the product specification, through the whole app. */
import { screen, within } from '@testing-library/react-native';
import { updateSettings } from '../src/domain/appData';
import { buildData, buildItem, buildOccasion, buildOutfit } from './builders';
import { renderApp } from './renderApp';

const tee = buildItem({ name: 'White tee' });
const shirt = buildItem({ name: 'Linen shirt' });
const jeans = buildItem({ name: 'Jeans', categoryId: 'bottoms' });
const work = buildOccasion({ name: 'Work' });
const outfit = buildOutfit({ itemIds: [tee.id, jeans.id], occasionId: work.id });
const dataWithOutfit = buildData({
  items: [tee, shirt, jeans],
  outfits: [outfit],
  occasions: [work],
});

describe('1. a fresh install', () => {
  it('shows the empty wardrobe', async () => {
    await renderApp();

    expect(screen.getByText('No clothes yet')).toBeOnTheScreen();
  });

  it('has the six default categories with no items', async () => {
    const { openTab, press } = await renderApp();

    await openTab('Settings');
    await press('Manage categories');

    const labels = screen.getAllByLabelText(/^Reorder /).map(({ props }) => props['aria-label']);
    expect(labels.map((label) => label.replace('Reorder ', ''))).toEqual([
      'Tops',
      'Bottoms',
      'Dresses',
      'Outerwear',
      'Shoes',
      'Accessories',
    ]);
    expect(screen.getAllByText('0 items')).toHaveLength(6);
  });
});

describe('2. adding an item without a photo', () => {
  async function addTee() {
    const app = await renderApp();
    await app.press('Add your first item');
    await app.fill('Name', 'White tee');
    await app.press('Tops', 'radio');
    await app.press('Save');
    return app;
  }

  it('shows the "Saved" toast', async () => {
    await addTee();

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  it.each(['All', 'Tops'])('lists the item under %s with the Tops icon', async (chipName) => {
    const { press } = await addTee();

    await press(chipName, 'radio');

    const tile = screen.getByRole('button', { name: 'White tee' });
    expect(
      within(tile).getByTestId('garment-tshirt', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

it('3. rejects a name of spaces', async () => {
  const { press, fill, readStored } = await renderApp();
  await press('Add item');
  await fill('Name', '   ');

  await press('Save');

  expect(screen.getByText('Name is required')).toBeOnTheScreen();
  expect(readStored('items')).toEqual([]);
});

it('4. shows the two-item hint when the wardrobe has one item', async () => {
  const { openTab } = await renderApp({ data: buildData({ items: [tee] }) });

  await openTab('Outfits');

  expect(screen.getByText('Add at least 2 items to build an outfit')).toBeOnTheScreen();
});

describe('5. building an outfit', () => {
  async function buildOfficeOutfit() {
    const app = await renderApp({ data: buildData({ items: [tee, shirt, jeans] }) });
    await app.openTab('Outfits');
    await app.press('Add outfit');
    await app.press('White tee', 'checkbox');
    await app.press('Bottoms', 'radio');
    await app.press('Jeans', 'checkbox');
    await app.fill('Name', 'Office Monday');
    await app.fill('Occasion', 'Work');
    await app.fill('Notes', 'Tuck it in');
    await app.press('Save');
    await screen.findByRole('heading', { name: 'Office Monday' });
    return app;
  }

  it('opens Outfit Detail with every field', async () => {
    await buildOfficeOutfit();

    for (const text of [
      'Work',
      'Tuck it in',
      'Tops',
      'White tee',
      'Bottoms',
      'Jeans',
      'Created',
      'Updated',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('lists the outfit with its collage and a chip for its occasion', async () => {
    const { press } = await buildOfficeOutfit();

    await press('Back');

    const tile = screen.getByRole('button', { name: /^Office Monday.*Work/ });
    expect(within(tile).getAllByTestId(/^garment-/, { includeHiddenElements: true })).toHaveLength(
      2,
    );
    expect(screen.getByRole('radio', { name: 'Work' })).toBeOnTheScreen();
  });

  it('stores the new occasion', async () => {
    const { readStored } = await buildOfficeOutfit();

    expect(readStored('occasions')).toMatchObject([{ name: 'Work' }]);
  });
});

describe('6. deleting an item of a two-item outfit', () => {
  async function requestDeletion() {
    const app = await renderApp({ data: dataWithOutfit });
    await app.press('Jeans');
    await app.press('More actions');
    await app.press('Delete');
    return app;
  }

  it('warns that one outfit uses it', async () => {
    await requestDeletion();

    expect(screen.getByText(/used in 1 outfit\./)).toBeOnTheScreen();
  });

  it('marks the outfit "Incomplete"', async () => {
    const { press, openTab } = await requestDeletion();

    await press('Delete');
    await openTab('Outfits');

    expect(screen.getByText('Incomplete')).toBeOnTheScreen();
  });

  it('disables Save until an item is added', async () => {
    const { press, openTab } = await requestDeletion();
    await press('Delete');
    await openTab('Outfits');
    await press('Office Monday');
    await press('Edit');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

    await press('Linen shirt', 'checkbox');

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

it('7. blocks the deletion of a category that holds an item', async () => {
  const { openTab, press, readStored } = await renderApp({ data: buildData({ items: [tee] }) });
  await openTab('Settings');
  await press('Manage categories');

  await press('Delete Tops');

  expect(screen.getByText('Move or delete its 1 items first')).toBeOnTheScreen();
  expect(readStored('categories')).toHaveLength(6);
});

it('8. keeps the wardrobe layout across a relaunch', async () => {
  const data = updateSettings(buildData({ items: [tee] }), { wardrobeLayout: 'rows' });
  const { press, relaunch } = await renderApp({ data });
  await press('Grid layout', 'radio');

  await relaunch();

  expect(screen.getByRole('radio', { name: 'Grid layout' })).toBeChecked();
});

it('9. opens on the start tab after a relaunch', async () => {
  const { openTab, press, relaunch } = await renderApp();
  await openTab('Settings');
  await press('Outfits', 'radio');

  await relaunch();

  expect(screen.getByRole('heading', { name: 'Outfits' })).toBeOnTheScreen();
});

describe('10. in airplane mode', () => {
  const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
  const originals = NETWORK_GLOBALS.map((name) =>
    Object.getOwnPropertyDescriptor(globalThis, name),
  );
  const connect = jest.fn(() => {
    throw new TypeError('Network request failed');
  });

  beforeAll(() => {
    for (const name of NETWORK_GLOBALS) {
      Object.defineProperty(globalThis, name, { value: connect, configurable: true });
    }
  });

  afterAll(() => {
    NETWORK_GLOBALS.forEach((name, index) =>
      Object.defineProperty(globalThis, name, originals[index] ?? { value: undefined }),
    );
  });

  async function renameAndDelete({ press, fill }, name) {
    await press('Edit');
    await fill('Name', name);
    await press('Save');
    await screen.findByRole('heading', { name });
    await press('More actions');
    await press('Delete');
    await press('Delete');
    await screen.findByText('Deleted');
  }

  it('creates, edits and deletes an item with no request', async () => {
    const app = await renderApp();
    await app.press('Add item');
    await app.fill('Name', 'Tee');
    await app.press('Save');
    await app.press('Tee');

    await renameAndDelete(app, 'Old tee');

    expect(app.readStored('items')).toEqual([]);
    expect(connect).not.toHaveBeenCalled();
  });

  it('creates, edits and deletes an outfit with no request', async () => {
    const app = await renderApp({ data: buildData({ items: [tee, shirt] }) });
    await app.openTab('Outfits');
    await app.press('Add outfit');
    await app.press('White tee', 'checkbox');
    await app.press('Linen shirt', 'checkbox');
    await app.fill('Name', 'Layers');
    await app.press('Save');

    await renameAndDelete(app, 'Old layers');

    expect(app.readStored('outfits')).toEqual([]);
    expect(connect).not.toHaveBeenCalled();
  });
});

describe('11. with photo permission denied', () => {
  async function takePhoto() {
    const app = await renderApp();
    app.photoPicker.denyPermission();
    await app.press('Add item');
    await app.press('Take photo');
    await screen.findByText('Photo access is off — you can still save without a photo');
    return app;
  }

  it('offers to open the system settings', async () => {
    const { press, openSystemSettings } = await takePhoto();

    await press('Open settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('saves the item without a photo', async () => {
    const { fill, press, readStored } = await takePhoto();

    await fill('Name', 'White tee');
    await press('Save');

    await screen.findByText('Saved');
    expect(readStored('items')).toMatchObject([{ name: 'White tee', photoUri: null }]);
  });
});

describe('12. deleting an occasion', () => {
  async function requestDeletion() {
    const app = await renderApp({ data: dataWithOutfit });
    await app.openTab('Settings');
    await app.press('Manage occasions');
    await app.press('Delete Work');
    return app;
  }

  it('states that one outfit uses it', async () => {
    await requestDeletion();

    expect(screen.getByText(/removed from 1 outfit\./)).toBeOnTheScreen();
  });

  it('leaves the outfit without an occasion', async () => {
    const { press, openTab } = await requestDeletion();

    await press('Delete');
    await press('Back');
    await openTab('Outfits');

    expect(screen.getByText('Office Monday')).toBeOnTheScreen();
    expect(screen.queryByText('Work')).not.toBeOnTheScreen();
  });
});
