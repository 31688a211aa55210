/** The longest time for which a job runs before it lets the UI handle input and draw. */
const TIME_SLICE_MS = 30;

export type JobStage = 'writing' | 'verifying' | 'checking' | 'restoring';

export interface JobProgress {
  stage: JobStage;
  /** From 0 to 1, within the stage. */
  fraction: number;
}

export interface JobOptions {
  signal: AbortSignal;
  onProgress: (progress: JobProgress) => void;
}

/** Progress, cancellation and time slicing for one backup or restore. */
export interface Job {
  startStage: (stage: JobStage) => Promise<void>;
  setFraction: (fraction: number) => void;
  /** Yields to the event loop when the time slice is over. Rejects once the job is cancelled. */
  yieldIfDue: () => Promise<void>;
}

export function createJob({ signal, onProgress }: JobOptions): Job {
  let progress: JobProgress | null = null;
  let deadline = 0;

  async function yieldIfDue(): Promise<void> {
    if (progress && Date.now() >= deadline) {
      onProgress(progress);
      await new Promise((resolve) => setTimeout(resolve, 0));
      deadline = Date.now() + TIME_SLICE_MS;
    }
    if (signal.aborted) {
      throw new Error('The job was cancelled through its AbortSignal');
    }
  }

  return {
    yieldIfDue,
    startStage(stage) {
      progress = { stage, fraction: 0 };
      deadline = 0;
      return yieldIfDue();
    },
    setFraction(fraction) {
      progress &&= { ...progress, fraction };
    },
  };
}
