import type { CategoryName, OccasionName } from './catalogue';
import type { Random } from './random';

export interface SampleContext {
  random: Random;
  today: string;
  categoryIds: Record<CategoryName, string>;
  occasionIds: Record<OccasionName, string>;
}

export function toTimestamp(date: string): string {
  return `${date}T12:00:00.000Z`;
}
