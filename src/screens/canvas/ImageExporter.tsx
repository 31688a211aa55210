import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, View, type HostInstance } from 'react-native';
import { FlatLay } from '../../components/outfits/FlatLay';
import { getDisplayedPhoto } from '../../domain/itemPhoto';
import { getOutfitBackground } from '../../domain/outfits';
import type { ClothingItem, Outfit } from '../../domain/records';
import { useWriteFeedback } from '../../hooks/useCommit';
import { useServices } from '../../hooks/useServices';
import { PALETTES } from '../../theme/palettes';

interface Props {
  outfit: Outfit;
  items: ClothingItem[];
  onFinish: () => void;
}

const IMAGE_SIDE_PIXELS = 2048;
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%\s.]+/g;

function createFileName(outfitName: string): string {
  return `${outfitName.replace(RESERVED_FILE_NAME_CHARACTERS, ' ').trim() || 'Outfit'}.png`;
}

/** Draws the flat lay off screen at its output size, and saves it once every photo has loaded. */
export function ImageExporter({ outfit, items, onFinish }: Props): ReactElement {
  const { viewCapture, documents, files } = useServices();
  const reportResult = useWriteFeedback();
  const viewRef = useRef<HostInstance>(null);
  const [loadedCount, setLoadedCount] = useState(0);
  const photoPaths = items.flatMap((item) => getDisplayedPhoto(item)?.uri ?? []);
  const isReady = loadedCount >= photoPaths.filter(files.hasFile).length;
  const side = IMAGE_SIDE_PIXELS / PixelRatio.get();

  const saveImage = useEffectEvent(async () => {
    try {
      const bytes = await viewCapture.capturePng(viewRef, IMAGE_SIDE_PIXELS);
      if (await documents.saveFile(createFileName(outfit.name), 'image/png', bytes)) {
        reportResult({ ok: true }, 'Image saved');
      }
    } catch (error) {
      reportResult({ ok: false, error });
    }
    onFinish();
  });

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const frame = requestAnimationFrame(() => void saveImage());
    return () => cancelAnimationFrame(frame);
  }, [isReady]);

  const backgroundColor = PALETTES.cedar.light.canvas[getOutfitBackground(outfit)];
  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={{ position: 'absolute', top: -2 * side, left: -2 * side }}
    >
      <View
        ref={viewRef}
        collapsable={false}
        style={{ width: side, height: side, overflow: 'hidden', backgroundColor }}
      >
        <FlatLay
          items={items}
          placements={outfit.placements}
          isFullSize
          onPhotoLoadEnd={() => setLoadedCount((count) => count + 1)}
        />
      </View>
    </View>
  );
}
