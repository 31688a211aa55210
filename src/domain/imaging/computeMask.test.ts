import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/builders';
import {
  createBox,
  createEllipse,
  drawImage,
  drawPhoto,
  finishTask,
  FLOOR,
  getLabelAt,
  joinShapes,
  measureOverlap,
  NAVY,
  RED,
  SHIRT,
  WHITE,
  type Rgb,
} from '../../../test/generatedImages';
import { computeMask } from './computeMask';
import { KEEP, rasteriseStrokes } from './strokes';
import type { BrushStroke, GarmentMask, RgbaImage } from './types';

const SLOW_PROPERTY_OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 25 };
const byte = fc.integer({ min: 0, max: 255 });
const colour = fc.tuple(byte, byte, byte);
const createFraction = (min: number, max: number) =>
  fc.integer({ min, max }).map((percent) => percent / 100);

function segmentImage(image: RgbaImage, strokes: BrushStroke[] = []): GarmentMask {
  return finishTask(computeMask(image, strokes));
}

describe('without strokes', () => {
  it('finds a garment of any colour that contrasts with the background', () => {
    const isContrasting = ([first, second]: Rgb[]) =>
      Math.hypot(...first.map((value, channel) => value - second[channel])) > 90;
    fc.assert(
      fc.property(fc.tuple(colour, colour).filter(isContrasting), ([garment, background]) => {
        expect(
          measureOverlap(segmentImage(drawPhoto(SHIRT, garment, background)), SHIRT),
        ).toBeGreaterThan(0.97);
      }),
      SLOW_PROPERTY_OPTIONS,
    );
  });

  it('finds a garment of any size near the centre', () => {
    const centre = createFraction(40, 60);
    const radius = createFraction(15, 38);
    fc.assert(
      fc.property(centre, centre, radius, radius, (x, y, radiusX, radiusY) => {
        const shape = createEllipse(x, y, radiusX, radiusY);
        expect(measureOverlap(segmentImage(drawPhoto(shape)), shape)).toBeGreaterThan(0.95);
      }),
      SLOW_PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['sleeves that leave the frame', joinShapes(SHIRT, createBox(0, 0.2, 1, 0.42))],
    [
      'both shoes of a pair',
      joinShapes(createEllipse(0.3, 0.5, 0.14, 0.3), createEllipse(0.7, 0.5, 0.14, 0.3)),
    ],
    [
      'trouser legs without the floor between them',
      joinShapes(
        createBox(0.25, 0.1, 0.75, 0.35),
        createBox(0.25, 0.1, 0.44, 0.9),
        createBox(0.56, 0.1, 0.75, 0.9),
      ),
    ],
  ])('finds %s', (_name, shape) => {
    expect(measureOverlap(segmentImage(drawPhoto(shape)), shape)).toBeGreaterThan(0.97);
  });

  it('keeps every stripe of a striped garment', () => {
    const image = drawImage((x, y) =>
      SHIRT(x, y) ? [NAVY, WHITE][Math.floor(y * 16) % 2] : FLOOR,
    );

    expect(measureOverlap(segmentImage(image), SHIRT)).toBeGreaterThan(0.97);
  });

  it('removes a chequered floor', () => {
    const image = drawImage((x, y) =>
      SHIRT(x, y) ? RED : [FLOOR, WHITE][(Math.floor(x * 9) + Math.floor(y * 12)) % 2],
    );

    expect(measureOverlap(segmentImage(image), SHIRT)).toBeGreaterThan(0.97);
  });

  it('drops a stray object of the same colour', () => {
    const mask = segmentImage(drawPhoto(joinShapes(SHIRT, createEllipse(0.84, 0.7, 0.06))));

    expect(getLabelAt(mask, 0.84, 0.7)).toBe(0);
  });

  it('keeps a small logo that has the colour of the background', () => {
    const logo = createEllipse(0.6, 0.35, 0.03);
    const mask = segmentImage(drawPhoto((x, y) => SHIRT(x, y) && !logo(x, y)));

    expect(getLabelAt(mask, 0.6, 0.35)).toBe(1);
  });
});

describe('doubt', () => {
  it('is not raised for a clear garment', () => {
    expect(segmentImage(drawPhoto(SHIRT)).isDoubtful).toBe(false);
  });

  it('is raised for a photo of the floor alone', () => {
    expect(segmentImage(drawPhoto(() => false)).isDoubtful).toBe(true);
  });

  it('is raised for a shape that fades into the background', () => {
    const image = drawImage((x, y) =>
      FLOOR.map((value) => value * (0.6 + 0.5 * Math.hypot(x - 0.5, y - 0.5))),
    );

    expect(segmentImage(image).isDoubtful).toBe(true);
  });
});

describe('with strokes', () => {
  it('removes a whole object from one tap on it', () => {
    const bag = createBox(0.7, 0.5, 0.92, 0.75);
    const image = drawImage((x, y) => (SHIRT(x, y) ? NAVY : bag(x, y) ? RED : FLOOR));
    expect(getLabelAt(segmentImage(image), 0.8, 0.6)).toBe(1);

    const mask = segmentImage(image, [
      { mode: 'remove', points: [{ x: 0.8, y: 0.62 }], radius: 0.025 },
    ]);

    expect(measureOverlap(mask, SHIRT)).toBeGreaterThan(0.97);
  });

  it('restores a whole dropped piece from one tap on it', () => {
    const shape = joinShapes(SHIRT, createEllipse(0.84, 0.7, 0.08));

    const mask = segmentImage(drawPhoto(shape), [
      { mode: 'keep', points: [{ x: 0.84, y: 0.7 }], radius: 0.02 },
    ]);

    expect(getLabelAt(mask, 0.84, 0.76)).toBe(1);
  });

  it('lets a later stroke paint over an earlier one', () => {
    const stroke = { points: [{ x: 0.5, y: 0.5 }], radius: 0.05 };

    const mask = segmentImage(drawPhoto(SHIRT), [
      { ...stroke, mode: 'remove' },
      { ...stroke, mode: 'keep' },
    ]);

    expect(getLabelAt(mask, 0.5, 0.5)).toBe(1);
  });

  it('obeys every painted pixel, also of strokes that leave the photo', () => {
    const image = drawPhoto(SHIRT);
    const point = fc.record({ x: createFraction(-20, 120), y: createFraction(-20, 120) });
    const stroke = fc.record({
      mode: fc.constantFrom('keep' as const, 'remove' as const),
      points: fc.array(point, { minLength: 1, maxLength: 4 }),
      radius: createFraction(1, 6),
    });
    fc.assert(
      fc.property(fc.array(stroke, { maxLength: 4 }), (strokes) => {
        const { data } = segmentImage(image, strokes);
        const violations = finishTask(rasteriseStrokes(strokes, image)).filter(
          (constraint, pixel) => constraint !== 0 && data[pixel] !== Number(constraint === KEEP),
        );
        expect(violations).toHaveLength(0);
      }),
      SLOW_PROPERTY_OPTIONS,
    );
  });
});

describe('unusual input', () => {
  it('returns a mask of the same size for any tiny image', () => {
    const side = fc.integer({ min: 1, max: 12 });
    fc.assert(
      fc.property(side, side, colour, (width, height, garment) => {
        const mask = segmentImage(
          drawImage((x, y) => (SHIRT(x, y) ? garment : FLOOR), { width, height }),
        );
        expect(mask.data).toHaveLength(width * height);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('rejects an image that is larger than the working size', () => {
    expect(() => segmentImage(drawImage(() => FLOOR, { width: 300, height: 2 }))).toThrow('300x2');
  });
});
