import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/builders';
import {
  dragCrop,
  findCropHandle,
  isSameEdit,
  MINIMUM_CROP_SIDE,
  NO_EDIT,
  rotateClockwise,
  WHOLE_RECTANGLE,
} from './cropEdit';

const CROP = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };
const HIT_RADIUS = { x: 0.05, y: 0.05 };
const EPSILON = 1e-9;

const distance = fc.double({ min: -2, max: 2, noNaN: true });
const drag = fc.record({
  handle: fc.record({
    left: fc.boolean(),
    top: fc.boolean(),
    right: fc.boolean(),
    bottom: fc.boolean(),
  }),
  offset: fc.record({ x: distance, y: distance }),
});
const draggedCrop = fc
  .array(drag)
  .map((drags) =>
    drags.reduce((crop, { handle, offset }) => dragCrop(crop, handle, offset), NO_EDIT.crop),
  );

it('keeps the crop inside the photo after any drags', () => {
  fc.assert(
    fc.property(draggedCrop, ({ x, y, width, height }) => {
      expect(Math.min(x, y, 1 - x - width, 1 - y - height)).toBeGreaterThan(-EPSILON);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps the minimum size after any drags', () => {
  fc.assert(
    fc.property(draggedCrop, ({ width, height }) => {
      expect(Math.min(width, height)).toBeGreaterThan(MINIMUM_CROP_SIDE - EPSILON);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps the size of a rectangle that is pushed against the frame', () => {
  expect(dragCrop(CROP, WHOLE_RECTANGLE, { x: 1, y: -1 })).toEqual({ ...CROP, x: 0.5, y: 0 });
});

it('turns a crop at the top left to the top right', () => {
  const edit = rotateClockwise({ rotation: 0, crop: { x: 0, y: 0, width: 0.5, height: 0.25 } });

  expect(edit).toEqual({ rotation: 90, crop: { x: 0.75, y: 0, width: 0.25, height: 0.5 } });
});

it('returns to the same edit after four rotations', () => {
  fc.assert(
    fc.property(draggedCrop, (crop) => {
      const edit = { ...NO_EDIT, crop };
      const rotated = rotateClockwise(rotateClockwise(rotateClockwise(rotateClockwise(edit))));

      expect(isSameEdit(rotated, edit)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['just outside a corner', { x: 0.22, y: 0.22 }, ['left', 'top']],
  ['on a side', { x: 0.75, y: 0.5 }, ['right']],
  ['in the middle', { x: 0.5, y: 0.5 }, ['left', 'top', 'right', 'bottom']],
  ['far outside', { x: 0.1, y: 0.25 }, []],
])('finds the sides to move for a touch %s', (_name, point, expectedSides) => {
  const entries = Object.entries(findCropHandle(CROP, point, HIT_RADIUS));

  expect(entries.filter(([, isMoved]) => isMoved).map(([side]) => side)).toEqual(expectedSides);
});
