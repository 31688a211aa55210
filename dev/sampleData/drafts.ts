import type { ClothingItem, Outfit } from '../../src/domain/records';
import type { CategoryName, OccasionName } from './catalogue';

/** An omitted field is generated. */
export type ItemDraft = Partial<ClothingItem> & {
  name: string;
  categoryName: CategoryName;
  colour: string;
  isArchived?: boolean;
};

export type OutfitDraft = Partial<Outfit> & {
  name: string;
  occasionName: OccasionName;
  items: ClothingItem[];
};
