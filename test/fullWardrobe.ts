import type { AppData } from '../src/domain/appData';
import { listPhotoPaths } from '../src/domain/itemPhoto';
import {
  buildData,
  buildItem,
  buildOccasion,
  buildOutfit,
  buildTrip,
  buildWear,
  EARLIER,
} from './builders';

/** Returns a small wardrobe that has every collection, every field and every kind of photo. */
export function buildFullWardrobe(): AppData {
  const data = buildData({
    items: [
      buildItem({
        id: 'scarf',
        name: 'Écharpe (wool) 🧣',
        categoryId: 'accessories',
        colour: 'Red',
        notes: 'Hand wash, "cold"\nDry flat',
        photoUri: 'photos/scarf.jpg',
        thumbnailUri: 'photos/scarf-thumbnail.jpg',
        photoAspectRatio: 0.75,
        uncroppedUri: 'photos/scarf-uncropped.jpg',
        cutout: {
          uri: 'photos/scarf-cutout.webp',
          thumbnailUri: 'photos/scarf-cutout-thumbnail.webp',
          aspectRatio: 0.5,
          isSelected: true,
        },
        brand: 'Maison Été',
        size: 'One size',
        price: 1995,
        purchaseDate: '2025-11-30',
        seasons: ['autumn', 'winter'],
        tags: ['Gift'],
        location: 'Hall',
        isFavourite: true,
      }),
      buildItem({ id: 'tee', photoUri: 'photos/tee.jpg', isInLaundry: true }),
      buildItem({
        id: 'jeans',
        name: 'Jeans',
        categoryId: 'bottoms',
        archive: { reason: 'sold', date: '2026-12-01', salePrice: 1200 },
      }),
    ],
    occasions: [buildOccasion({ id: 'work' })],
    outfits: [
      buildOutfit({
        id: 'office',
        itemIds: ['scarf', 'tee', 'jeans'],
        occasionId: 'work',
        notes: 'With flat shoes',
        isFavourite: true,
        background: 'mint',
        placements: [{ itemId: 'tee', x: 0.4, y: 0.3, size: 0.5, rotation: 15, isFlipped: true }],
      }),
    ],
    trips: [
      buildTrip({
        id: 'lisbon',
        occasionIds: ['work'],
        extraItemIds: ['scarf'],
        packedItemIds: ['tee'],
        extras: [{ id: 'passport', text: 'Passport', isPacked: true }],
      }),
    ],
    wears: [
      buildWear({ id: 'worn', itemIds: ['scarf', 'tee'], outfitId: 'office', note: 'Rain' }),
      buildWear({
        id: 'planned',
        date: '2027-02-02',
        status: 'planned',
        itemIds: ['tee'],
        tripId: 'lisbon',
      }),
    ],
    pairingRules: [{ id: 'rule', itemIds: ['scarf', 'jeans'], createdAt: EARLIER }],
  });
  return { ...data, settings: { ...data.settings, startTab: 'outfits', currency: 'EUR' } };
}

/** Returns distinct bytes for each photo path of `data`. */
export function buildPhotoFiles(data: AppData): Record<string, Uint8Array> {
  const paths = data.items.flatMap(listPhotoPaths);
  return Object.fromEntries(
    paths.map((path) => [path, new Uint8Array(Buffer.from(`Pixels of ${path}`))]),
  );
}
