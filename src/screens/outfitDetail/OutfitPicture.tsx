import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Chip } from '../../components/Chip';
import { HeroFrame } from '../../components/HeroFrame';
import { Row } from '../../components/layout';
import { Canvas } from '../../components/outfits/Canvas';
import { FlatLay } from '../../components/outfits/FlatLay';
import { getOutfitBackground } from '../../domain/outfits';
import type { ClothingItem, Outfit } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ImageExporter } from '../canvas/ImageExporter';

interface Props {
  outfit: Outfit;
  items: ClothingItem[];
}

export function OutfitPicture({ outfit, items }: Props): ReactElement {
  const navigation = useAppNavigation();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <HeroFrame>
      <Canvas
        accessible
        role="img"
        aria-label={`Flat lay of ${outfit.name}`}
        $background={getOutfitBackground(outfit)}
      >
        <FlatLay items={items} placements={outfit.placements} isFullSize />
      </Canvas>
      <Actions $wraps>
        <Chip
          icon="move-outline"
          label="Arrange"
          onPress={() => navigation.navigate('OutfitCanvas', { outfitId: outfit.id })}
        />
        <Chip
          icon="download-outline"
          label={isExporting ? 'Saving…' : 'Save as image'}
          onPress={() => setIsExporting(true)}
        />
      </Actions>
      {isExporting && (
        <ImageExporter outfit={outfit} items={items} onFinish={() => setIsExporting(false)} />
      )}
    </HeroFrame>
  );
}

const Actions = styled(Row)`
  justify-content: center;
  margin: 6px 0 -8px;
`;
