import { FakeStorage } from '../../test/fakes/FakeStorage';
import { createChunkedStorage } from './createChunkedStorage';
import { parseJson } from './serialise';

const CHUNK_LENGTH = 512 * 1024;
const LONG_TEXT = 'a'.repeat(CHUNK_LENGTH * 2 + 1);

function createStorage() {
  const fake = new FakeStorage();
  return { fake, storage: createChunkedStorage(fake) };
}

it('stores a value at the limit as it is', async () => {
  const { fake, storage } = createStorage();
  const text = 'a'.repeat(CHUNK_LENGTH);

  await storage.multiSet([['items', text]]);

  expect([...fake.values]).toEqual([['items', text]]);
});

it('keeps a surrogate pair at a chunk boundary', async () => {
  const { storage } = createStorage();
  const text = `${'a'.repeat(CHUNK_LENGTH - 1)}🧣b`;

  await storage.multiSet([['items', text]]);

  expect((await storage.getItem('items'))?.slice(-4)).toBe('a🧣b');
});

it('deletes the chunks of a replaced value', async () => {
  const { fake, storage } = createStorage();
  await storage.multiSet([['items', LONG_TEXT]]);

  await storage.multiSet([['items', '[]']]);

  expect([...fake.values.keys()]).toEqual(['items']);
});

it('deletes the chunks of a removed value', async () => {
  const { fake, storage } = createStorage();
  await storage.multiSet([['items', LONG_TEXT]]);

  await storage.multiRemove(['items']);

  expect(fake.values.size).toBe(0);
});

it.each(['items.chunk.2.1', 'items'])('keeps the old value when writing %s fails', async (key) => {
  const { fake, storage } = createStorage();
  await storage.multiSet([['items', LONG_TEXT]]);
  fake.onOperation = (operation, target) => {
    if (operation === 'set' && target === key) {
      throw new Error('Disk is full');
    }
  };

  await expect(storage.multiSet([['items', LONG_TEXT.toUpperCase()]])).rejects.toThrow();

  expect(await storage.getItem('items')).toBe(LONG_TEXT);
});

it('never returns valid JSON when a chunk is missing', async () => {
  const { fake, storage } = createStorage();
  await storage.multiSet([['items', JSON.stringify([LONG_TEXT])]]);
  fake.values.delete('items.chunk.1.1');

  expect(parseJson((await storage.getItem('items'))!)).toBeUndefined();
});
