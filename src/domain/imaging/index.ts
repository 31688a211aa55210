export { computeMask, MASK_SIZE } from './computeMask';
export { rankColours } from './rankColours';
export { CUTOUT_SIZE, renderCutout } from './renderCutout';
export { forEachRow, runTask, TaskCancelledError, type Task } from './task';
export { hasTransparency } from './transparency';
export type { BrushStroke, CropEdit, GarmentMask, Mask, RgbaImage } from './types';
