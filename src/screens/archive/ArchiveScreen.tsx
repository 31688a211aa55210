import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/headers';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { Card, Fill } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { TILE_MARGIN } from '../../components/tileFrames';
import { TileList } from '../../components/TileList';
import { getArchivedItems } from '../../domain/archive';
import { useAppData } from '../../hooks/useAppData';
import { useOpenItem } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { describeArchive } from './describeArchive';
import { PutBackButton } from './PutBackButton';

export function ArchiveScreen({ navigation }: ScreenProps<'Archive'>): ReactElement {
  const items = useAppData((data) => getArchivedItems(data.items));
  const formatters = useFormatters();
  const openItem = useOpenItem();
  return (
    <Screen header={<StackHeader title="Archive" onBack={navigation.goBack} />}>
      {items.length === 0 ? (
        <EmptyState
          icon="archive-outline"
          title="Nothing archived"
          message="When you sell, donate or wear out something, archive it from its page. It keeps its photo, outfits and history."
        />
      ) : (
        <TileList
          records={items}
          layout="cards"
          renderTile={(item) => (
            <Entry>
              <Fill>
                <ListRow
                  label={item.name}
                  detail={item.archive ? describeArchive(item.archive, formatters) : undefined}
                  leading={<ItemThumbnail item={item} size={56} />}
                  hasChevron={false}
                  onPress={() => openItem(item.id)}
                />
              </Fill>
              <PutBackButton itemId={item.id} isCompact />
            </Entry>
          )}
        />
      )}
    </Screen>
  );
}

const Entry = styled(Card)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  margin: 0 ${TILE_MARGIN}px 8px;
  padding: 2px 10px;
`;
