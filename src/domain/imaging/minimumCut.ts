import type { Task } from './task';

/** An undirected graph in which edge `i` joins the nodes `ends[2 * i]` and `ends[2 * i + 1]`. */
export interface WeightedGraph {
  ends: number[];
  /** The cost of giving the two ends of each edge different labels. */
  weights: number[];
}

/** Arcs `2 * i` and `2 * i + 1` are the two directions of edge `i`, so `arc ^ 1` reverses an arc. */
interface FlowNetwork {
  firstArc: Int32Array;
  nextArc: Int32Array;
  target: Int32Array;
  capacity: Int32Array;
  /** Positive at a node with flow to send, negative at a node that can still absorb flow. */
  excess: Int32Array;
}

/** Costs are rounded to integers at this scale, which makes the flow exact. */
const COST_SCALE = 16;
const UNREACHABLE = -1;

/**
 * Returns the labels (1 or 0) that minimise the weights of the edges between different labels,
 * minus the `preferences` of the nodes labelled 1.
 *
 * This is a preflow algorithm with global relabelling: each round measures the distance of every
 * node to a node that can absorb flow, then pushes all excess flow along those shortest paths.
 */
export function* findMinimumCut(graph: WeightedGraph, preferences: Float32Array): Task<Uint8Array> {
  const network = createNetwork(graph, preferences);
  const distances = new Int32Array(preferences.length);
  for (;;) {
    yield;
    const nodesByDistance = measureDistances(network, distances);
    if (!pushExcess(network, distances, nodesByDistance)) {
      return Uint8Array.from(distances, (distance) => (distance === UNREACHABLE ? 1 : 0));
    }
  }
}

function createNetwork({ ends, weights }: WeightedGraph, preferences: Float32Array): FlowNetwork {
  const firstArc = new Int32Array(preferences.length).fill(-1);
  const nextArc = new Int32Array(ends.length);
  const target = new Int32Array(ends.length);
  const capacity = new Int32Array(ends.length);
  for (let arc = 0; arc < ends.length; arc++) {
    target[arc] = ends[arc ^ 1];
    capacity[arc] = weights[arc >> 1] * COST_SCALE;
    nextArc[arc] = firstArc[ends[arc]];
    firstArc[ends[arc]] = arc;
  }
  const excess = Int32Array.from(preferences, (preference) => preference * COST_SCALE);
  return { firstArc, nextArc, target, capacity, excess };
}

/** Fills `distances` by breadth-first search, and returns the reached nodes, nearest first. */
function measureDistances(network: FlowNetwork, distances: Int32Array): number[] {
  const { firstArc, nextArc, target, capacity, excess } = network;
  const queue: number[] = [];
  distances.fill(UNREACHABLE);
  for (let node = 0; node < excess.length; node++) {
    if (excess[node] < 0) {
      distances[node] = 0;
      queue.push(node);
    }
  }
  for (let head = 0; head < queue.length; head++) {
    const node = queue[head];
    for (let arc = firstArc[node]; arc >= 0; arc = nextArc[arc]) {
      if (distances[target[arc]] === UNREACHABLE && capacity[arc ^ 1] > 0) {
        distances[target[arc]] = distances[node] + 1;
        queue.push(target[arc]);
      }
    }
  }
  return queue;
}

/** Pushes excess flow towards distance 0, farthest node first. Returns whether any flow moved. */
function pushExcess(network: FlowNetwork, distances: Int32Array, nodes: number[]): boolean {
  const { firstArc, nextArc, target, capacity, excess } = network;
  let hasPushed = false;
  for (let index = nodes.length - 1; index >= 0 && distances[nodes[index]] > 0; index--) {
    const node = nodes[index];
    for (let arc = firstArc[node]; arc >= 0 && excess[node] > 0; arc = nextArc[arc]) {
      if (capacity[arc] > 0 && distances[target[arc]] === distances[node] - 1) {
        const flow = Math.min(excess[node], capacity[arc]);
        capacity[arc] -= flow;
        capacity[arc ^ 1] += flow;
        excess[node] -= flow;
        excess[target[arc]] += flow;
        hasPushed = true;
      }
    }
  }
  return hasPushed;
}
