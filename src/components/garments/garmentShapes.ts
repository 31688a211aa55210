import type { GarmentIcon } from '../../domain/garments';
import { BAG, HANGER, HAT, JEWELLERY, SCARF } from './accessoryShapes';
import { DRESS, SHORTS, SKIRT, TROUSERS } from './bottomShapes';
import { BOOT, TRAINER } from './footwearShapes';
import { COAT, JUMPER, SHIRT, TSHIRT } from './topShapes';
import type { GarmentShape } from './types';

export const GARMENT_SHAPES: Record<GarmentIcon, GarmentShape> = {
  tshirt: TSHIRT,
  shirt: SHIRT,
  jumper: JUMPER,
  trousers: TROUSERS,
  shorts: SHORTS,
  skirt: SKIRT,
  dress: DRESS,
  coat: COAT,
  trainer: TRAINER,
  boot: BOOT,
  bag: BAG,
  hat: HAT,
  scarf: SCARF,
  jewellery: JEWELLERY,
  hanger: HANGER,
};

/** Returns width / height. */
export function getIllustrationAspectRatio(icon: GarmentIcon): number {
  const { width, height } = GARMENT_SHAPES[icon];
  return width / height;
}
