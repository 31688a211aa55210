/** A computation that yields after every short step, so that `runTask` can pause or cancel it. */
export type Task<Result> = Generator<void, Result, void>;

/** Steps run back to back for this long. With the step that overruns it, a slice stays under 50 ms. */
const TIME_SLICE_MS = 16;

/** The number of pixels that one step of `forEachRow` covers. */
const PIXELS_PER_STEP = 2048;

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled through its AbortSignal.');
    this.name = 'TaskCancelledError';
  }
}

/**
 * Runs `task` in time slices and returns to the event loop between them.
 * Rejects with `TaskCancelledError` once `signal` is aborted.
 */
export async function runTask<Result>(task: Task<Result>, signal?: AbortSignal): Promise<Result> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) {
      throw new TaskCancelledError();
    }
    const deadline = Date.now() + TIME_SLICE_MS;
    do {
      const step = task.next();
      if (step.done) {
        return step.value;
      }
    } while (Date.now() < deadline);
  }
}

/** Calls `processRow` for each row from the top, and yields about every `PIXELS_PER_STEP` pixels. */
export function* forEachRow(
  size: { width: number; height: number },
  processRow: (y: number) => void,
): Task<void> {
  const rowsPerStep = Math.ceil(PIXELS_PER_STEP / size.width);
  for (let y = 0; y < size.height; y++) {
    processRow(y);
    if ((y + 1) % rowsPerStep === 0) {
      yield;
    }
  }
}
