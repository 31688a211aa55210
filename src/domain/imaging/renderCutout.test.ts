import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/builders';
import {
  createBox,
  createEllipse,
  drawImage,
  drawMask,
  finishTask,
  NAVY,
  WHITE,
} from '../../../test/generatedImages';
import { renderCutout } from './renderCutout';
import type { RgbaImage } from './types';

const MASK_SIZE = { width: 50, height: 50 };
const IMAGE_SIZE = { width: 200, height: 200 };

function listPixels({ width, height, data }: RgbaImage): number[][] {
  return Array.from({ length: width * height }, (_, pixel) => [
    ...data.subarray(pixel * 4, pixel * 4 + 4),
  ]);
}

/** A navy disc on white, with an edge that is blurred over 4 pixels as a lens blurs it. */
function renderDisc(): RgbaImage {
  const image = drawImage((x, y) => {
    const whiteShare = Math.max(0, Math.min(1, 0.5 + (Math.hypot(x - 0.5, y - 0.5) - 0.3) * 50));
    return NAVY.map((value, channel) => value + whiteShare * (WHITE[channel] - value));
  }, IMAGE_SIZE);
  return finishTask(renderCutout(image, drawMask(createEllipse(0.5, 0.5, 0.3), MASK_SIZE)))!;
}

it('trims the result to the garment', () => {
  const box = createBox(0.2, 0.1, 0.6, 0.9);
  const image = drawImage((x, y) => (box(x, y) ? NAVY : WHITE), IMAGE_SIZE);

  expect(finishTask(renderCutout(image, drawMask(box, MASK_SIZE)))).toMatchObject({
    width: 80,
    height: 160,
  });
});

it('makes the background transparent', () => {
  expect(listPixels(renderDisc())[0]).toEqual([0, 0, 0, 0]);
});

it('softens the edge all the way round', () => {
  const softPixels = listPixels(renderDisc()).filter(([, , , alpha]) => alpha > 0 && alpha < 255);

  expect(softPixels.length).toBeGreaterThan(2 * Math.PI * 60);
});

it('leaves no halo of the background colour', () => {
  const visiblePixels = listPixels(renderDisc()).filter(([, , , alpha]) => alpha > 0);

  const lightestRed = Math.max(...visiblePixels.map(([red]) => red));

  expect(lightestRed).toBeLessThan(NAVY[0] + 0.15 * (WHITE[0] - NAVY[0]));
});

it('returns null for an empty mask', () => {
  const image = drawImage(() => NAVY);

  expect(
    finishTask(
      renderCutout(
        image,
        drawMask(() => false),
      ),
    ),
  ).toBeNull();
});

it('copies the image unchanged under a full mask of any size', () => {
  const side = fc.integer({ min: 1, max: 40 });
  const size = fc.record({ width: side, height: side });
  fc.assert(
    fc.property(size, size, (imageSize, maskSize) => {
      const image = drawImage((x, y) => [255 * x, 255 * y, 0], imageSize);

      expect(
        finishTask(
          renderCutout(
            image,
            drawMask(() => true, maskSize),
          ),
        ),
      ).toEqual(image);
    }),
    PROPERTY_OPTIONS,
  );
});
