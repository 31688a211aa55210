import { createChunkedStorage } from '../src/db/createChunkedStorage';
import { serialiseData } from '../src/db/serialise';
import { updateSettings, type AppData } from '../src/domain/appData';
import { SCHEMA_VERSION } from '../src/domain/records';
import type { FileStorage } from '../src/services/FileStorage';
import type { KeyValueStorage } from '../src/services/KeyValueStorage';
import { createSampleData, type SampleSize } from './sampleData';
import { createMemoryStorage } from './standIns/createMemoryStorage';

interface ScenarioOptions {
  today: string;
  seed?: number;
  files: FileStorage;
}

/** Returns the storage that the app starts with. It is in memory, so a reload resets it. */
type Scenario = (options: ScenarioOptions) => Promise<KeyValueStorage>;

async function createSeededStorage(data: AppData): Promise<KeyValueStorage> {
  const storage = createMemoryStorage();
  await createChunkedStorage(storage).multiSet(serialiseData(data));
  return storage;
}

function defineSampleScenario(size: SampleSize): Scenario {
  return (options) => createSeededStorage(createSampleData(size, options));
}

const createSampleStorage = defineSampleScenario('sample');

const SCENARIOS = {
  sample: createSampleStorage,
  typical: defineSampleScenario('typical'),
  large: defineSampleScenario('large'),
  'permission-denied': createSampleStorage,

  'disk-full': async (options) => ({
    ...(await createSampleStorage(options)),
    multiSet: () => Promise.reject(new Error('Scenario "disk-full" rejects every write')),
  }),

  'corrupt-data': async (options) => {
    const storage = await createSampleStorage(options);
    await storage.multiSet([['outfits', '[{"id":"truncated']]);
    return storage;
  },

  'read-failure': async (options) => {
    const storage = await createSampleStorage(options);
    // The first click, which is the one on "Try again", ends the failure.
    let isReadable = false;
    document.addEventListener('click', () => (isReadable = true), { capture: true });
    return {
      ...storage,
      getItem: (key) =>
        isReadable
          ? storage.getItem(key)
          : Promise.reject(new Error(`Scenario "read-failure" rejects the read of key "${key}"`)),
    };
  },

  'newer-version': (options) =>
    createSeededStorage(
      updateSettings(createSampleData('sample', options), { schemaVersion: SCHEMA_VERSION + 1 }),
    ),

  /** The Playwright harness answers these requests. */
  fixture: async ({ files }) => {
    const response = await fetch('fixture.json');
    const { data, filePaths } = (await response.json()) as { data: AppData; filePaths: string[] };
    for (const path of filePaths) {
      const photo = await fetch(`fixture/${path}`);
      await files.writeBytes(path, new Uint8Array(await photo.arrayBuffer()));
    }
    return createSeededStorage(data);
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function createScenarioStorage(
  name: string,
  options: ScenarioOptions,
): Promise<KeyValueStorage> {
  if (!Object.hasOwn(SCENARIOS, name)) {
    throw new Error(`scenario="${name}" is not one of ${Object.keys(SCENARIOS).join(', ')}`);
  }
  return SCENARIOS[name as ScenarioName](options);
}
