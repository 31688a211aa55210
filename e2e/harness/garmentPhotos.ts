import type { Locator } from '@playwright/test';
import sharp from 'sharp';
import { renderGarmentSvg } from './renderGarmentSvg';
import { COLOUR_VALUES, type ColourName } from '../../src/domain/colours';
import type { GarmentIcon } from '../../src/domain/garments';

export interface PhotoFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const PHOTO_WIDTH = 900;
const PHOTO_HEIGHT = 1200;
const GARMENT_MARGIN = 130;
const BACKDROP_COLOUR = '#B9BEC4';

/** Returns a 3:4 JPEG of a garment on a plain backdrop, or a PNG without the backdrop. */
export async function createGarmentPhoto(
  icon: GarmentIcon,
  colourName: ColourName,
  { isTransparent = false } = {},
): Promise<PhotoFile> {
  const garment = renderGarmentSvg(icon, COLOUR_VALUES[colourName], {
    x: GARMENT_MARGIN,
    y: GARMENT_MARGIN,
    width: PHOTO_WIDTH - 2 * GARMENT_MARGIN,
    height: PHOTO_HEIGHT - 2 * GARMENT_MARGIN,
  });
  const image = sharp(
    Buffer.from(`<svg width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}">${garment}</svg>`),
  );
  const format = isTransparent ? 'png' : 'jpeg';
  const flattened = isTransparent ? image : image.flatten({ background: BACKDROP_COLOUR });
  return {
    name: `${colourName}-${icon}.${format}`,
    mimeType: `image/${format}`,
    buffer: await flattened.toFormat(format).toBuffer(),
  };
}

/** Presses `trigger` and answers the file chooser that it opens. A string is a file path. */
export async function chooseFiles(trigger: Locator, files: PhotoFile[] | string[]): Promise<void> {
  const fileChooser = trigger.page().waitForEvent('filechooser');
  await trigger.click();
  await (await fileChooser).setFiles(files);
}
