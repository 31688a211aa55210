import sharp from 'sharp';
import { COLOUR_VALUES, type ColourName } from '../src/domain/colours';

interface ShirtOptions {
  colour?: ColourName;
  width?: number;
  height?: number;
}

const SHIRT_OUTLINE = 'M35 20H65L88 35L80 48L70 42V85H30V42L20 48L12 35Z';
const BACKDROP_COLOUR = '#D9D6D0';

export const NOT_AN_IMAGE = new TextEncoder().encode('This is not an image');

function drawShirt({ colour = 'Navy', width = 96, height = 96 }: ShirtOptions) {
  return sharp(
    Buffer.from(
      `<svg width="${width}" height="${height}" viewBox="0 0 100 100">
        <path d="${SHIRT_OUTLINE}" fill="${COLOUR_VALUES[colour]}" />
      </svg>`,
    ),
  );
}

/** Returns a JPEG of a shirt on a plain backdrop. */
export function createShirtPhoto(options: ShirtOptions = {}): Promise<Buffer> {
  return drawShirt(options).flatten({ background: BACKDROP_COLOUR }).jpeg().toBuffer();
}

export function createTransparentShirt(options: ShirtOptions = {}): Promise<Buffer> {
  return drawShirt(options).png().toBuffer();
}

/** Returns a JPEG of the backdrop alone. */
export function createBlankPhoto(width = 96, height = 96): Promise<Buffer> {
  const create = { width, height, channels: 3 as const, background: BACKDROP_COLOUR };
  return sharp({ create }).jpeg().toBuffer();
}

/** Returns a 40x20 JPEG with EXIF orientation 6 and GPS tags. */
export async function createSidewaysPhoto(): Promise<Buffer> {
  return sharp(await createShirtPhoto({ width: 40, height: 20 }))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .toBuffer();
}

export function readImageMetadata(bytes: Uint8Array) {
  return sharp(Buffer.from(bytes)).metadata();
}

/** Returns the RGBA samples of the pixel at `x`, `y`. */
export async function readPixel(bytes: Uint8Array, x: number, y: number): Promise<number[]> {
  const pixel = sharp(Buffer.from(bytes)).extract({ left: x, top: y, width: 1, height: 1 });
  return [...(await pixel.ensureAlpha().raw().toBuffer())];
}
