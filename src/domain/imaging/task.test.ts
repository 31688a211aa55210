import { runTask, TaskCancelledError, type Task } from './task';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Each step advances the fake clock by 5 ms and is recorded in `steps`. */
function* countSteps(stepCount: number, steps: number[] = []): Task<number> {
  while (steps.length < stepCount) {
    jest.setSystemTime(Date.now() + 5);
    steps.push(steps.length);
    yield;
  }
  return steps.length;
}

it('resolves to the result of the task', async () => {
  const result = runTask(countSteps(100));
  await jest.runAllTimersAsync();

  await expect(result).resolves.toBe(100);
});

it('lets a waiting timer run after one time slice', async () => {
  const steps: number[] = [];
  void runTask(countSteps(100, steps));
  const stepCountAtTimer = new Promise((resolve) => setTimeout(() => resolve(steps.length), 0));

  await jest.runAllTimersAsync();

  expect(await stepCountAtTimer).toBe(4);
});

it('runs no further step once it is cancelled', async () => {
  const steps: number[] = [];
  const controller = new AbortController();
  const outcome = runTask(countSteps(100, steps), controller.signal).catch((error) => error);
  setTimeout(() => controller.abort(), 0);

  await jest.runAllTimersAsync();

  expect(await outcome).toBeInstanceOf(TaskCancelledError);
  expect(steps).toHaveLength(4);
});
