import { screen } from '@testing-library/react-native';
import { buildData, buildOccasion, buildOutfit, buildWear, TODAY } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { buildGarment, buildPairingRule } from '../../../test/wardrobeModel';
import type { AppData } from '../../domain/appData';
import { addDays } from '../../domain/dates';

const tee = buildGarment('Tee', 'tops');
const shirt = buildGarment('Shirt', 'tops');
const jeans = buildGarment('Jeans', 'bottoms');
const skirt = buildGarment('Skirt', 'bottoms');
const coat = buildGarment('Coat', 'outerwear', { seasons: ['winter'] });

async function renderToday(overrides: Partial<AppData> = {}) {
  const app = await renderApp({
    data: buildData({ items: [tee, shirt, jeans, skirt], ...overrides }),
  });
  async function openToday() {
    await app.openTab('Outfits');
    await app.press('Today', 'radio');
  }
  await openToday();
  return { ...app, openToday };
}

/** Returns the names of the pieces that can be swapped, in display order. */
function listPieceNames(): string[] {
  return screen
    .getAllByRole('button', { name: /^Swap / })
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).replace('Swap ', ''));
}

describe('Today', () => {
  it('remembers the weather after a relaunch', async () => {
    const { press, relaunch, openToday } = await renderToday({ items: [tee, jeans, coat] });
    await press('Cold', 'radio');

    await relaunch();
    await openToday();

    expect(screen.getByRole('radio', { name: 'Cold' })).toBeChecked();
  });

  it('adds outerwear when Cold is chosen', async () => {
    const { press } = await renderToday({ items: [tee, jeans, coat] });

    await press('Cold', 'radio');

    expect(listPieceNames()).toEqual(['Tee', 'Coat', 'Jeans']);
  });

  it('shows the same first idea after a shuffle and a relaunch', async () => {
    const { press, relaunch, openToday } = await renderToday();
    const firstNames = listPieceNames();
    await press('Shuffle');

    await relaunch();
    await openToday();

    expect(listPieceNames()).toEqual(firstNames);
  });

  it('shuffles only the pieces that are not locked', async () => {
    const { press } = await renderToday();
    const [topName, bottomName] = listPieceNames();

    await press(`Lock ${topName}`, 'checkbox');
    await press('Shuffle');

    expect(listPieceNames()).toEqual([topName, bottomName === 'Jeans' ? 'Skirt' : 'Jeans']);
  });

  it('says when a shuffle has no other outfit', async () => {
    const { press } = await renderToday({ items: [tee, jeans] });

    await press('Shuffle');

    expect(screen.getByText(/no other outfit/)).toBeOnTheScreen();
  });

  it('swaps one piece', async () => {
    const { press } = await renderToday();
    const [topName, bottomName] = listPieceNames();
    const otherTopName = topName === 'Tee' ? 'Shirt' : 'Tee';

    await press(`Swap ${topName}`);
    await press(otherTopName);

    expect(listPieceNames()).toEqual([otherTopName, bottomName]);
  });

  it('logs the idea as worn', async () => {
    const { press, readStored } = await renderToday({ items: [tee, jeans] });

    await press('Wear this');

    await screen.findByTestId('wear-entry');
    expect(readStored('wears')).toMatchObject([
      { date: TODAY, status: 'worn', itemIds: ['Tee', 'Jeans'] },
    ]);
  });

  it('opens the Builder with the pieces and the occasion', async () => {
    const { press, fill, readStored } = await renderToday({
      items: [tee, jeans],
      occasions: [buildOccasion({ id: 'work' })],
    });
    await press('Any occasion');
    await press('Work', 'radio');

    await press('Save');
    await fill('Name', 'Monday');
    await press('Save');

    expect(readStored('outfits')).toMatchObject([
      { itemIds: ['Tee', 'Jeans'], occasionId: 'work' },
    ]);
  });

  it('obeys "Don\'t pair these" after a relaunch', async () => {
    const { press, relaunch, openToday } = await renderToday({ items: [tee, jeans, skirt] });
    const [, bottomName] = listPieceNames();
    await press("Don't pair these");
    await press(`Tee and ${bottomName}`);

    await relaunch();
    await openToday();

    expect(listPieceNames()).toEqual(['Tee', bottomName === 'Jeans' ? 'Skirt' : 'Jeans']);
  });

  it('suggests a pair again after its rule is removed in Settings', async () => {
    const { press, openTab, relaunch, openToday } = await renderToday({
      items: [tee, jeans],
      pairingRules: [buildPairingRule('Tee', 'Jeans')],
    });
    await openTab('Settings');
    await press('Pairing rules');

    await press('Remove the rule for Tee and Jeans');
    await relaunch();
    await openToday();

    expect(listPieceNames()).toEqual(['Tee', 'Jeans']);
  });

  it('opens the editor on the category that is missing', async () => {
    const { press } = await renderToday({ items: [tee] });
    expect(screen.getByText('You need a bottom')).toBeOnTheScreen();

    await press('Add an item');

    expect(await screen.findByRole('radio', { name: 'Bottoms' })).toBeChecked();
  });

  it('lists recent wears, latest first', async () => {
    await renderToday({
      wears: [-3, -1].map((offset) =>
        buildWear({ date: addDays(TODAY, offset), itemIds: ['Tee'] }),
      ),
    });

    const labels = screen.getAllByText(/^(Yesterday|3 days ago)$/);

    expect(labels.map(({ children }) => children[0])).toEqual(['Yesterday', '3 days ago']);
  });
});

describe('Style this', () => {
  async function styleCoat() {
    const { press } = await renderApp({ data: buildData({ items: [tee, jeans, coat] }) });
    await press('Coat');
    await press('Style this');
  }

  it('starts with the item locked', async () => {
    await styleCoat();

    expect(await screen.findByLabelText('Coat, locked')).toBeOnTheScreen();
  });

  it('starts in weather that suits the item', async () => {
    await styleCoat();

    expect(await screen.findByRole('radio', { name: 'Cold' })).toBeChecked();
  });
});

describe('replacements in Outfit Detail', () => {
  async function renderOutfit(itemIds: string[]) {
    const items = [tee, { ...jeans, isInLaundry: true }, skirt];
    const app = await renderApp({
      data: buildData({ items, outfits: [buildOutfit({ itemIds })] }),
    });
    await app.openTab('Outfits');
    await app.press('Office Monday');
    return app;
  }

  it('replaces an item that is in the laundry', async () => {
    const { press, readStored } = await renderOutfit(['Tee', 'Jeans']);
    expect(screen.getByText('Replace Jeans')).toBeOnTheScreen();

    await press('Skirt');

    expect(readStored('outfits')[0].itemIds).toEqual(['Tee', 'Skirt']);
  });

  it('completes an Incomplete outfit', async () => {
    const { press } = await renderOutfit(['Tee']);

    await press('Skirt');

    expect(screen.queryByText('Complete this outfit')).not.toBeOnTheScreen();
  });
});
