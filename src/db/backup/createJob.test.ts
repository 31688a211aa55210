import { createJob, type JobProgress } from './createJob';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startJob() {
  const reports: JobProgress[] = [];
  const job = createJob({
    signal: new AbortController().signal,
    onProgress: (progress) => reports.push(progress),
  });
  await Promise.all([job.startStage('writing'), jest.runAllTimersAsync()]);
  return { job, reports };
}

it('continues without a timer inside a time slice', async () => {
  const { job } = await startJob();

  await job.yieldIfDue();

  expect(jest.getTimerCount()).toBe(0);
});

it('reports progress and waits for a timer after a time slice', async () => {
  const { job, reports } = await startJob();
  job.setFraction(0.5);
  jest.advanceTimersByTime(50);

  void job.yieldIfDue();

  expect(reports.at(-1)).toEqual({ stage: 'writing', fraction: 0.5 });
  expect(jest.getTimerCount()).toBe(1);
});
