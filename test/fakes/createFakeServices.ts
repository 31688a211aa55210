import type { AppServices } from '../../src/services/AppServices';
import { generateId, TODAY } from '../builders';
import { createFakePhotoServices } from './createFakePhotoServices';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeDocuments } from './FakeDocuments';
import { FakeFiles } from './FakeFiles';
import { FakeStorage } from './FakeStorage';

/** Starts at local noon of `TODAY`, and moves only when `setNow` is called. */
function createFakeClock() {
  let now = new Date(`${TODAY}T12:00:00`);
  return {
    getNow: () => now,
    setNow: (instant: Date) => {
      now = instant;
    },
  };
}

export function createFakeServices() {
  const files = new FakeFiles();
  return {
    ...createFakePhotoServices(files),
    storage: new FakeStorage(),
    files,
    documents: new FakeDocuments(),
    viewCapture: { capturePng: jest.fn(async () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47)) },
    clock: createFakeClock(),
    locale: { languageTag: 'en-GB', currency: 'GBP', firstWeekday: 1 },
    DatePicker: FakeDatePicker,
    generateId,
    playHaptic: jest.fn(),
    openSystemSettings: jest.fn(async () => {}),
    hideSplashScreen: jest.fn(),
  } satisfies AppServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
