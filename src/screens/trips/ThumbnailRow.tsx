import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { Fill, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import type { ClothingItem } from '../../domain/records';
import { getColour, RADIUS } from '../../theme/tokens';

const CELL_COUNT = 4;

/** Four equal cells. When `items` do not fit, the last cell shows "+N". */
export function ThumbnailRow({ items }: { items: ClothingItem[] }): ReactElement {
  const shownCount = items.length > CELL_COUNT ? CELL_COUNT - 1 : items.length;
  return (
    <Row $gap={6} aria-hidden>
      {Array.from({ length: CELL_COUNT }, (_, index) => (
        <Fill key={index}>
          {index < shownCount && <ItemThumbnail item={items[index]} />}
          {index === shownCount && items.length > shownCount && (
            <HiddenCount>
              <Text variant="section" colour="textMuted" maxFontSizeMultiplier={1.3}>
                +{items.length - shownCount}
              </Text>
            </HiddenCount>
          )}
        </Fill>
      ))}
    </Row>
  );
}

const HiddenCount = styled.View`
  width: 100%;
  aspect-ratio: 1;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.tile}px;
  background-color: ${getColour('surfaceMuted')};
`;
