import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { GarmentIcon } from '../domain/garments';
import { getColour, RADIUS } from '../theme/tokens';
import { GarmentIllustration } from './garments/GarmentIllustration';

export function CategoryIcon({ icon }: { icon: GarmentIcon }): ReactElement {
  return (
    <Frame>
      <GarmentIllustration icon={icon} colour={null} />
    </Frame>
  );
}

const Frame = styled.View`
  width: 40px;
  height: 40px;
  padding: 5px;
  border-radius: ${RADIUS.field}px;
  background-color: ${getColour('photoBackground')};
`;
