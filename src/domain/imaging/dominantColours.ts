import type { LabColour } from './lab';
import type { Task } from './task';

export interface DominantColour {
  colour: LabColour;
  /** The fraction of the samples that have this colour, in light or in shade. */
  share: number;
}

/** Samples within these differences of a centre are the same fabric under different light. */
const LIGHTNESS_TOLERANCE = 28;
const CHROMA_TOLERANCE = 18;
const CANDIDATE_COUNT = 24;
/** A smaller share is a print, a lining or a shadow. */
const MINIMUM_SHARE = 0.2;

/** Returns the main colours of `samples`, the most frequent first. Stripes do not average out. */
export function* findDominantColours(samples: readonly LabColour[]): Task<DominantColour[]> {
  const dominantColours: DominantColour[] = [];
  let remaining = samples;
  while (remaining.length > MINIMUM_SHARE * samples.length) {
    const cluster = yield* findLargestCluster(remaining);
    const share = cluster.length / samples.length;
    if (share < MINIMUM_SHARE && dominantColours.length > 0) {
      break;
    }
    dominantColours.push({ colour: getMedianColour(cluster), share });
    const members = new Set(cluster);
    remaining = remaining.filter((sample) => !members.has(sample));
  }
  return dominantColours;
}

function* findLargestCluster(samples: readonly LabColour[]): Task<LabColour[]> {
  let largest: LabColour[] = [];
  const stride = Math.ceil(samples.length / CANDIDATE_COUNT);
  for (let index = 0; index < samples.length; index += stride) {
    const cluster = samples.filter((sample) => isSameFabric(sample, samples[index]));
    if (cluster.length > largest.length) {
      largest = cluster;
    }
    yield;
  }
  return largest;
}

function isSameFabric(first: LabColour, second: LabColour): boolean {
  const dl = (first.l - second.l) / LIGHTNESS_TOLERANCE;
  const da = (first.a - second.a) / CHROMA_TOLERANCE;
  const db = (first.b - second.b) / CHROMA_TOLERANCE;
  return dl * dl + da * da + db * db <= 1;
}

function getMedianColour(samples: readonly LabColour[]): LabColour {
  const getMedian = (channel: keyof LabColour): number =>
    Float32Array.from(samples, (sample) => sample[channel]).sort()[samples.length >> 1];
  return { l: getMedian('l'), a: getMedian('a'), b: getMedian('b') };
}
