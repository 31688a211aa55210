import type { IconName } from '../../components/Icon';
import type { Transform } from '../../domain/flatLay/edits';

interface Nudge {
  label: string;
  icon: IconName;
  /** Ionicons has only a clockwise arrow. */
  isIconMirrored?: boolean;
  transform: Transform;
}

const MOVE_STEP = 0.04;
const SCALE_STEP = 1.12;
const ROTATION_STEP = 15;

/** One step of each gesture, for buttons and accessibility actions. */
export const NUDGES: Nudge[] = [
  { label: 'Smaller', icon: 'remove', transform: { scale: 1 / SCALE_STEP } },
  { label: 'Larger', icon: 'add', transform: { scale: SCALE_STEP } },
  { label: 'Move left', icon: 'arrow-back', transform: { x: -MOVE_STEP } },
  { label: 'Move right', icon: 'arrow-forward', transform: { x: MOVE_STEP } },
  { label: 'Move up', icon: 'arrow-up', transform: { y: -MOVE_STEP } },
  { label: 'Move down', icon: 'arrow-down', transform: { y: MOVE_STEP } },
  {
    label: 'Rotate left',
    icon: 'refresh',
    isIconMirrored: true,
    transform: { rotation: -ROTATION_STEP },
  },
  { label: 'Rotate right', icon: 'refresh', transform: { rotation: ROTATION_STEP } },
];
