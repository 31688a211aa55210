import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/builders';
import { finishTask } from '../../../test/generatedImages';
import { findMinimumCut } from './minimumCut';

const NODE_COUNT = 8;
const node = fc.nat(NODE_COUNT - 1);
const edges = fc.array(fc.record({ from: node, to: node, weight: fc.nat(10) }), {
  maxLength: 24,
  size: 'max',
});
const preferences = fc.array(fc.integer({ min: -12, max: 12 }), {
  minLength: NODE_COUNT,
  maxLength: NODE_COUNT,
});

const ALL_LABELLINGS = Array.from({ length: 2 ** NODE_COUNT }, (_, bits) =>
  Uint8Array.from({ length: NODE_COUNT }, (_label, index) => (bits >> index) & 1),
);

it('finds labels as cheap as an exhaustive search does', () => {
  fc.assert(
    fc.property(edges, preferences, (edgeList, preferenceList) => {
      const measureCost = (labels: Uint8Array) =>
        edgeList.reduce(
          (sum, { from, to, weight }) => sum + (labels[from] ^ labels[to]) * weight,
          0,
        ) - preferenceList.reduce((sum, preference, index) => sum + labels[index] * preference, 0);
      const graph = {
        ends: edgeList.flatMap(({ from, to }) => [from, to]),
        weights: edgeList.map(({ weight }) => weight),
      };

      const labels = finishTask(findMinimumCut(graph, Float32Array.from(preferenceList)));

      expect(measureCost(labels)).toBe(Math.min(...ALL_LABELLINGS.map(measureCost)));
    }),
    PROPERTY_OPTIONS,
  );
});
