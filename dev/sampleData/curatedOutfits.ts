import type { ClothingItem } from '../../src/domain/records';
import type { OutfitDraft } from './drafts';

const CURATED_OUTFITS: (Omit<OutfitDraft, 'items'> & { itemNames: string[] })[] = [
  {
    name: 'Office Monday',
    occasionName: 'Work',
    itemNames: ['Trench coat', 'Oxford shirt', 'Straight jeans', 'Chelsea boots'],
    background: 'sand',
    isFavourite: true,
    notes: 'Roll the sleeves twice and leave the coat open. Good for days with a lot of walking.',
  },
  {
    name: 'Saturday market',
    occasionName: 'Weekend',
    itemNames: ['Cable jumper', 'Light jeans', 'Court trainers', 'Leather satchel'],
    background: 'sky',
    isFavourite: true,
  },
  {
    name: 'Theatre evening',
    occasionName: 'Dinner',
    itemNames: ['Velvet dress', 'Ankle boots', 'Evening bag'],
    background: 'rose',
    notes: 'Add the gold earrings.',
  },
  {
    name: 'Cold commute',
    occasionName: 'Work',
    itemNames: ['Wool coat', 'Aran jumper', 'Wool trousers', 'Ankle boots', 'Wool scarf'],
    background: 'mint',
  },
  {
    name: 'Gallery visit',
    occasionName: 'Weekend',
    itemNames: ['Cashmere knit', 'Pleated skirt', 'Court trainers'],
    background: 'lilac',
  },
  {
    name: 'City break',
    occasionName: 'Travel',
    itemNames: ['Weekend tee', 'Chinos', 'Court trainers', 'Leather satchel'],
    background: 'sand',
  },
  {
    name: 'Client meeting',
    occasionName: 'Work',
    itemNames: ['Silk blouse', 'Black trousers', 'Ankle boots', 'Evening bag'],
    background: 'sky',
  },
  {
    name: 'Garden party',
    occasionName: 'Party',
    itemNames: ['Tea dress', 'Canvas pumps', 'Panama hat', 'Canvas bag'],
    background: 'rose',
  },
  {
    name: 'Sunday walk',
    occasionName: 'Weekend',
    itemNames: ['Rain mac', 'Lambswool knit', 'Cord trousers', 'Suede trainers'],
    background: 'sand',
  },
  {
    name: 'Early train',
    occasionName: 'Travel',
    itemNames: ['White tee', 'Light jeans', 'Canvas pumps', 'Canvas bag'],
    background: 'mint',
  },
  {
    name: 'Studio day',
    occasionName: 'Work',
    itemNames: ['Merino crew', 'Chinos', 'Ankle boots'],
    background: 'lilac',
  },
  {
    name: 'Family lunch',
    occasionName: 'Dinner',
    itemNames: ['Linen shirt', 'Midi skirt', 'Canvas pumps'],
    background: 'sky',
  },
];

/** `items` are the records made from `CURATED_ITEMS`. */
export function listCuratedOutfits(items: ClothingItem[]): OutfitDraft[] {
  return CURATED_OUTFITS.map(({ itemNames, ...fields }) => ({
    ...fields,
    items: itemNames.flatMap((itemName) => items.filter(({ name }) => name === itemName)),
  }));
}
