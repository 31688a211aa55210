/** The store on fakes, without React. */
import { createChunkedStorage } from '../src/db/createChunkedStorage';
import { serialiseData } from '../src/db/serialise';
import { SNAPSHOT_DELAY_MS } from '../src/db/snapshot';
import type { AppData } from '../src/domain/appData';
import { createAppStore } from '../src/store/createAppStore';
import { generateId, NOW } from './builders';
import { FakeDocuments } from './fakes/FakeDocuments';
import { FakeFiles } from './fakes/FakeFiles';
import { FakeStorage } from './fakes/FakeStorage';

export type PhotoFiles = Record<string, Uint8Array>;

function createServices() {
  return {
    storage: new FakeStorage(),
    files: new FakeFiles(),
    documents: new FakeDocuments(),
    images: { decode: jest.fn(), clearCache: jest.fn(async () => {}) },
    clock: { getNow: () => new Date(NOW) },
    generateId,
  };
}

export type Device = ReturnType<typeof createServices>;

/** Lets tests skip or cancel the snapshot delay, and silences the log of injected failures. */
export function setUpStoreTests(): void {
  beforeEach(() => {
    jest.useFakeTimers({ advanceTimers: 1, doNotFake: ['nextTick', 'queueMicrotask'] });
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
}

export async function createDevice(data?: AppData, photos: PhotoFiles = {}): Promise<Device> {
  const device = createServices();
  if (data) {
    await createChunkedStorage(device.storage).multiSet(serialiseData(data));
  }
  Object.entries(photos).forEach(([path, bytes]) => device.files.contents.set(path, bytes));
  return device;
}

/** Starts a new process on `device`. The timers of the previous one never fire. */
export async function launchStore(device: Device) {
  jest.clearAllTimers();
  const { getState } = createAppStore(device);
  await getState().load();
  return getState;
}

export async function waitForSnapshot(): Promise<void> {
  await jest.advanceTimersByTimeAsync(SNAPSHOT_DELAY_MS);
}

export function readPhotoFiles({ files }: Device): PhotoFiles {
  return Object.fromEntries([...files.contents].filter(([path]) => path.startsWith('photos/')));
}

/**
 * Fails the operation at `index`, counted over storage, files and documents. A 'kill' also fails
 * every later one. Returns a function that ends the failure and tells whether it was reached.
 */
export function injectFailure(device: Device, index: number, mode: 'once' | 'kill'): () => boolean {
  const fakes = [device.storage, device.files, device.documents];
  let operationCount = 0;
  function onOperation(operation: string, target: string) {
    const operationIndex = operationCount++;
    if (mode === 'once' ? operationIndex === index : operationIndex >= index) {
      throw new Error(`Injected failure of ${operation} "${target}"`);
    }
  }
  fakes.forEach((fake) => (fake.onOperation = onOperation));
  return () => {
    fakes.forEach((fake) => (fake.onOperation = () => {}));
    return operationCount > index;
  };
}

/** Runs `attempt` with a failure index of 0, 1, 2 and so on, while it reaches the failure. */
export async function forEachFailureIndex(attempt: (index: number) => Promise<boolean>) {
  let index = 0;
  while (await attempt(index)) {
    index += 1;
  }
  expect(index).toBeGreaterThan(0);
}
