import type { ReactElement } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import styled from 'styled-components/native';
import { StackHeader } from '../../components/headers';
import { IconButton } from '../../components/IconButton';
import { ItemImage } from '../../components/items/ItemImage';
import { Screen } from '../../components/Screen';
import { findById } from '../../domain/collections';
import { useAppData } from '../../hooks/useAppData';
import type { ScreenProps } from '../../navigation/routes';
import { getColour } from '../../theme/tokens';
import { DeletedRecordScreen } from '../shared/DeletedRecordScreen';
import { useZoom } from './useZoom';

const ZOOM_STEP = 1.6;

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const item = useAppData((data) => findById(data.items, route.params.itemId));
  const { gesture, zoomStyle, zoomBy } = useZoom();
  if (!item) {
    return <DeletedRecordScreen />;
  }
  return (
    <Screen
      header={
        <StackHeader title={item.name} onBack={navigation.goBack}>
          <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP)} />
          <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
        </StackHeader>
      }
    >
      <GestureDetector gesture={gesture}>
        <Stage collapsable={false}>
          <Picture accessible role="img" aria-label={`Photo of ${item.name}`} style={zoomStyle}>
            <ItemImage item={item} isFullSize />
          </Picture>
        </Stage>
      </GestureDetector>
    </Screen>
  );
}

const Stage = styled.View`
  flex: 1;
  overflow: hidden;
  padding: 8px;
  background-color: ${getColour('photoBackground')};
`;

const Picture = styled(Animated.View)`
  flex: 1;
`;
