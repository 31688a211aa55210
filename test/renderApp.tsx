import { act, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { App } from '../src/App';
import { serialiseData } from '../src/db/serialise';
import type { AppData } from '../src/domain/appData';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { matchName } from './matchName';

interface Options {
  /** Written to storage before launch. Omit it for a fresh install. */
  data?: AppData;
  services?: FakeServices;
}

const LAUNCH_TIMEOUT_MS = 60_000;

async function launchApp(services: FakeServices) {
  await render(<App services={services} />);
  await screen.findAllByRole('heading', {}, { timeout: LAUNCH_TIMEOUT_MS });
}

/** Launches the whole app on fakes, and returns them with the user's actions. */
export async function renderApp({ data, services = createFakeServices() }: Options = {}) {
  if (data) {
    await services.storage.multiSet(serialiseData(data));
  }
  const backListeners = new Set<() => boolean | null | undefined>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  await launchApp(services);
  const user = userEvent.setup();

  async function press(name: string | RegExp, role = 'button') {
    await user.press(await screen.findByRole(role, { name: matchName(name) }));
  }

  return {
    ...services,
    services,
    user,
    /** Presses the control with this accessible name. */
    press,
    /** Replaces the text of the field with this label. */
    async fill(label: string, text: string) {
      await user.paste(await screen.findByLabelText(label), text);
    },
    async openTab(name: 'Wardrobe' | 'Outfits' | 'Settings') {
      await user.press(await screen.findByTestId(`tab-${name}`));
    },
    async pressHardwareBack() {
      await act(async () => [...backListeners].reverse().some((listener) => listener()));
    },
    /** Kills the app and launches it again on the same storage and files. */
    async relaunch() {
      await screen.unmount();
      await launchApp(services);
    },
    /** Returns the value that is stored under `key`. */
    readStored(key: keyof AppData) {
      return JSON.parse(services.storage.values.get(key) ?? 'null');
    },
  };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
