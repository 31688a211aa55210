/** Renders the app icons and splash images that app.json names from assets/icons/mark.svg. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const ICON_DIRECTORY = 'assets/icons';
const SIDE_PIXELS = 1024;

interface IconImage {
  name: string;
  markColour: string;
  /** The side of the mark as a fraction of the image. Android masks its images to a circle. */
  markFraction: number;
  /** The image is transparent without it. */
  background?: string;
}

const IMAGES: IconImage[] = [
  { name: 'icon', markColour: '#F7F4EF', markFraction: 0.7, background: '#7A6346' },
  { name: 'icon-dark', markColour: '#CDB38C', markFraction: 0.7, background: '#1B1815' },
  { name: 'adaptive-icon', markColour: '#F7F4EF', markFraction: 0.46 },
  { name: 'splash', markColour: '#7A6346', markFraction: 0.76 },
  { name: 'splash-dark', markColour: '#CDB38C', markFraction: 0.76 },
];

async function renderImage({
  name,
  markColour,
  markFraction,
  background,
}: IconImage): Promise<void> {
  const mark = readFileSync(path.join(ICON_DIRECTORY, 'mark.svg'), 'utf8');
  const offset = (SIDE_PIXELS * (1 - markFraction)) / 2;
  const image = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE_PIXELS}" height="${SIDE_PIXELS}">
        <g color="${markColour}" transform="translate(${offset} ${offset}) scale(${markFraction})">${mark}</g>
      </svg>`,
    ),
  );
  await image
    .flatten(background ? { background } : false)
    .png({ compressionLevel: 9 })
    .toFile(path.join(ICON_DIRECTORY, `${name}.png`));
}

void Promise.all(IMAGES.map(renderImage));
