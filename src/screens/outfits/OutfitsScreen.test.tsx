import { screen } from '@testing-library/react-native';
import { buildData, buildItem, buildOutfit } from '../../../test/builders';
import { openOutfits } from '../../../test/outfitScreens';

function listTileNames() {
  return screen
    .getAllByTestId('outfit-tile')
    .map(({ props }) => props.accessibilityLabel.split(', ')[0]);
}

function buildNumberedItems(length) {
  return Array.from({ length }, (_, index) => buildItem({ name: `Top ${index + 1}` }));
}

describe('the list', () => {
  it('sorts by the latest update', async () => {
    await openOutfits();

    expect(listTileNames()).toEqual(['Look 10', 'Look 2']);
  });

  it('sorts by name with numbers in numeric order', async () => {
    const { press, relaunch } = await openOutfits();

    await press('Sort outfits');
    await press('Name A–Z', 'radio');
    await relaunch();

    expect(listTileNames()).toEqual(['Look 2', 'Look 10']);
  });

  it('filters by occasion', async () => {
    const { press } = await openOutfits();

    await press('Work', 'radio');

    expect(listTileNames()).toEqual(['Look 2']);
  });

  it('filters by favourite', async () => {
    const { press } = await openOutfits();
    await press('Look 2');
    await press('Favourite', 'checkbox');
    await press('Back');

    await press('Favourites', 'checkbox');

    expect(listTileNames()).toEqual(['Look 2']);
  });

  it('searches names', async () => {
    const { fill } = await openOutfits();

    await fill('Search outfits', '10 LOOK');

    expect(listTileNames()).toEqual(['Look 10']);
  });

  it('shows four thumbnails and the count of the rest', async () => {
    const items = buildNumberedItems(7);

    await openOutfits(
      buildData({ items, outfits: [buildOutfit({ itemIds: items.map(({ id }) => id) })] }),
    );

    expect(screen.getAllByTestId('garment-tshirt', { includeHiddenElements: true })).toHaveLength(
      4,
    );
    expect(screen.getByText('+3', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
