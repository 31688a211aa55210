import { fireEvent, screen } from '@testing-library/react-native';
import { buildOutfit } from '../../../test/builders';
import { data, jeans, openOutfits, tee } from '../../../test/outfitScreens';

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
