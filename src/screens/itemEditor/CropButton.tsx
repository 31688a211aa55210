import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ToolbarButton } from '../../components/ToolbarButton';
import { Portal } from '../../components/overlays/Portal';
import { isSameEdit, NO_EDIT } from '../../domain/imaging/cropEdit';
import type { CropEdit } from '../../domain/imaging/types';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { cropPhoto, measureAspectRatio } from '../../photos/importPhoto';
import { CropView } from '../photoEditing/CropView';
import type { PhotoJobs } from './usePhotoJobs';
import { useToolInput } from './useToolInput';

interface Props {
  photoPath: string;
  uncroppedUri: string | null;
  jobs: PhotoJobs;
}

export function CropButton({ photoPath, uncroppedUri, jobs }: Props): ReactElement {
  const services = useServices();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [lastEdit, setLastEdit] = useToolInput<CropEdit>(photoPath);
  const sourcePath = uncroppedUri ?? photoPath;
  // The rectangle of a crop is not stored, so it is unknown after the editor has closed.
  const currentEdit = uncroppedUri === null ? NO_EDIT : lastEdit;

  const openView = useExclusiveAction(() => {
    Keyboard.dismiss();
    return measureAspectRatio(services, sourcePath).then(setAspectRatio, jobs.reportError);
  });

  function applyEdit(edit: CropEdit): void {
    setAspectRatio(null);
    if (currentEdit && isSameEdit(edit, currentEdit)) {
      return;
    }
    jobs.replacePhoto(async () => {
      const photo = await cropPhoto(services, sourcePath, edit);
      // The new uncropped photo already has the rotation.
      setLastEdit(photo.photoUri, { ...edit, rotation: 0 });
      return photo;
    });
  }

  return (
    <>
      <ToolbarButton
        label="Crop"
        icon="crop-outline"
        isDisabled={jobs.stage === 'importing'}
        onPress={openView}
      />
      {aspectRatio !== null && (
        <Portal>
          <CropView
            photoUri={services.files.resolveUri(sourcePath)}
            aspectRatio={aspectRatio}
            initialEdit={currentEdit}
            onDone={applyEdit}
            onCancel={() => setAspectRatio(null)}
          />
        </Portal>
      )}
    </>
  );
}
