import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildData, buildItem, buildWear } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

const data = buildData({
  items: [
    buildItem({ id: 'tee', name: 'White tee', price: 4500 }),
    buildItem({ name: 'Linen shirt' }),
  ],
  wears: [buildWear({ itemIds: ['tee'], date: '2026-11-20' })],
});

async function openInsights() {
  const app = await renderApp({ data });
  await app.press('Insights');
  return app;
}

it('recomputes the worn share for the chosen period', async () => {
  const { press } = await openInsights();
  expect(screen.getByText('50%')).toBeOnTheScreen();

  await press('30 days', 'radio');

  expect(screen.getByText('0%')).toBeOnTheScreen();
});

it.each([
  [/^1, Nov 2026/, /White tee/],
  [/Leaves out 1 item with no price/, /Linen shirt/],
  [/^Never worn/, /Linen shirt/],
])('opens the items behind %s', async (controlName, itemName) => {
  const { press } = await openInsights();

  await press(controlName);

  expect(await screen.findByTestId('item-tile')).toHaveTextContent(itemName);
});

it('shows a chart as a list', async () => {
  const { press } = await openInsights();

  await press('Show wears as a list');

  expect(screen.getByRole('button', { name: 'Nov 2026, 1' })).toBeOnTheScreen();
});

describe('a chart of more than six months', () => {
  beforeAll(() =>
    Dimensions.set({ window: { ...Dimensions.get('window'), width: 390, height: 844 } }),
  );

  const wears = [buildWear({ itemIds: ['tee'], date: '2026-03-20' })];

  it('opens on the latest page that has a value', async () => {
    const { press } = await renderApp({ data: { ...data, wears } });

    await press('Insights');

    expect(await screen.findByText('Feb 2026 – Jul 2026')).toBeOnTheScreen();
  });

  it('steps to the earlier months', async () => {
    const { press } = await openInsights();

    await press('Previous 6 months of wears');

    expect(screen.getByText('Feb 2026 – Jul 2026')).toBeOnTheScreen();
  });
});
