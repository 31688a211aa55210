/** Says why the wardrobe yields no idea, or an idea without shoes. */
import type { AppData } from '../appData';
import { getItemRole } from '../categories';
import { GARMENTS, type GarmentRole } from '../garments';
import { getActiveItems } from '../items';
import type { Weather } from '../records';
import { suitsAnySeason, WEATHER_SEASONS } from '../weather';
import { listOpenBaseRoles, type Pool } from './outfitSearch';
import type { Piece } from './scoring';

export interface Shortage {
  title: string;
  message: string;
  /** The missing roles; empty when every role has items but they do not combine. */
  roles: GarmentRole[];
  /** The category to add an item to; undefined when no category has the missing role. */
  categoryId: string | undefined;
}

export const ROLE_NOUNS: Record<GarmentRole, string> = {
  top: 'a top',
  bottom: 'a bottom',
  onePiece: 'a dress',
  outerwear: 'a coat or jacket',
  footwear: 'shoes',
  accessory: 'an accessory',
  other: 'another piece',
};

function findCategoryId(data: AppData, role: GarmentRole): string | undefined {
  return data.categories.find(({ icon }) => GARMENTS[icon].role === role)?.id;
}

/** Returns why no item of `role` can be worn, or null when the wardrobe has no such item. */
function explainAbsence(data: AppData, role: GarmentRole, weather: Weather): string | null {
  const items = getActiveItems(data.items).filter(
    (item) => getItemRole(data.categories, item) === role,
  );
  if (items.length === 0) {
    return null;
  }
  const seasons = WEATHER_SEASONS[weather];
  return items.some((item) => suitsAnySeason(item, seasons))
    ? `Yours for ${weather} weather are in the laundry.`
    : `None of yours is marked for ${seasons.join(' or ')}.`;
}

export function describeShortage(
  data: AppData,
  pool: Pool,
  lockedPieces: readonly Piece[],
  weather: Weather,
): Shortage {
  const isAbsent = (role: GarmentRole): boolean => !pool.has(role);
  const baseRoleSets = listOpenBaseRoles(lockedPieces).map((roles) => roles.filter(isAbsent));
  const baseRoles = baseRoleSets.some((roles) => roles.length === 0) ? [] : baseRoleSets[0];
  const roles: GarmentRole[] =
    weather === 'cold' && isAbsent('outerwear') ? [...baseRoles, 'outerwear'] : baseRoles;
  if (roles.length === 0) {
    return {
      title: 'Nothing goes together yet',
      message: `The pieces for ${weather} weather share no season, or you chose not to pair them.`,
      roles,
      categoryId: undefined,
    };
  }
  const nouns = roles.map((role) => ROLE_NOUNS[role]);
  const nounList = [nouns.slice(0, -1).join(', '), nouns.at(-1)].filter(Boolean).join(' and ');
  const categoryId = findCategoryId(data, roles[0]);
  const requirement = `An idea needs a top and a bottom, or a dress${weather === 'cold' ? ", and outerwear when it\'s cold" : ''}.`;
  const categoryHint = categoryId ? '' : " A category's icon tells Cedar what it holds.";
  return {
    title: `You need ${nounList}`,
    message: explainAbsence(data, roles[0], weather) ?? requirement + categoryHint,
    roles,
    categoryId,
  };
}

export function describeMissingFootwear(data: AppData, pool: Pool, weather: Weather): string {
  if (pool.has('footwear')) {
    return 'None of your shoes go with this.';
  }
  const absence = explainAbsence(data, 'footwear', weather);
  return absence ? `No shoes this time. ${absence}` : 'Add shoes to see them in your ideas.';
}
