import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/overlays/Dialog';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { JobOptions, JobProgress, JobStage } from '../../db/backup/createJob';

const STAGE_TEXTS: Record<JobStage, { title: string; message: string }> = {
  writing: { title: 'Backing up', message: 'Saving your records and photos.' },
  verifying: { title: 'Backing up', message: 'Reading the file back to check it.' },
  checking: { title: 'Checking the backup', message: 'Nothing changes until you confirm.' },
  restoring: { title: 'Restoring', message: 'Putting your wardrobe in place.' },
};

/** Only the button cancels, so that a stray tap outside the dialog does not lose minutes of work. */
function ignoreClose(): void {}

interface JobRunner {
  runJob: <Result>(job: (options: JobOptions) => Promise<Result>) => Promise<Result>;
  /** Null until the job reports progress. */
  progressDialog: ReactElement | null;
}

export function useJobRunner(): JobRunner {
  const [state, setState] = useState<(JobProgress & { cancel: () => void }) | null>(null);

  async function runJob<Result>(job: (options: JobOptions) => Promise<Result>): Promise<Result> {
    const controller = new AbortController();
    const cancel = (): void => controller.abort();
    try {
      return await job({
        signal: controller.signal,
        onProgress: (progress) => setState({ ...progress, cancel }),
      });
    } finally {
      setState(null);
    }
  }

  const progressDialog = state && (
    <Dialog {...STAGE_TEXTS[state.stage]} onClose={ignoreClose}>
      <ProgressBar label={STAGE_TEXTS[state.stage].title} fraction={state.fraction} />
      <Text variant="detail" colour="textMuted">
        {`${Math.round(state.fraction * 100)}% · Keep Cedar open`}
      </Text>
      <Button label="Cancel" variant="secondary" onPress={state.cancel} />
    </Dialog>
  );
  return { runJob, progressDialog };
}
