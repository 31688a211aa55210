import { useEffect, useEffectEvent } from 'react';
import type { StoreApi } from 'zustand';
import type { ItemForm } from '../../domain/itemForm';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { deleteTemporaryFiles } from '../../photos/draftFiles';
import { importPhoto } from '../../photos/importPhoto';
import { usePhotoPicker, type OpenPicker } from '../shared/itemEntry/usePhotoPicker';
import type { PhotoJobs } from './usePhotoJobs';

export interface PhotoSources {
  takePhoto: () => void;
  chooseFromGallery: () => void;
  paste: () => void;
}

/** `pendingUris` is the picker's result from before a restart, which is imported at once. */
export function usePhotoSources(
  store: StoreApi<ItemForm>,
  jobs: PhotoJobs,
  pendingUris: string[] | undefined,
): PhotoSources {
  const services = useServices();
  const pickPhotos = usePhotoPicker(jobs.setProblem);

  function importPicked(uris: string[]): void {
    if (uris.length > 0) {
      jobs.replacePhoto(() =>
        importPhoto(services, uris[0]).finally(() => deleteTemporaryFiles(services.files, uris)),
      );
    }
  }

  const importPending = useEffectEvent(importPicked);
  useEffect(() => importPending(pendingUris ?? []), [pendingUris]);

  const pickPhoto = useExclusiveAction(async (openPicker: OpenPicker) =>
    importPicked(await pickPhotos({ screen: 'ItemEditor', form: store.getState() }, openPicker)),
  );

  const paste = useExclusiveAction(async () => {
    // A refused read rejects on some systems and returns null on others.
    const dataUri = await services.clipboard.readImage().catch(() => null);
    if (dataUri === null) {
      jobs.setProblem('clipboardEmpty');
    } else {
      jobs.replacePhoto(() => importPhoto(services, dataUri));
    }
  });

  return {
    takePhoto: () => pickPhoto((picker) => picker.takePhoto()),
    chooseFromGallery: () => pickPhoto((picker) => picker.pickFromGallery(1)),
    paste,
  };
}
