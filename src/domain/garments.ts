import { foldText } from './text';

export const GARMENT_ICONS = [
  'tshirt',
  'shirt',
  'jumper',
  'trousers',
  'shorts',
  'skirt',
  'dress',
  'coat',
  'trainer',
  'boot',
  'bag',
  'hat',
  'scarf',
  'jewellery',
  'hanger',
] as const;

export type GarmentIcon = (typeof GARMENT_ICONS)[number];

export type GarmentRole =
  'top' | 'bottom' | 'onePiece' | 'outerwear' | 'footwear' | 'accessory' | 'other';

interface Garment {
  label: string;
  role: GarmentRole;
  /** Matches the folded category names that this icon represents. */
  namePattern?: RegExp;
}

export const GARMENTS: Record<GarmentIcon, Garment> = {
  tshirt: { label: 'T-shirt', role: 'top', namePattern: /\b(top|tee|t-?shirt|vest)s?\b/ },
  shirt: { label: 'Shirt', role: 'top', namePattern: /\b(shirt|blouse)s?\b/ },
  jumper: { label: 'Jumper', role: 'top', namePattern: /jumper|sweat|knit|hood|cardigan/ },
  trousers: { label: 'Trousers', role: 'bottom', namePattern: /bottom|trouser|jeans|pants/ },
  shorts: { label: 'Shorts', role: 'bottom', namePattern: /shorts/ },
  skirt: { label: 'Skirt', role: 'bottom', namePattern: /skirt/ },
  dress: { label: 'Dress', role: 'onePiece', namePattern: /\bdress(es)?$|gown|jumpsuit/ },
  coat: { label: 'Coat', role: 'outerwear', namePattern: /outerwear|coat|jacket|blazer/ },
  trainer: { label: 'Trainer', role: 'footwear', namePattern: /shoe|trainer|sneaker|sandal|foot/ },
  boot: { label: 'Boot', role: 'footwear', namePattern: /\bboots?\b/ },
  bag: { label: 'Bag', role: 'accessory', namePattern: /bags?\b|accessor|purse/ },
  hat: { label: 'Hat', role: 'accessory', namePattern: /\b(hat|cap|beanie)s?\b/ },
  scarf: { label: 'Scarf', role: 'accessory', namePattern: /scar(f|ves)/ },
  jewellery: { label: 'Jewellery', role: 'accessory', namePattern: /jewel|necklace|earring/ },
  hanger: { label: 'Hanger', role: 'other' },
};

/** Returns the icon that `categoryName` suggests, or the hanger. */
export function guessIcon(categoryName: string): GarmentIcon {
  const foldedName = foldText(categoryName);
  return GARMENT_ICONS.find((icon) => GARMENTS[icon].namePattern?.test(foldedName)) ?? 'hanger';
}
