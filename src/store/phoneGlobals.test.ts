/** Node has globals that a phone lacks, so these tests run the store in a context without them. */
import { buildSync } from 'esbuild';
import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';
import { buildJobOptions, getSavedFile, repackArchive, restoreFile } from '../../test/backups';
import { NOW } from '../../test/builders';
import { buildFullWardrobe, buildPhotoFiles } from '../../test/fullWardrobe';
import { createDevice, setUpStoreTests, type Device } from '../../test/launchStore';
import { updateSettings } from '../domain/appData';
import type { AppStore } from './createAppStore';

setUpStoreTests();

const wardrobe = updateSettings(buildFullWardrobe(), { lastBackupAt: NOW });
/** zip.js takes a different code path for an entry that is longer than its 256 KB chunk. */
const largePhoto = new Uint8Array(600_000).map((_, index) => (index * index) % 251);
const photos = { ...buildPhotoFiles(wardrobe), 'photos/tee.jpg': largePhoto };

const REMOVE_BUILT_INS = `
  for (const name of ['WebAssembly', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry']) {
    delete globalThis[name];
  }
  delete Array.fromAsync;
`;

/** Expo's Metro configuration adds this polyfill to every phone bundle. */
const streamsPolyfill = readFileSync(require.resolve('expo/virtual/streams.js'), 'utf8');

const [storeBundle] = buildSync({
  entryPoints: [require.resolve('./createAppStore')],
  bundle: true,
  write: false,
  globalName: 'storeModule',
}).outputFiles;

async function launchStoreInContext(device: Device) {
  const hermesGlobals = { TextEncoder, TextDecoder };
  const reactNativeGlobals = { setTimeout, clearTimeout, AbortController, console };
  const context = createContext({ ...hermesGlobals, ...reactNativeGlobals });
  [REMOVE_BUILT_INS, streamsPolyfill, storeBundle.text].forEach((code) =>
    runInContext(code, context),
  );
  const { getState }: AppStore = context.storeModule.createAppStore(device);
  await getState().load();
  return getState;
}

async function createBackupInContext(): Promise<Uint8Array> {
  const device = await createDevice(wardrobe, photos);
  const getState = await launchStoreInContext(device);
  expect(await getState().backUp(buildJobOptions())).toMatchObject({ status: 'done' });
  return getSavedFile(device);
}

it.each([
  ['stored', (file: Uint8Array) => file],
  ['deflated', (file: Uint8Array) => repackArchive(file, (entries) => entries)],
])('restores a backup with %s entries', async (_method, convert) => {
  const device = await createDevice();
  const getState = await launchStoreInContext(device);

  await restoreFile(device, getState, convert(await createBackupInContext()));

  expect(getState().data).toEqual(wardrobe);
  expect(Buffer.compare(device.files.contents.get('photos/tee.jpg')!, largePhoto)).toBe(0);
});

it('detects a bad checksum', async () => {
  const file = await createBackupInContext();
  file[Buffer.from(file).indexOf('Pixels')] ^= 1;
  const device = await createDevice();

  const result = await restoreFile(device, await launchStoreInContext(device), file);

  expect(result).toMatchObject({ error: { failure: 'badChecksum' } });
});
