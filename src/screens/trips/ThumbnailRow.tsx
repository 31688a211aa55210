import type { ReactElement } from 'react';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { PlaceholderSquare } from '../../components/items/PlaceholderSquare';
import { Fill, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import type { ClothingItem } from '../../domain/records';

const CELL_COUNT = 4;

/** Returns "+N" for the items that do not fit, or null when all do. */
export function formatHiddenCount(items: ClothingItem[]): string | null {
  return items.length > CELL_COUNT ? `+${items.length - (CELL_COUNT - 1)}` : null;
}

/** Four equal cells. When `items` do not fit, the last cell shows "+N". */
export function ThumbnailRow({ items }: { items: ClothingItem[] }): ReactElement {
  const hiddenCount = formatHiddenCount(items);
  const shownCount = hiddenCount ? CELL_COUNT - 1 : items.length;
  return (
    <Row $gap={6} aria-hidden>
      {Array.from({ length: CELL_COUNT }, (_, index) => (
        <Fill key={index}>
          {index < shownCount && <ItemThumbnail item={items[index]} />}
          {index === shownCount && hiddenCount && (
            <PlaceholderSquare>
              <Text variant="section" colour="textMuted" maxFontSizeMultiplier={1.3}>
                {hiddenCount}
              </Text>
            </PlaceholderSquare>
          )}
        </Fill>
      ))}
    </Row>
  );
}
