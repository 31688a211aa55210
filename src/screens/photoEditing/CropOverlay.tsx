import { useEffect, type ReactElement } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { dragCrop, findCropHandle, type CropHandle } from '../../domain/imaging/cropEdit';
import type { Point, Rectangle, Size } from '../../domain/imaging/types';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { CropFrame } from './CropFrame';
import { OverlayFrame, toPhotoPoint } from './PhotoStage';

interface Props {
  crop: Rectangle;
  size: Size;
  /** Called when a drag ends. The drag itself runs on the UI thread. */
  onChange: (crop: Rectangle) => void;
}

interface Drag {
  handle: CropHandle;
  startPoint: Point;
  startCrop: Rectangle;
}

const HANDLE_HIT_RADIUS = MIN_TOUCH_SIZE * 0.6;

export function CropOverlay({ crop, size, onChange }: Props): ReactElement {
  const liveCrop = useSharedValue(crop);
  const drag = useSharedValue<Drag>({ handle: {}, startPoint: { x: 0, y: 0 }, startCrop: crop });
  useEffect(() => liveCrop.set(crop), [liveCrop, crop]);

  const pan = usePanGesture({
    testID: 'crop-pan',
    minDistance: 1,
    maxPointers: 1,
    onBegin: (touch) => {
      'worklet';
      const startPoint = toPhotoPoint(touch, size);
      const startCrop = liveCrop.get();
      const hitRadius = { x: HANDLE_HIT_RADIUS / size.width, y: HANDLE_HIT_RADIUS / size.height };
      drag.set({ handle: findCropHandle(startCrop, startPoint, hitRadius), startPoint, startCrop });
    },
    onUpdate: (touch) => {
      'worklet';
      const { handle, startPoint, startCrop } = drag.get();
      const { x, y } = toPhotoPoint(touch, size);
      liveCrop.set(dragCrop(startCrop, handle, { x: x - startPoint.x, y: y - startPoint.y }));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onChange, liveCrop.get());
    },
  });

  return (
    <GestureDetector gesture={pan}>
      <OverlayFrame collapsable={false}>
        <CropFrame
          crop={crop}
          liveCrop={liveCrop}
          size={size}
          onNudge={(handle, offset) => onChange(dragCrop(crop, handle, offset))}
        />
      </OverlayFrame>
    </GestureDetector>
  );
}
