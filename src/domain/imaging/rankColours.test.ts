import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/builders';
import {
  drawImage,
  drawMask,
  drawPhoto,
  finishTask,
  FLOOR,
  NAVY,
  RED,
  SHIRT,
  WHITE,
  type Rgb,
} from '../../../test/generatedImages';
import { COLOUR_NAMES, COLOUR_VALUES } from '../colours';
import { rankColours } from './rankColours';

const SHIRT_MASK = drawMask(SHIRT);

function rankShirt(getColour: (x: number, y: number) => number[], background = WHITE) {
  const image = drawImage((x, y) => (SHIRT(x, y) ? getColour(x, y) : background));
  return finishTask(rankColours(image, SHIRT_MASK));
}

it.each(COLOUR_NAMES)('gives the swatch %s its own name', (name) => {
  const swatch = [...Buffer.from(COLOUR_VALUES[name].slice(1), 'hex')];

  expect(rankShirt(() => swatch)[0]).toBe(name);
});

it('ignores the shadows of folds', () => {
  expect(rankShirt((x) => RED.map((value) => value * (0.8 + 0.2 * Math.sin(x * 40))))[0]).toBe(
    'Red',
  );
});

it('names both colours of stripes, the wider first, and not their mixture', () => {
  const blue: Rgb = [40, 90, 200];

  expect(rankShirt((_x, y) => ((y * 10) % 1 < 0.6 ? RED : blue)).slice(0, 2)).toEqual([
    'Red',
    'Blue',
  ]);
});

it('names an underexposed white garment white', () => {
  expect(rankShirt(() => [172, 172, 172], [60, 50, 40])[0]).toBe('White');
});

it('names the same pixels grey beside something white', () => {
  expect(rankShirt(() => [172, 172, 172], WHITE)[0]).toBe('Grey');
});

it('uses the opaque pixels when there is no mask', () => {
  const image = drawImage((x, y) => (SHIRT(x, y) ? NAVY : [...RED, 0]));

  expect(finishTask(rankColours(image, null))[0]).toBe('Navy');
});

it('uses the whole photo when the mask is empty', () => {
  expect(
    finishTask(
      rankColours(
        drawImage(() => RED),
        drawMask(() => false),
      ),
    )[0],
  ).toBe('Red');
});

it('returns every name once for any colour', () => {
  const byte = fc.integer({ min: 0, max: 255 });
  fc.assert(
    fc.property(fc.tuple(byte, byte, byte), (colour) => {
      const names = finishTask(rankColours(drawPhoto(SHIRT, colour, FLOOR), SHIRT_MASK));

      expect(names.toSorted()).toEqual(COLOUR_NAMES.toSorted());
    }),
    { ...PROPERTY_OPTIONS, numRuns: 25 },
  );
});
