let lastJob: Promise<unknown> = Promise.resolve();

/**
 * Runs `job` after every earlier job has settled. One photo is in memory at a time, and cleaning
 * `drafts/` cannot overtake a job that still writes to it.
 */
export function enqueuePhotoJob<Result>(job: () => Promise<Result>): Promise<Result> {
  const result = lastJob.then(job);
  lastJob = Promise.allSettled([result]);
  return result;
}
