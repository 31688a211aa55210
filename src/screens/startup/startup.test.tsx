import { screen } from '@testing-library/react-native';
import { buildData, buildItem, buildOccasion } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';

const tee = buildItem({ price: 1995, tags: ['Gym'], location: 'Loft' });
const data = buildData({
  items: [tee],
  occasions: [buildOccasion(), buildOccasion({ name: 'Party' })],
});

describe('startup', () => {
  it('shows the recovery notice when one of 50 items is invalid', async () => {
    const items = Array.from({ length: 49 }, () => buildItem());
    const { press } = await renderApp({
      data: buildData({ items: [...items, { ...tee, name: 7 }] }),
    });

    expect(screen.getByText('Some data needed recovery')).toBeOnTheScreen();
    await press('OK');

    expect(screen.getByRole('radio', { name: 'All, 49' })).toBeOnTheScreen();
  });

  it('opens the wardrobe with "Try again" after a read failure', async () => {
    const services = createFakeServices();
    services.storage.rejectReads();
    const { press } = await renderApp({ data, services });
    services.storage.acceptReads();

    await press('Try again');

    expect(await screen.findByText('White tee')).toBeOnTheScreen();
  });

  it('asks for an update when the data is from a newer version', async () => {
    await renderApp({ data: { ...data, settings: { ...data.settings, schemaVersion: 99 } } });

    expect(screen.getByText('Update Cedar to continue')).toBeOnTheScreen();
  });

  it('shows the error screen when a screen throws', async () => {
    const services = createFakeServices();
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    services.files.hasFile = () => {
      throw new Error('hasFile failed');
    };

    await renderApp({
      data: buildData({ items: [buildItem({ photoUri: 'photos/a.jpg' })] }),
      services,
    });

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    consoleError.mockRestore();
  });

  it('hides the splash screen after the data has loaded', async () => {
    const { hideSplashScreen } = await renderApp({ data });

    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
  });
});
