import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ClothingItem } from '../../domain/records';
import { IconCircle } from '../IconCircle';

/** The favourite, laundry and archive badges of an item. */
export function ItemStatusIcons({ item }: { item: ClothingItem }): ReactElement {
  return (
    <>
      {item.isFavourite && <FavouriteMark />}
      {item.isInLaundry && !item.archive && (
        <IconCircle icon="water" colour="primary" fill="surface" />
      )}
      {item.archive && <IconCircle icon="archive" colour="textMuted" fill="surface" />}
    </>
  );
}

export function FavouriteMark(): ReactElement {
  return <IconCircle icon="heart" colour="accent" fill="surface" />;
}

/** Positions badges in the top leading corner of a picture. */
export const StatusCorner = styled.View`
  position: absolute;
  top: 6px;
  left: 6px;
  flex-direction: row;
  gap: 3px;
`;
