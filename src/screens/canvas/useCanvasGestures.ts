import { useEffect } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { transformPiece, type Transform } from '../../domain/flatLay/edits';
import { findDragTarget, getDragTransform, type DragTarget } from '../../domain/flatLay/hitTesting';
import type { Placement } from '../../domain/records';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

export interface CanvasScene {
  placements: Placement[];
  aspectRatios: Record<string, number>;
  selectedId: string | null;
  /** The side of the canvas in points. */
  side: number;
  onSelect: (itemId: string | null) => void;
  /** Called once, when the last finger of a gesture lifts. */
  onChange: (placements: Placement[]) => void;
}

interface CanvasGestures {
  gesture: ComposedGesture;
  /** `placements`, including the gesture in progress. */
  livePlacements: SharedValue<Placement[]>;
}

/** Drag, pinch and rotation. They run on the UI thread and render React only at start and end. */
export function useCanvasGestures(scene: CanvasScene): CanvasGestures {
  const { placements, aspectRatios, selectedId, side, onSelect, onChange } = scene;
  const livePlacements = useSharedValue(placements);
  const dragTarget = useSharedValue<DragTarget | null>(null);
  const activeGestureCount = useSharedValue(0);

  useEffect(() => livePlacements.set(placements), [livePlacements, placements]);

  const beginEdit = (): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
    scheduleOnRN(onSelect, dragTarget.get()?.itemId ?? selectedId);
  };
  const applyTransform = (transform: Transform): void => {
    'worklet';
    const itemId = dragTarget.get()?.itemId ?? selectedId;
    livePlacements.set(transformPiece(livePlacements.get(), itemId, transform));
  };
  const endEdit = (): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() === 0) {
      scheduleOnRN(onChange, livePlacements.get());
    }
  };

  const pan = usePanGesture({
    testID: 'canvas-pan',
    minDistance: 3,
    averageTouches: true,
    onBegin: ({ x, y }) => {
      'worklet';
      const handleRadius = MIN_TOUCH_SIZE / 2 / side;
      const liveScene = {
        placements: livePlacements.get(),
        aspectRatios,
        selectedId,
        handleRadius,
      };
      dragTarget.set(findDragTarget(liveScene, { x: x / side, y: y / side }));
    },
    onActivate: beginEdit,
    onUpdate: ({ x, y, changeX, changeY, numberOfPointers }) => {
      'worklet';
      const target = dragTarget.get();
      const placement = livePlacements.get().find(({ itemId }) => itemId === target?.itemId);
      if (target && placement) {
        const start = { x: (x - changeX) / side, y: (y - changeY) / side };
        const handle = numberOfPointers > 1 ? null : target.handle;
        applyTransform(getDragTransform(placement, handle, start, { x: x / side, y: y / side }));
      }
    },
    onDeactivate: endEdit,
  });

  const pinch = usePinchGesture({
    testID: 'canvas-pinch',
    onActivate: beginEdit,
    onUpdate: ({ scaleChange }) => {
      'worklet';
      applyTransform({ scale: scaleChange });
    },
    onDeactivate: endEdit,
  });

  const rotation = useRotationGesture({
    testID: 'canvas-rotation',
    onActivate: beginEdit,
    onUpdate: ({ rotationChange }) => {
      'worklet';
      applyTransform({ rotation: (rotationChange * 180) / Math.PI });
    },
    onDeactivate: endEdit,
  });

  return { gesture: useSimultaneousGestures(pan, pinch, rotation), livePlacements };
}
