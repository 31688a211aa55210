import * as fc from 'fast-check';
import { decode, encode, type ImageData } from 'fast-png';
import sharp from 'sharp';
import { PROPERTY_OPTIONS } from '../../test/builders';
import { createFakePhotoServices } from '../../test/fakes/createFakePhotoServices';
import { FakeFiles } from '../../test/fakes/FakeFiles';
import { runTask } from '../domain/imaging';
import { encodePng } from './encodePng';
import { convertToRgba, readPixels } from './readPixels';

function createNoiseImage(width: number, height: number) {
  const data = Uint8Array.from({ length: width * height * 4 }, (_, index) => (index * index) % 251);
  return { width, height, data };
}

describe('convertToRgba', () => {
  it.each<[string, Omit<ImageData, 'width' | 'height'>, number[]]>([
    ['8-bit RGBA', { channels: 4, data: Uint8Array.of(1, 2, 3, 4) }, [1, 2, 3, 4]],
    ['8-bit RGB', { channels: 3, data: Uint8Array.of(1, 2, 3) }, [1, 2, 3, 255]],
    ['8-bit grey', { channels: 1, data: Uint8Array.of(9) }, [9, 9, 9, 255]],
    ['8-bit grey and alpha', { channels: 2, data: Uint8Array.of(9, 7) }, [9, 9, 9, 7]],
    [
      '16-bit RGBA',
      { channels: 4, depth: 16, data: Uint16Array.of(0x01ff, 0x0200, 0xffff, 0x8000) },
      [1, 2, 255, 128],
    ],
    ['16-bit grey', { channels: 1, depth: 16, data: Uint16Array.of(0x4000) }, [64, 64, 64, 255]],
    [
      '2-bit grey',
      { channels: 1, depth: 2, data: Uint8Array.of(0b10000000) },
      [170, 170, 170, 255],
    ],
    [
      'indexed colour',
      { channels: 1, palette: [[5, 6, 7, 8]], data: Uint8Array.of(0) },
      [5, 6, 7, 8],
    ],
  ])('converts %s', (_, format, expected) => {
    const png = decode(encode({ width: 1, height: 1, ...format }));

    expect([...convertToRgba(png)]).toEqual(expected);
  });
});

describe('encodePng', () => {
  it('writes pixels that libpng reads back unchanged', async () => {
    const side = fc.integer({ min: 1, max: 300 });
    const property = fc.asyncProperty(side, side, async (width, height) => {
      const image = createNoiseImage(width, height);

      const png = await runTask(encodePng(image));

      expect((await sharp(png).raw().toBuffer()).equals(image.data)).toBe(true);
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 25 });
  });

  it('embeds the colour profile of the pixels', async () => {
    const wideGamutPng = await sharp({
      create: { width: 1, height: 1, channels: 3, background: 'red' },
    })
      .withIccProfile('p3')
      .png()
      .toBuffer();
    const colourProfile = decode(wideGamutPng).iccEmbeddedProfile!.profile;

    const png = await runTask(encodePng({ ...createNoiseImage(2, 2), colourProfile }));

    expect((await sharp(png).metadata()).icc).toEqual(Buffer.from(colourProfile));
  });
});

describe('readPixels', () => {
  it('joins the strips of a large bitmap into the original pixels', async () => {
    const files = new FakeFiles();
    const image = createNoiseImage(173, 211);
    const uri = files.addTemporaryFile(encode(image));
    const bitmap = await createFakePhotoServices(files).images.decode(uri, 211);

    const { data } = await readPixels(bitmap);

    expect(Buffer.from(data).equals(image.data)).toBe(true);
  });
});
