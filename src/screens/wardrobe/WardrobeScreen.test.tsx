import { fireEvent, screen } from '@testing-library/react-native';
import { buildData, buildItem } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { data, listTileNames } from '../../../test/wardrobeScreen';
import { updateSettings } from '../../domain/appData';

describe('browsing', () => {
  it.each(['echarpe', '('])('finds "Écharpe (wool)" by %j', async (query) => {
    const { fill } = await renderApp({ data });

    await fill('Search items', query);

    expect(listTileNames()).toEqual(['Écharpe (wool)']);
  });

  it('offers to clear a search with no results', async () => {
    const { fill, press } = await renderApp({ data });
    await fill('Search items', 'zebra');

    await press('Clear search and filters');

    expect(listTileNames()).toHaveLength(3);
  });

  it('opens the editor in the category that is empty', async () => {
    const { press } = await renderApp({ data });
    await press('Shoes', 'radio');
    expect(screen.getByText('Nothing in this category')).toBeOnTheScreen();

    await press('Add to Shoes');

    expect(screen.getByRole('radio', { name: 'Shoes' })).toBeChecked();
  });

  it('keeps the category filter across a relaunch', async () => {
    const { press, relaunch } = await renderApp({ data });
    await press('Bottoms', 'radio');

    await relaunch();

    expect(listTileNames()).toEqual(['Jeans']);
  });

  it('lists every item when the stored category filter is stale', async () => {
    await renderApp({ data: updateSettings(data, { lastCategoryFilter: 'deleted' }) });

    expect(listTileNames()).toHaveLength(3);
  });

  it('mounts at most 100 tiles of 5,000 items', async () => {
    const items = Array.from({ length: 5000 }, () => buildItem());

    await renderApp({ data: buildData({ items }) });

    expect(listTileNames().length).toBeGreaterThan(0);
    expect(listTileNames().length).toBeLessThanOrEqual(100);
  });

  const dataWithPhoto = buildData({ items: [buildItem({ photoUri: 'photos/tee.jpg' })] });

  it('shows the category icon when a photo file is missing', async () => {
    await renderApp({ data: dataWithPhoto });

    expect(screen.getByTestId('garment-tshirt', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('shows the category icon when a photo fails to decode', async () => {
    const services = createFakeServices();
    services.files.contents.set('photos/tee.jpg', Uint8Array.of(1));
    await renderApp({ data: dataWithPhoto, services });

    await fireEvent(screen.getByTestId('item-photo'), 'error', {
      nativeEvent: { error: 'Corrupt' },
    });

    expect(screen.getByTestId('garment-tshirt', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('the filter sheet', () => {
  async function filterByNavy() {
    const app = await renderApp({ data });
    await app.press('Filter and sort');
    await app.press('Navy', 'checkbox');
    await app.press('Show 2 items');
    return app;
  }

  it('shows the result count of an active filter', async () => {
    await filterByNavy();

    expect(screen.getByText('2 results')).toBeOnTheScreen();
  });

  it('removes a filter through its chip', async () => {
    const { press } = await filterByNavy();

    await press('Remove filter Navy');

    expect(listTileNames()).toHaveLength(3);
  });

  it('shows prices when it sorts by price', async () => {
    const { press } = await renderApp({ data });

    await press('Filter and sort');
    await press('Price', 'radio');
    await press('Close');

    expect(screen.getByRole('button', { name: 'Jeans, £60' })).toBeOnTheScreen();
  });
});

describe('laundry and favourites', () => {
  it.each(['In the laundry', 'Favourite'])('marks the tile after one tap on "%s"', async (name) => {
    const { press } = await renderApp({ data });
    await press('Jeans');

    await press(name, 'checkbox');
    await press('Back');

    expect(screen.getByRole('button', { name: `Jeans, Navy, ${name}` })).toBeOnTheScreen();
  });

  it('empties the laundry with "Everything\'s clean"', async () => {
    const items = data.items.map((item) => ({ ...item, isInLaundry: true }));
    const { press, readStored } = await renderApp({ data: { ...data, items } });

    await press("Everything's clean");

    expect(readStored('items').filter((item) => item.isInLaundry)).toEqual([]);
  });
});
