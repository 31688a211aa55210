import { updateSettings } from '../src/domain/appData';
import { buildData, buildItem, buildOccasion, buildOutfit } from './builders';
import { renderApp } from './renderApp';

export const tee = buildItem({ name: 'White tee' });
export const shirt = buildItem({ name: 'Linen shirt' });
export const jeans = buildItem({ name: 'Jeans', categoryId: 'bottoms' });
export const work = buildOccasion({ name: 'Work' });
const itemIds = [tee.id, jeans.id];
export const data = buildData({
  items: [tee, shirt, jeans],
  occasions: [work],
  outfits: [
    buildOutfit({ name: 'Look 2', itemIds, occasionId: work.id }),
    buildOutfit({ name: 'Look 10', itemIds, updatedAt: '2026-12-01T12:00:00.000Z' }),
  ],
});

export function openOutfits(wardrobe = data) {
  return renderApp({ data: updateSettings(wardrobe, { startTab: 'outfits' }) });
}
