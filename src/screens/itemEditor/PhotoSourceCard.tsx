import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import type { ItemAppearance } from '../../components/items/ItemImage';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { Card, Column, Row } from '../../components/layout';
import { ToolbarButton } from '../../components/ToolbarButton';
import { useIsNarrowWindow } from '../../components/windowSize';
import type { PhotoSources } from './usePhotoSources';

interface Props {
  appearance: ItemAppearance;
  sources: PhotoSources;
  /** Omit it for an existing item. */
  onAddSeveral?: () => void;
}

/** Offers each source of a photo in one tap, beside the icon that the item has without one. */
export function PhotoSourceCard({ appearance, sources, onAddSeveral }: Props): ReactElement {
  return (
    <Container>
      <ItemThumbnail item={appearance} size={useIsNarrowWindow() ? 64 : 104} />
      <Actions $gap={6}>
        <Button label="Take photo" icon="camera-outline" onPress={sources.takePhoto} />
        <Row $gap={0}>
          <ToolbarButton label="Gallery" icon="image-outline" onPress={sources.chooseFromGallery} />
          <ToolbarButton label="Paste" icon="clipboard-outline" onPress={sources.paste} />
          {onAddSeveral && (
            <ToolbarButton label="Add several" icon="images-outline" onPress={onAddSeveral} />
          )}
        </Row>
      </Actions>
    </Container>
  );
}

const Container = styled(Card)`
  flex-direction: row;
  align-items: center;
  padding: 12px;
`;

const Actions = styled(Column)`
  flex: 1;
`;
