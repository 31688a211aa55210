import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import sharp from 'sharp';
import { createSampleData } from '../../dev/sampleData';
import type { AppData } from '../../src/domain/appData';
import { findById } from '../../src/domain/collections';
import { matchColourName } from '../../src/domain/colours';
import type { GarmentIcon } from '../../src/domain/garments';
import { TODAY } from './environment';

export interface Fixture {
  data: AppData;
  /** Photo files by their path in `data`. A path without a file is a missing photo. */
  files?: Record<string, Buffer>;
}

interface LabelRow {
  file: string;
  garment: string;
  accepted_colours: string;
}

/** The values of the `garment` column of labels.csv that can depict each icon. */
const GARMENT_LABELS: Partial<Record<GarmentIcon, string[]>> = {
  tshirt: ['T-Shirt'],
  shirt: ['Shirt'],
  jumper: ['Longsleeve', 'Hoodie'],
  trousers: ['Pants'],
  skirt: ['Skirt', 'Shorts'],
  dress: ['Dress'],
  coat: ['Outwear', 'Blazer'],
  trainer: ['Shoes'],
  boot: ['Shoes'],
  hat: ['Hat'],
};

export function buildSampleData(): AppData {
  return createSampleData('sample', { today: TODAY });
}

/** Returns a copy of `fixture` in which the item named `itemName` has `image` as its photo. */
export async function attachPhoto(
  { data, files }: Fixture,
  itemName: string,
  image: Buffer,
): Promise<Fixture> {
  const format = (await sharp(image).metadata()).hasAlpha ? 'webp' : 'jpeg';
  const { data: buffer, info } = await sharp(image)
    .autoOrient()
    .resize(1000, 1000, { fit: 'inside', withoutEnlargement: true })
    .toFormat(format)
    .toBuffer({ resolveWithObject: true });
  const photoUri = `photos/${itemName.replace(/\W/g, '-')}.${format}`;
  const photo = { photoUri, photoAspectRatio: info.width / info.height };
  const items = data.items.map((item) => (item.name === itemName ? { ...item, ...photo } : item));
  return { data: { ...data, items }, files: { ...files, [photoUri]: buffer } };
}

/** Prefers a transparent PNG that has the base name of the labelled file. */
function readPhoto(photoDirectory: string, fileName: string): Buffer {
  const pngPath = path.join(photoDirectory, `${path.parse(fileName).name}.png`);
  return readFileSync(existsSync(pngPath) ? pngPath : path.join(photoDirectory, fileName));
}

/** Gives each sample item an unused photo of its garment type, of its own colour if possible. */
export async function buildPhotoFixture(photoDirectory: string): Promise<Fixture> {
  const labelsText = readFileSync(path.join(photoDirectory, 'labels.csv'), 'utf8');
  const unusedRows = new Set(Papa.parse<LabelRow>(labelsText, { header: true }).data);
  const data = buildSampleData();
  let fixture: Fixture = { data };
  for (const item of data.items) {
    const icon = findById(data.categories, item.categoryId)!.icon;
    const colourName = matchColourName(item.colour)!;
    const candidates = [...unusedRows].filter(({ garment }) =>
      GARMENT_LABELS[icon]?.includes(garment),
    );
    const row =
      candidates.find((other) => other.accepted_colours.includes(colourName)) ?? candidates[0];
    if (row) {
      unusedRows.delete(row);
      fixture = await attachPhoto(fixture, item.name, readPhoto(photoDirectory, row.file));
    }
  }
  return fixture;
}
