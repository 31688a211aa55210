import { findConnectedRegions, type Region } from './connectedRegions';
import type { Task } from './task';
import type { Mask } from './types';

/** The second shoe of a pair is above this share of the largest piece; a stray object is below. */
const MINIMUM_PIECE_SHARE = 0.2;
/** A button or a logo is below this share of the largest piece; the gap inside a handle is above. */
const MINIMUM_HOLE_SHARE = 0.015;

/** Drops small pieces of the garment and fills its small holes, unless a stroke touches them. */
export function* removeSpecks(mask: Mask, constraints: Int8Array): Task<Mask> {
  const cleaned = { ...mask, data: mask.data.slice() };
  const pieces = (yield* findConnectedRegions(cleaned)).filter(({ label }) => label === 1);
  const largestArea = pieces.reduce((largest, { area }) => Math.max(largest, area), 0);
  for (const piece of pieces) {
    if (piece.area < MINIMUM_PIECE_SHARE * largestArea) {
      invertUnlessPainted(cleaned, piece, constraints);
      yield;
    }
  }

  // The regions are found again, because a hole in a dropped piece is now open background.
  for (const region of yield* findConnectedRegions(cleaned)) {
    const isHole = region.label === 0 && !region.touchesFrame;
    if (isHole && region.area < MINIMUM_HOLE_SHARE * largestArea) {
      invertUnlessPainted(cleaned, region, constraints);
      yield;
    }
  }
  return cleaned;
}

function invertUnlessPainted(mask: Mask, { label, runs }: Region, constraints: Int8Array): void {
  if (!runs.some(({ start, end }) => constraints.subarray(start, end).some(Boolean))) {
    for (const { start, end } of runs) {
      mask.data.fill(1 - label, start, end);
    }
  }
}
