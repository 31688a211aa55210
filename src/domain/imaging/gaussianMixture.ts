import type { LabColour } from './lab';
import type { Task } from './task';

/** A weighted three-dimensional normal distribution over CIELAB. */
interface Gaussian {
  mean: LabColour;
  weight: number;
  /** The upper triangle of the covariance matrix: ll, la, lb, aa, ab, bb. */
  covariance: [number, number, number, number, number, number];
}

/** Added to every covariance, so that a flat colour tolerates shading and sensor noise. */
const LIGHTNESS_VARIANCE = 36;
const CHROMA_VARIANCE = 2;

/**
 * Fits a mixture of `componentCount` Gaussians to `colours`, weighted by `weights`, and returns its
 * probability density at each of `colours`.
 */
export function* estimateDensities(
  colours: readonly LabColour[],
  weights: Float32Array,
  componentCount: number,
): Task<Float32Array> {
  const densities = new Float32Array(colours.length);
  const gaussians = yield* fitMixture(colours, weights, componentCount);
  const totalWeight = gaussians.reduce((sum, gaussian) => sum + gaussian.weight, 0);
  for (const gaussian of gaussians) {
    addDensities(densities, colours, gaussian, gaussian.weight / totalWeight);
    yield;
  }
  return densities;
}

/** Repeatedly splits the cluster with the largest scatter along its principal axis. */
function* fitMixture(
  colours: readonly LabColour[],
  weights: Float32Array,
  componentCount: number,
): Task<Gaussian[]> {
  const createCluster = (members: number[]): { members: number[]; gaussian: Gaussian } => ({
    members,
    gaussian: fitGaussian(colours, weights, members),
  });
  const allMembers = [...weights.keys()].filter((index) => weights[index] > 0);
  if (allMembers.length === 0) {
    return [];
  }
  const clusters = [createCluster(allMembers)];
  while (clusters.length < componentCount) {
    yield;
    clusters.sort((first, second) => getScatter(second.gaussian) - getScatter(first.gaussian));
    const { members, gaussian } = clusters[0];
    const axis = findPrincipalAxis(gaussian);
    const threshold = projectColour(gaussian.mean, axis);
    const halves: [number[], number[]] = [[], []];
    for (const index of members) {
      halves[projectColour(colours[index], axis) > threshold ? 1 : 0].push(index);
    }
    if (halves.some((half) => half.length === 0)) {
      break;
    }
    clusters.splice(0, 1, ...halves.map(createCluster));
  }
  return clusters.map((cluster) => cluster.gaussian);
}

function projectColour(colour: LabColour, axis: LabColour): number {
  return colour.l * axis.l + colour.a * axis.a + colour.b * axis.b;
}

function getScatter({ covariance: [ll, , , aa, , bb], weight }: Gaussian): number {
  return (ll + aa + bb) * Math.sqrt(weight);
}

/** Approximates the eigenvector with the largest eigenvalue by power iteration. */
function findPrincipalAxis({ covariance: [ll, la, lb, aa, ab, bb] }: Gaussian): LabColour {
  let axis = { l: 1, a: 0.6, b: 0.3 };
  for (let iteration = 0; iteration < 8; iteration++) {
    axis = {
      l: ll * axis.l + la * axis.a + lb * axis.b,
      a: la * axis.l + aa * axis.a + ab * axis.b,
      b: lb * axis.l + ab * axis.a + bb * axis.b,
    };
  }
  return axis;
}

function fitGaussian(
  colours: readonly LabColour[],
  weights: Float32Array,
  members: readonly number[],
): Gaussian {
  let [weight, sumL, sumA, sumB, ll, la, lb, aa, ab, bb] = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0];
  for (const index of members) {
    const { l, a, b } = colours[index];
    const colourWeight = weights[index];
    weight += colourWeight;
    sumL += colourWeight * l;
    sumA += colourWeight * a;
    sumB += colourWeight * b;
    ll += colourWeight * l * l;
    la += colourWeight * l * a;
    lb += colourWeight * l * b;
    aa += colourWeight * a * a;
    ab += colourWeight * a * b;
    bb += colourWeight * b * b;
  }
  const [l, a, b] = [sumL / weight, sumA / weight, sumB / weight];
  return {
    mean: { l, a, b },
    weight,
    covariance: [
      ll / weight - l * l,
      la / weight - l * a,
      lb / weight - l * b,
      aa / weight - a * a,
      ab / weight - a * b,
      bb / weight - b * b,
    ],
  };
}

function addDensities(
  densities: Float32Array,
  colours: readonly LabColour[],
  { mean, covariance }: Gaussian,
  share: number,
): void {
  const [, la, lb, , ab] = covariance;
  const ll = covariance[0] + LIGHTNESS_VARIANCE;
  const aa = covariance[3] + CHROMA_VARIANCE;
  const bb = covariance[5] + CHROMA_VARIANCE;
  // The cofactors, which are the inverse matrix multiplied by the determinant.
  const [cll, cla, clb] = [aa * bb - ab * ab, lb * ab - la * bb, la * ab - lb * aa];
  const [caa, cab, cbb] = [ll * bb - lb * lb, la * lb - ll * ab, ll * aa - la * la];
  const determinant = ll * cll + la * cla + lb * clb;
  const scale = share / Math.sqrt((2 * Math.PI) ** 3 * determinant);
  for (let index = 0; index < colours.length; index++) {
    const colour = colours[index];
    const l = colour.l - mean.l;
    const a = colour.a - mean.a;
    const b = colour.b - mean.b;
    const form =
      l * (cll * l + 2 * (cla * a + clb * b)) + a * (caa * a + 2 * cab * b) + cbb * b * b;
    densities[index] += scale * Math.exp((-0.5 * form) / determinant);
  }
}
