import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from '../../components/overlays/Portal';
import { ToolbarButton } from '../../components/ToolbarButton';
import type { BrushStroke, CropEdit, RgbaImage } from '../../domain/imaging';
import { isSameEdit, NO_EDIT } from '../../domain/imaging/cropEdit';
import type { ItemPhoto } from '../../domain/records';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { readWorkingImage } from '../../photos/cutout';
import { cropPhoto, measureAspectRatio } from '../../photos/importPhoto';
import { CropView } from '../photoEditing/CropView';
import { TouchUpView } from '../photoEditing/TouchUpView';
import type { PhotoJobs } from './usePhotoJobs';

interface ToolProps {
  photoPath: string;
  jobs: PhotoJobs;
}

/** A tool's last input, which applies only while the form still has the photo at `photoPath`. */
interface LastInput<Input> {
  photoPath: string;
  input: Input;
}

function getLastInput<Input>(last: LastInput<Input> | null, photoPath: string): Input | undefined {
  return last?.photoPath === photoPath ? last.input : undefined;
}

export function CropButton({
  photoPath,
  uncroppedUri,
  jobs,
}: ToolProps & Pick<ItemPhoto, 'uncroppedUri'>): ReactElement {
  const services = useServices();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [lastEdit, setLastEdit] = useState<LastInput<CropEdit> | null>(null);
  const sourcePath = uncroppedUri ?? photoPath;
  // The rectangle of a crop is not stored, so it is unknown after the editor has closed.
  const currentEdit = uncroppedUri === null ? NO_EDIT : getLastInput(lastEdit, photoPath);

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
      setLastEdit({ photoPath: photo.photoUri, input: { ...edit, rotation: 0 } });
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

export function TouchUpButton({ photoPath, jobs }: ToolProps): ReactElement {
  const services = useServices();
  const [workingImage, setWorkingImage] = useState<RgbaImage | null>(null);
  const [lastStrokes, setLastStrokes] = useState<LastInput<BrushStroke[]> | null>(null);

  const openView = useExclusiveAction(() => {
    Keyboard.dismiss();
    return readWorkingImage(services, photoPath).then(setWorkingImage, jobs.reportError);
  });

  return (
    <>
      <ToolbarButton
        label="Touch up"
        icon="brush-outline"
        isDisabled={jobs.stage !== null}
        onPress={openView}
      />
      {workingImage && (
        <Portal>
          <TouchUpView
            photoUri={services.files.resolveUri(photoPath)}
            workingImage={workingImage}
            initialStrokes={getLastInput(lastStrokes, photoPath)}
            onDone={(strokes, mask) => {
              setWorkingImage(null);
              setLastStrokes({ photoPath, input: strokes });
              jobs.requestCutout(photoPath, mask);
            }}
            onCancel={() => setWorkingImage(null)}
          />
        </Portal>
      )}
    </>
  );
}
