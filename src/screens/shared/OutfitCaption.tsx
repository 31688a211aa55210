import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Badge } from '../../components/Badge';
import { GridCaption } from '../../components/GridCaption';
import { FavouriteMark } from '../../components/items/ItemStatusIcons';
import { Fill, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { CardCaption, getNameLineCount } from '../../components/tileFrames';
import type { Layout, Outfit } from '../../domain/records';
import { joinParts } from '../../domain/text';

interface Props {
  outfit: Outfit;
  layout: Layout;
  summary: string;
  incompleteLabel: string | false;
  occasionName: string | undefined;
}

/** The text of an `OutfitTile`. */
export function OutfitCaption({
  outfit,
  layout,
  summary,
  incompleteLabel,
  occasionName,
}: Props): ReactElement {
  if (layout === 'grid') {
    return (
      <GridCaption
        title={outfit.name}
        detail={joinParts([incompleteLabel, occasionName], ' · ')}
        detailColour={incompleteLabel ? 'warning' : undefined}
      />
    );
  }
  const isCard = layout === 'cards';
  const Container = isCard ? CardCaption : RowCaption;
  return (
    <Container>
      <Fill>
        <Text
          variant={isCard ? 'section' : 'bodyStrong'}
          numberOfLines={isCard ? 2 : getNameLineCount()}
        >
          {outfit.name}
        </Text>
        {isCard && (
          <Text variant="detail" colour="textMuted">
            {summary}
          </Text>
        )}
      </Fill>
      {outfit.isFavourite && <FavouriteMark />}
      <Badges>
        {incompleteLabel && <Badge label={incompleteLabel} colour="warning" />}
        {occasionName && <Badge label={occasionName} />}
      </Badges>
    </Container>
  );
}

const RowCaption = styled(Row)`
  flex: 1;
`;

const Badges = styled.View`
  align-items: flex-end;
  max-width: 50%;
`;
