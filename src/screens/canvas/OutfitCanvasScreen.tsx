import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useShallow } from 'zustand/react/shallow';
import { EditorHeader } from '../../components/headers';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { findById, resolveIds } from '../../domain/collections';
import { getOutfitBackground, updateOutfit } from '../../domain/outfits';
import type { Outfit } from '../../domain/records';
import { useAppData } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommit } from '../../hooks/useCommit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import type { ScreenProps } from '../../navigation/routes';
import { GUTTER, MAX_CONTENT_WIDTH } from '../../theme/tokens';
import { DeletedRecordScreen } from '../shared/DeletedRecordScreen';
import { CanvasToolbar } from './CanvasToolbar';
import { EditableCanvas } from './EditableCanvas';
import { PieceStrip } from './PieceStrip';
import { useArrangement } from './useArrangement';

export function OutfitCanvasScreen({ route }: ScreenProps<'OutfitCanvas'>): ReactElement {
  const outfit = useAppData((data) => findById(data.outfits, route.params.outfitId));
  return outfit ? <CanvasEditor outfit={outfit} /> : <DeletedRecordScreen />;
}

function CanvasEditor({ outfit }: { outfit: Outfit }): ReactElement {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const items = useAppData(useShallow((data) => resolveIds(data.items, outfit.itemIds)));
  const editor = useArrangement(outfit, items);
  const exit = useDiscardGuard(editor.isDirty);
  const windowWidth = useWindowDimensions().width;
  const [side, setSide] = useState(windowWidth - 2 * GUTTER);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const background = getOutfitBackground({ id: outfit.id, ...editor.arrangement });

  const handleSave = useExclusiveAction(async () => {
    if (
      await commit(
        (data, context) => updateOutfit(data, outfit.id, editor.arrangement, context),
        'Saved',
      )
    ) {
      exit(navigation.goBack);
    }
  });

  return (
    <Screen
      header={<EditorHeader title="Arrange" onCancel={navigation.goBack} onSave={handleSave} />}
    >
      <Stage
        testID="canvas-stage"
        onLayout={({ nativeEvent: { layout } }) => setSide(Math.min(layout.width, layout.height))}
      >
        <EditableCanvas
          items={items}
          background={background}
          placements={editor.placements}
          aspectRatios={editor.aspectRatios}
          selectedId={selectedId}
          side={side}
          onSelect={setSelectedId}
          onChange={editor.setPlacements}
        />
      </Stage>
      <HistoryRow $gap={0}>
        <IconButton
          icon="arrow-undo-outline"
          label="Undo"
          isDisabled={!editor.canUndo}
          onPress={editor.undo}
        />
        <PieceStrip items={items} selectedId={selectedId} onSelect={setSelectedId} />
        <IconButton
          icon="arrow-redo-outline"
          label="Redo"
          isDisabled={!editor.canRedo}
          onPress={editor.redo}
        />
      </HistoryRow>
      <CanvasToolbar
        editor={editor}
        background={background}
        selectedId={selectedId}
        onDeselect={() => setSelectedId(null)}
      />
    </Screen>
  );
}

const Stage = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  margin: 0 ${GUTTER}px;
  overflow: hidden;
`;

const HistoryRow = styled(Row)`
  align-self: center;
  justify-content: space-between;
  width: 100%;
  max-width: ${MAX_CONTENT_WIDTH}px;
  padding: 8px ${GUTTER}px 10px;
`;
