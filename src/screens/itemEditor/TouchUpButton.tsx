import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ToolbarButton } from '../../components/ToolbarButton';
import { Portal } from '../../components/overlays/Portal';
import type { BrushStroke, RgbaImage } from '../../domain/imaging/types';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { readWorkingImage } from '../../photos/cutout';
import { TouchUpView } from '../photoEditing/TouchUpView';
import type { PhotoJobs } from './usePhotoJobs';
import { useToolInput } from './useToolInput';

interface Props {
  photoPath: string;
  jobs: PhotoJobs;
}

export function TouchUpButton({ photoPath, jobs }: Props): ReactElement {
  const services = useServices();
  const [workingImage, setWorkingImage] = useState<RgbaImage | null>(null);
  const [lastStrokes, setLastStrokes] = useToolInput<BrushStroke[]>(photoPath);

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
            initialStrokes={lastStrokes}
            onDone={(strokes, mask) => {
              setWorkingImage(null);
              setLastStrokes(photoPath, strokes);
              jobs.requestCutout(photoPath, mask);
            }}
            onCancel={() => setWorkingImage(null)}
          />
        </Portal>
      )}
    </>
  );
}
