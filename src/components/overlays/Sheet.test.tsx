import { act, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderApp } from '../../../test/renderApp';

async function openCategorySheet() {
  const app = await renderApp();
  await app.press('Add item');
  await app.press('New category…');
  return app;
}

function dragSheet(translationY: number) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationY },
    ]),
  );
}

function querySheet(options = {}) {
  return screen.queryByRole('heading', { name: 'New category', ...options });
}

afterEach(() => jest.restoreAllMocks());

it('closes after a long drag down', async () => {
  await openCategorySheet();

  await dragSheet(120);

  expect(querySheet()).not.toBeOnTheScreen();
});

it('stays open after a short drag down', async () => {
  await openCategorySheet();

  await dragSheet(30);

  expect(querySheet()).toBeOnTheScreen();
});

it('closes on a tap outside it', async () => {
  const { user } = await openCategorySheet();

  await user.press(screen.getByTestId('scrim', { includeHiddenElements: true }));

  expect(querySheet()).not.toBeOnTheScreen();
});

it('keeps the typed text on a tap outside it while the keyboard is open', async () => {
  const { user, fill } = await openCategorySheet();
  await fill('Category name', 'Hats');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);

  await user.press(screen.getByTestId('scrim', { includeHiddenElements: true }));

  expect(screen.getByLabelText('Category name')).toHaveDisplayValue('Hats');
});

it('unmounts when its exit transition ends', async () => {
  const { press } = await openCategorySheet();

  await press('Close');

  await waitFor(() => expect(querySheet({ includeHiddenElements: true })).toBeNull());
});
