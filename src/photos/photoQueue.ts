import { createQueue } from '../db/createQueue';

/** One photo is in memory at a time, and cleaning `drafts/` cannot overtake a job that writes there. */
export const enqueuePhotoJob = createQueue();
