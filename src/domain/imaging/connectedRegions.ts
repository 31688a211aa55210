import { forEachRow, type Task } from './task';
import type { Mask } from './types';

/** The pixels from index `start` up to, but excluding, `end`, all in one row. */
interface Run {
  start: number;
  end: number;
}

/** Pixels with the same label that connect horizontally or vertically. */
export interface Region {
  label: number;
  runs: Run[];
  area: number;
  touchesFrame: boolean;
}

/** Returns the horizontal runs of equal labels in row `y`, from left to right. */
function listRuns({ width, data }: Mask, y: number): Run[] {
  const row = data.subarray(y * width, (y + 1) * width);
  const runs: Run[] = [];
  for (let x = 0; x < width;) {
    const change = row.indexOf(1 - row[x], x);
    const end = change < 0 ? width : change;
    runs.push({ start: y * width + x, end: y * width + end });
    x = end;
  }
  return runs;
}

/** Finds the regions of both labels by joining the runs of adjacent rows in a union-find forest. */
export function* findConnectedRegions(mask: Mask): Task<Region[]> {
  const { width, data } = mask;
  const parents = new Map<Run, Run>();
  const findRoot = (run: Run): Run => {
    let root = run;
    for (let parent = parents.get(root); parent; parent = parents.get(root)) {
      root = parent;
    }
    if (root !== run) {
      parents.set(run, root);
    }
    return root;
  };

  const rows: Run[][] = [];
  yield* forEachRow(mask, (y) => {
    rows.push(listRuns(mask, y));
    for (const run of rows[y]) {
      for (const above of rows[y - 1] ?? []) {
        const overlaps = above.start + width < run.end && run.start < above.end + width;
        if (
          overlaps &&
          data[above.start] === data[run.start] &&
          findRoot(run) !== findRoot(above)
        ) {
          parents.set(findRoot(run), findRoot(above));
        }
      }
    }
  });

  const regionByRoot = new Map<Run, Region>();
  yield* forEachRow(mask, (y) => {
    for (const run of rows[y]) {
      const root = findRoot(run);
      const label = data[run.start];
      const region = regionByRoot.get(root) ?? { label, runs: [], area: 0, touchesFrame: false };
      region.runs.push(run);
      region.area += run.end - run.start;
      region.touchesFrame ||=
        y === 0 || y === mask.height - 1 || run.start % width === 0 || run.end % width === 0;
      regionByRoot.set(root, region);
    }
  });
  return [...regionByRoot.values()];
}
