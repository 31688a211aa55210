import { COLOUR_NAMES, type ColourName } from '../colours';
import { SHADES } from './colourShades';
import { convertToLab, type LabColour } from './lab';
import { forEachRow, type Task } from './task';
import { isOpaque } from './transparency';
import type { Mask, RgbaImage } from './types';

/** Returns every named colour, the best match for the garment first. */
export function* rankColours(image: RgbaImage, mask: Mask | null): Task<ColourName[]> {
  const samples: LabColour[] = [];
  const { width, data } = image;
  yield* forEachRow(image, (y) => {
    for (let pixel = y * width + (y % 8); pixel < (y + 1) * width; pixel += 8) {
      if (mask ? mask.data[pixel] : isOpaque(image, pixel)) {
        samples.push(convertToLab(data[pixel * 4], data[pixel * 4 + 1], data[pixel * 4 + 2]));
      }
    }
  });
  const [l, a, b] = (['l', 'a', 'b'] as const).map(
    (channel) =>
      Float32Array.from(samples, (sample) => sample[channel]).sort()[samples.length >> 1],
  );
  const getDistance = (name: ColourName): number =>
    Math.min(
      ...SHADES[name].map((hex) => {
        const value = parseInt(hex.slice(1), 16);
        const shade = convertToLab(value >> 16, (value >> 8) & 255, value & 255);
        return Math.hypot((shade.l - l) / 2, shade.a - a, shade.b - b);
      }),
    );
  return [...COLOUR_NAMES].sort((first, second) => getDistance(first) - getDistance(second));
}
