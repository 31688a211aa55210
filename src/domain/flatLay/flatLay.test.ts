import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/builders';
import { computeAutoLayout } from './autoLayout';
import { flipPiece, moveLayer, transformPiece } from './edits';
import { getBounds, getOverlapArea } from './geometry';
import { resolvePlacements } from './resolvePlacements';
import { createUndoHistory, pushState, redoStep, undoStep } from './undoHistory';

const ROLES = ['top', 'bottom', 'onePiece', 'outerwear', 'footwear', 'accessory', 'other'];

const piecesArbitrary = fc
  .array(
    fc.record({
      role: fc.constantFrom(...ROLES),
      aspectRatio: fc.double({ min: 0.3, max: 3, noNaN: true }),
      isSilhouette: fc.boolean(),
    }),
    { minLength: 2, maxLength: 20 },
  )
  .map((pieces) => pieces.map((piece, index) => ({ ...piece, itemId: String(index) })));

const offsetArbitrary = fc.integer({ min: -300, max: 300 }).map((value) => value / 100);
const itemIdArbitrary = fc.constantFrom('0', '1');
const editArbitrary = fc.oneof(
  fc
    .tuple(
      itemIdArbitrary,
      fc.record({
        x: offsetArbitrary,
        y: offsetArbitrary,
        scale: offsetArbitrary,
        rotation: fc.integer(),
      }),
    )
    .map(
      ([itemId, transform]) =>
        (placements) =>
          transformPiece(placements, itemId, transform),
    ),
  itemIdArbitrary.map((itemId) => (placements) => flipPiece(placements, itemId)),
  fc.tuple(itemIdArbitrary, fc.constantFrom(1, -1)).map(
    ([itemId, step]) =>
      (placements) =>
        moveLayer(placements, itemId, step),
  ),
  fc.constant(() => []),
);

function listBounds(pieces) {
  return computeAutoLayout(pieces).map((placement) =>
    getBounds(placement, pieces[Number(placement.itemId)].aspectRatio),
  );
}

function checkPieces(assertion) {
  return fc.assert(fc.property(piecesArbitrary, assertion), { ...PROPERTY_OPTIONS, numRuns: 500 });
}

function checkEdits(assertion) {
  return fc.assert(
    fc.property(piecesArbitrary, fc.array(editArbitrary), (pieces, edits) => {
      let history = createUndoHistory(computeAutoLayout(pieces));
      for (const edit of edits) {
        const next = pushState(history, edit(resolvePlacements(pieces, history.present)));
        if (next !== history) {
          assertion(history, next);
        }
        history = next;
      }
    }),
    PROPERTY_OPTIONS,
  );
}

function layOutRoles(...roles) {
  const pieces = roles.map((role) => ({
    itemId: role,
    role,
    aspectRatio: 0.8,
    isSilhouette: true,
  }));
  return computeAutoLayout(pieces);
}

describe('the automatic layout', () => {
  it('places every piece once', async () => {
    await checkPieces((pieces) => {
      const placedIds = computeAutoLayout(pieces).map(({ itemId }) => itemId);
      expect(placedIds.sort()).toEqual(pieces.map(({ itemId }) => itemId).sort());
    });
  });

  it('stays inside the canvas', async () => {
    await checkPieces((pieces) => {
      for (const { left, top, width, height } of listBounds(pieces)) {
        expect(Math.min(left, top)).toBeGreaterThanOrEqual(0);
        expect(Math.max(left + width, top + height)).toBeLessThanOrEqual(1);
      }
    });
  });

  it('leaves at least half of every piece uncovered', async () => {
    await checkPieces((pieces) => {
      listBounds(pieces).forEach((bounds, index, all) => {
        const coveredArea = all
          .slice(index + 1)
          .reduce((sum, front) => sum + getOverlapArea(bounds, front), 0);
        expect(coveredArea / (bounds.width * bounds.height)).toBeLessThanOrEqual(0.5);
      });
    });
  });

  it('draws no piece smaller than 5% of the canvas', async () => {
    await checkPieces((pieces) => {
      expect(Math.min(...computeAutoLayout(pieces).map(({ size }) => size))).toBeGreaterThan(0.05);
    });
  });

  it('draws outerwear behind the top', () => {
    expect(layOutRoles('top', 'outerwear').map(({ itemId }) => itemId)).toEqual([
      'outerwear',
      'top',
    ]);
  });

  it.each([
    [['footwear', 'top', 'bottom']],
    [['footwear', 'onePiece']],
    [['footwear', 'onePiece', 'outerwear', 'accessory']],
  ])('puts shoes in the lower half for %j', (roles) => {
    expect(layOutRoles(...roles).find(({ itemId }) => itemId === 'footwear').y).toBeGreaterThan(
      0.5,
    );
  });
});

describe('a stored arrangement', () => {
  it('keeps its placements when a piece is added', async () => {
    await checkPieces((pieces) => {
      const stored = computeAutoLayout(pieces.slice(1));
      expect(resolvePlacements(pieces, stored)).toEqual([
        ...stored,
        expect.objectContaining({ itemId: '0' }),
      ]);
    });
  });

  it('keeps its other placements when a piece is removed', async () => {
    await checkPieces((pieces) => {
      const stored = computeAutoLayout(pieces);
      expect(resolvePlacements(pieces.slice(1), stored)).toEqual(
        stored.filter(({ itemId }) => itemId !== '0'),
      );
    });
  });
});

describe('edits', () => {
  it('are inverted by undo', async () => {
    await checkEdits((before, after) => expect(undoStep(after).present).toEqual(before.present));
  });

  it('are restored by redo', async () => {
    await checkEdits((_before, after) => expect(redoStep(undoStep(after))).toEqual(after));
  });

  it('keep the centre of every piece on the canvas', async () => {
    await checkEdits((_before, after) => {
      expect(after.present.filter(({ x, y }) => x < 0 || x > 1 || y < 0 || y > 1)).toEqual([]);
    });
  });
});
