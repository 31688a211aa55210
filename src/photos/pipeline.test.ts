import { generateId } from '../../test/builders';
import { createFakePhotoServices } from '../../test/fakes/createFakePhotoServices';
import { FakeFiles } from '../../test/fakes/FakeFiles';
import { createShirtPhoto, NOT_AN_IMAGE, readImageMetadata, readPixel } from '../../test/images';
import { TaskCancelledError } from '../domain/imaging';
import { listPhotoPaths } from '../domain/itemPhoto';
import { analysePhoto, createCutout } from './cutout';
import { savePhotos } from './draftFiles';
import { classifyPhotoError, cropPhoto, importPhoto } from './importPhoto';
import { processPhoto } from './processPhoto';

const WHOLE_PHOTO = { x: 0, y: 0, width: 1, height: 1 };
const LEFT_HALF = { x: 0, y: 0, width: 0.5, height: 1 };

async function setUp(source: Uint8Array | Promise<Uint8Array> = createShirtPhoto()) {
  const files = new FakeFiles();
  const services = { files, generateId, ...createFakePhotoServices(files) };
  const readSize = async (path: string | null) => {
    const { width, height } = await readImageMetadata(await files.readBytes(path!));
    return [width, height];
  };
  return { files, services, readSize, sourceUri: files.addTemporaryFile(await source) };
}

describe('importPhoto', () => {
  it('scales a large photo to 1,600 pixels, with a thumbnail', async () => {
    const { services, sourceUri, readSize } = await setUp(
      createShirtPhoto({ width: 2400, height: 3200 }),
    );

    const photo = await importPhoto(services, sourceUri);

    expect(await readSize(photo.photoUri)).toEqual([1200, 1600]);
    expect(await readSize(photo.thumbnailUri)).toEqual([300, 400]);
  });

  it('reports a file that is not an image as unreadable', async () => {
    const { services, sourceUri } = await setUp(NOT_AN_IMAGE);

    expect(await importPhoto(services, sourceUri).catch(classifyPhotoError)).toBe('unreadable');
  });

  it('writes nothing when the disk is nearly full', async () => {
    const { files, services, sourceUri } = await setUp();
    files.freeBytes = 1_000_000;

    expect(await importPhoto(services, sourceUri).catch(classifyPhotoError)).toBe('writeFailed');
    expect(files.contents.size).toBe(0);
  });
});

describe('cropPhoto', () => {
  async function setUpImported() {
    const environment = await setUp(createShirtPhoto({ width: 120, height: 80 }));
    const { photoUri } = await importPhoto(environment.services, environment.sourceUri);
    return { ...environment, photoUri };
  }

  it('keeps the source as the uncropped photo', async () => {
    const { services, photoUri, readSize } = await setUpImported();

    const photo = await cropPhoto(services, photoUri, { rotation: 0, crop: LEFT_HALF });

    expect(await readSize(photo.photoUri)).toEqual([60, 80]);
    expect(photo.uncroppedUri).toBe(photoUri);
  });

  it('rotates before it crops, and rotates the uncropped photo too', async () => {
    const { services, photoUri, readSize } = await setUpImported();

    const photo = await cropPhoto(services, photoUri, { rotation: 90, crop: LEFT_HALF });

    expect(await readSize(photo.photoUri)).toEqual([40, 120]);
    expect(await readSize(photo.uncroppedUri)).toEqual([80, 120]);
  });

  it('keeps no uncropped photo after a rotation alone', async () => {
    const { services, photoUri } = await setUpImported();

    const photo = await cropPhoto(services, photoUri, { rotation: 270, crop: WHOLE_PHOTO });

    expect(photo).toMatchObject({ uncroppedUri: null, photoAspectRatio: 80 / 120 });
  });
});

describe('processPhoto', () => {
  async function cutOutShirt() {
    const { files, services, sourceUri, readSize } = await setUp(
      createShirtPhoto({ width: 600, height: 800 }),
    );
    const { cutout } = (await processPhoto(services, sourceUri)).photo;
    const [width, height] = await readSize(cutout!.uri);
    return { width, height, bytes: await files.readBytes(cutout!.uri) };
  }

  it('trims the cut-out to the garment', async () => {
    const { width, height } = await cutOutShirt();

    // The shirt's outline spans 76 by 65 units.
    expect(width / height).toBeCloseTo(76 / 65, 1);
  });

  it('makes only the background of the cut-out transparent', async () => {
    const { width, height, bytes } = await cutOutShirt();

    expect((await readPixel(bytes, 0, height - 1))[3]).toBe(0);
    expect((await readPixel(bytes, width >> 1, height >> 1))[3]).toBe(255);
  });

  it('leaves only the files that the photo references', async () => {
    const { files, services, sourceUri } = await setUp();

    const { photo } = await processPhoto(services, sourceUri);

    expect([...files.contents.keys()].sort()).toEqual(listPhotoPaths(photo).sort());
  });

  it('releases every bitmap', async () => {
    const { services, sourceUri } = await setUp();

    await processPhoto(services, sourceUri);

    expect(services.images.countUnreleasedBitmaps()).toBe(0);
  });

  it('releases every bitmap when it is cancelled', async () => {
    const { services, sourceUri } = await setUp();
    const controller = new AbortController();

    const result = processPhoto(services, sourceUri, controller.signal);
    controller.abort();

    await expect(result).rejects.toThrow(TaskCancelledError);
    expect(services.images.countUnreleasedBitmaps()).toBe(0);
  });
});

describe('createCutout', () => {
  it('does not select the cut-out of a doubtful mask', async () => {
    const { services, sourceUri } = await setUp();
    const { photoUri } = await importPhoto(services, sourceUri);
    const { mask } = await analysePhoto(services, photoUri);

    const cutout = await createCutout(services, photoUri, { ...mask!, isDoubtful: true });

    expect(cutout).toMatchObject({ isSelected: false });
  });
});

describe('savePhotos', () => {
  it('deletes the earlier copies when a later copy fails', async () => {
    const { files, services, sourceUri } = await setUp();
    const photo = await importPhoto(services, sourceUri);
    files.onOperation = (operation, path) => {
      if (operation === 'write' && path === photo.thumbnailUri) {
        throw new Error('No space left on device');
      }
    };

    await expect(savePhotos(services, [photo], async () => true)).rejects.toThrow('No space');

    expect(await files.listFiles('photos')).toEqual([]);
  });
});
