/** The vocabulary of the sample wardrobes. The brands are invented. */
import type { ColourName } from '../../src/domain/colours';
import type { Season } from '../../src/domain/records';

export const COLD_SEASONS: Season[] = ['autumn', 'winter'];
const COOL_SEASONS: Season[] = ['spring', 'autumn', 'winter'];
export const WARM_SEASONS: Season[] = ['spring', 'summer'];

export interface CategoryTemplate {
  /** Relative number of items in a generated wardrobe. */
  weight: number;
  /** In whole currency units. */
  typicalPrice: number;
  sizes: string[];
  seasons: Season[];
  itemNames: string[];
}

const LETTER_SIZES = ['S', 'M', 'M', 'L'];
const NUMBER_SIZES = ['10', '12'];
const SHOE_SIZES = ['UK 6', 'UK 6.5'];

/** In display order. */
export const CATEGORY_TEMPLATES = {
  Tops: {
    weight: 7,
    typicalPrice: 24,
    sizes: LETTER_SIZES,
    seasons: [],
    itemNames: ['Crew tee', 'Boxy tee', 'Ribbed tee', 'Slub tee', 'Running tee', 'Jersey top'],
  },
  Shirts: {
    weight: 4,
    typicalPrice: 55,
    sizes: LETTER_SIZES,
    seasons: [],
    itemNames: ['Oxford shirt', 'Linen shirt', 'Poplin shirt', 'Silk blouse', 'Cord shirt'],
  },
  Knitwear: {
    weight: 4,
    typicalPrice: 80,
    sizes: LETTER_SIZES,
    seasons: COOL_SEASONS,
    itemNames: ['Cable jumper', 'Merino crew', 'Cashmere knit', 'Lambswool knit', 'Aran jumper'],
  },
  Bottoms: {
    weight: 5,
    typicalPrice: 70,
    sizes: NUMBER_SIZES,
    seasons: [],
    itemNames: ['Straight jeans', 'Slim jeans', 'Chinos', 'Wool trousers', 'Cord trousers'],
  },
  Skirts: {
    weight: 2,
    typicalPrice: 55,
    sizes: NUMBER_SIZES,
    seasons: [],
    itemNames: ['Pleated skirt', 'Midi skirt', 'Satin skirt', 'A-line skirt'],
  },
  Dresses: {
    weight: 3,
    typicalPrice: 95,
    sizes: NUMBER_SIZES,
    seasons: WARM_SEASONS,
    itemNames: ['Tea dress', 'Wrap dress', 'Linen dress', 'Sundress', 'Midi dress'],
  },
  Outerwear: {
    weight: 2,
    typicalPrice: 170,
    sizes: LETTER_SIZES,
    seasons: COOL_SEASONS,
    itemNames: ['Trench coat', 'Wool coat', 'Rain mac', 'Belted coat', 'Pea coat'],
  },
  Shoes: {
    weight: 3,
    typicalPrice: 75,
    sizes: SHOE_SIZES,
    seasons: [],
    itemNames: ['Court trainers', 'Suede trainers', 'Canvas pumps', 'Running shoes'],
  },
  Boots: {
    weight: 1,
    typicalPrice: 140,
    sizes: SHOE_SIZES,
    seasons: COOL_SEASONS,
    itemNames: ['Chelsea boots', 'Ankle boots', 'Suede boots'],
  },
  Accessories: {
    weight: 2,
    typicalPrice: 110,
    sizes: [],
    seasons: [],
    itemNames: ['Leather satchel', 'Work bag', 'Evening bag', 'Canvas bag'],
  },
  Scarves: {
    weight: 1,
    typicalPrice: 38,
    sizes: [],
    seasons: COLD_SEASONS,
    itemNames: ['Wool scarf', 'Cashmere scarf', 'Mohair scarf'],
  },
  Hats: {
    weight: 1,
    typicalPrice: 35,
    sizes: [],
    seasons: [],
    itemNames: ['Fedora', 'Panama hat', 'Felt hat'],
  },
} satisfies Record<string, CategoryTemplate>;

export type CategoryName = keyof typeof CATEGORY_TEMPLATES;

export const CATEGORY_NAMES = Object.keys(CATEGORY_TEMPLATES) as CategoryName[];

export const NEUTRAL_COLOURS: ColourName[] = ['Black', 'White', 'Grey', 'Beige', 'Brown', 'Navy'];
export const BRANDS = ['Alder & Finch', 'Northfield', 'Marlowe', 'Atelier Brume', 'Kestrel', 'Oda'];
export const TAGS = ['Everyday', 'Smart', 'Vintage', 'Hand wash', 'Second-hand', 'Gift'];
export const LOCATIONS = ['Bedroom wardrobe', 'Chest of drawers', 'Hallway', 'Loft box'];
export const OCCASION_NAMES = ['Work', 'Weekend', 'Dinner', 'Travel', 'Party'] as const;

export type OccasionName = (typeof OCCASION_NAMES)[number];

export const OUTFIT_NAMES: Record<OccasionName, string[]> = {
  Work: ['Office Monday', 'Client meeting', 'Casual Friday', 'Studio day', 'Presentation'],
  Weekend: ['Saturday market', 'Sunday walk', 'Gallery visit', 'Brunch', 'Café morning'],
  Dinner: ['Date night', 'Supper club', 'Family lunch', 'Theatre evening'],
  Travel: ['Early train', 'City break', 'Long flight', 'Seaside day'],
  Party: ['Birthday drinks', 'Garden party', 'Wedding guest', 'Housewarming'],
};

export const WEAR_NOTES = ['Lunch with Maya', 'Warm enough all day', 'Team day', 'Rain later on'];
