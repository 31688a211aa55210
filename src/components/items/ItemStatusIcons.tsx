import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ClothingItem } from '../../domain/records';
import { getColour, RADIUS } from '../../theme/tokens';
import { Icon } from '../Icon';

/** The favourite, laundry and archive badges of an item. */
export function ItemStatusIcons({ item }: { item: ClothingItem }): ReactElement {
  return (
    <>
      {item.isFavourite && <FavouriteMark />}
      {item.isInLaundry && !item.archive && (
        <StatusCircle>
          <Icon name="water" size={13} colour="primary" />
        </StatusCircle>
      )}
      {item.archive && (
        <StatusCircle>
          <Icon name="archive" size={13} colour="textMuted" />
        </StatusCircle>
      )}
    </>
  );
}

export function FavouriteMark(): ReactElement {
  return (
    <StatusCircle>
      <Icon name="heart" size={13} colour="accent" />
    </StatusCircle>
  );
}

export const StatusCircle = styled.View`
  width: 24px;
  height: 24px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.full}px;
  background-color: ${getColour('surface')};
`;

/** Positions badges in the top leading corner of a picture. */
export const StatusCorner = styled.View`
  position: absolute;
  top: 6px;
  left: 6px;
  flex-direction: row;
  gap: 3px;
`;
