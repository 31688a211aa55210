import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/builders';
import { finishTask } from '../../../test/generatedImages';
import { traceOutlines } from './traceOutlines';

const SIDE = 6;

it('encloses exactly the garment pixels under the even-odd rule', () => {
  const labels = fc.uint8Array({ max: 1, minLength: SIDE * SIDE, maxLength: SIDE * SIDE });
  fc.assert(
    fc.property(labels, (data) => {
      const points = finishTask(traceOutlines({ width: SIDE, height: SIDE, data })).flat();

      const crossingParities = data.map((_, pixel) => {
        const centre = { x: (pixel % SIDE) + 0.5, y: Math.floor(pixel / SIDE) + 0.5 };
        return points.filter(({ x, y }) => y === centre.y && x < centre.x).length % 2;
      });

      expect(crossingParities).toEqual(data);
    }),
    PROPERTY_OPTIONS,
  );
});

it('gives a hole an outline of its own', () => {
  const ring = { width: 3, height: 3, data: Uint8Array.of(1, 1, 1, 1, 0, 1, 1, 1, 1) };

  expect(finishTask(traceOutlines(ring)).map((outline) => outline.length)).toEqual([12, 4]);
});
