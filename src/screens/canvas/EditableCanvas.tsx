import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Canvas } from '../../components/outfits/Canvas';
import { resolveIds } from '../../domain/collections';
import { transformPiece } from '../../domain/flatLay/edits';
import type { CanvasBackground, ClothingItem } from '../../domain/records';
import { CanvasPiece } from './CanvasPiece';
import { SelectionBox } from './SelectionBox';
import { useCanvasGestures, type CanvasScene } from './useCanvasGestures';

interface Props extends CanvasScene {
  items: ClothingItem[];
  background: CanvasBackground;
}

export function EditableCanvas({ items, background, ...scene }: Props): ReactElement {
  const { placements, aspectRatios, selectedId, side, onSelect, onChange } = scene;
  const { gesture, livePlacements } = useCanvasGestures(scene);
  const backToFront = resolveIds(
    items,
    placements.map(({ itemId }) => itemId),
  );
  return (
    <GestureDetector gesture={gesture}>
      <Canvas collapsable={false} $background={background} style={{ width: side }}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={() => onSelect(null)}
        />
        {backToFront.map((item) => (
          <CanvasPiece
            key={item.id}
            item={item}
            aspectRatio={aspectRatios[item.id]}
            side={side}
            livePlacements={livePlacements}
            isSelected={item.id === selectedId}
            onSelect={() => onSelect(item.id)}
            onNudge={(transform) => onChange(transformPiece(placements, item.id, transform))}
          />
        ))}
        {selectedId !== null && (
          <SelectionBox
            key={selectedId}
            itemId={selectedId}
            aspectRatio={aspectRatios[selectedId]}
            side={side}
            livePlacements={livePlacements}
          />
        )}
      </Canvas>
    </GestureDetector>
  );
}
