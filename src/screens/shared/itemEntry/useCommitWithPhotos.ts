import type { Change } from '../../../domain/appData';
import type { ItemPhoto } from '../../../domain/records';
import { useCommit, useWriteFeedback } from '../../../hooks/useCommit';
import { useServices } from '../../../hooks/useServices';
import { savePhotos } from '../../../photos/draftFiles';

/** Like `useCommit`, for a change that references draft photos. A failure leaves no new file. */
export function useCommitWithPhotos(): (
  photos: ItemPhoto[],
  createChange: (savedPhotos: ItemPhoto[]) => Change,
  successMessage: string,
) => Promise<boolean> {
  const services = useServices();
  const commit = useCommit();
  const reportResult = useWriteFeedback();
  return (photos, createChange, successMessage) =>
    savePhotos(services, photos, (savedPhotos) =>
      commit(createChange(savedPhotos), successMessage),
    ).catch((error: unknown) => reportResult({ ok: false, error }));
}
