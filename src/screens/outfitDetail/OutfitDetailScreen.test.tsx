import { fireEvent, screen } from '@testing-library/react-native';
import { buildData, buildItem, buildOccasion, buildOutfit } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { updateSettings } from '../../domain/appData';

const tee = buildItem({ name: 'White tee' });
const shirt = buildItem({ name: 'Linen shirt' });
const jeans = buildItem({ name: 'Jeans', categoryId: 'bottoms' });
const work = buildOccasion({ name: 'Work' });
const itemIds = [tee.id, jeans.id];
const data = buildData({
  items: [tee, shirt, jeans],
  occasions: [work],
  outfits: [
    buildOutfit({ name: 'Look 2', itemIds, occasionId: work.id }),
    buildOutfit({ name: 'Look 10', itemIds, updatedAt: '2026-12-01T12:00:00.000Z' }),
  ],
});

function openOutfits(wardrobe = data) {
  return renderApp({ data: updateSettings(wardrobe, { startTab: 'outfits' }) });
}

describe('the detail screen', () => {
  it('opens the copy after Duplicate', async () => {
    const { press } = await openOutfits();
    await press('Look 2');

    await press('More actions');
    await press('Duplicate');

    expect(await screen.findByRole('heading', { name: 'Look 2 copy' })).toBeOnTheScreen();
  });

  it('disables Duplicate while the outfit is incomplete', async () => {
    const { press } = await openOutfits({ ...data, outfits: [buildOutfit({ itemIds: [tee.id] })] });
    await press('Office Monday');

    await press('More actions');

    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeDisabled();
  });

  it('names the items that are unavailable', async () => {
    const { press } = await openOutfits({ ...data, items: [{ ...tee, isInLaundry: true }, jeans] });

    await press('Look 2');

    expect(screen.getByText('White tee: in the laundry')).toBeOnTheScreen();
  });

  it('repeats the name in the header once it has scrolled out of view', async () => {
    const { press } = await openOutfits();
    await press('Look 2');

    await fireEvent.scroll(screen.getByLabelText('Flat lay of Look 2'), {
      nativeEvent: { contentOffset: { y: 900 } },
    });

    expect(screen.getAllByRole('heading', { name: 'Look 2' })).toHaveLength(2);
  });

  it('links to an item, which links to its other outfits', async () => {
    const { press } = await openOutfits();
    await press('Look 2');

    await press('Jeans');
    await press('Look 10');

    expect(screen.getByRole('heading', { name: 'Look 10' })).toBeOnTheScreen();
  });
});
