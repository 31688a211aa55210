import type { ReactElement } from 'react';
import { Deferred } from '../../components/Deferred';
import { HeroFrame, useHeaderTitle } from '../../components/HeroFrame';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { NotesCard } from '../../components/NotesCard';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Touchable } from '../../components/Touchable';
import { findById } from '../../domain/collections';
import { useAppData } from '../../hooks/useAppData';
import type { ScreenProps } from '../../navigation/routes';
import { PutBackButton } from '../archive/PutBackButton';
import { ItemWearFigures } from '../calendar/ItemWearFigures';
import { ItemWearHistory } from '../calendar/ItemWearHistory';
import { WearTodayButton } from '../calendar/WearTodayButton';
import { DeletedRecordScreen } from '../shared/DeletedRecordScreen';
import { ItemDetailHeader } from './ItemDetailHeader';
import { ItemFacts } from './ItemFacts';
import { ItemOutfits } from './ItemOutfits';
import { ItemSummary } from './ItemSummary';

export function ItemDetailScreen({ navigation, route }: ScreenProps<'ItemDetail'>): ReactElement {
  const item = useAppData((data) => findById(data.items, route.params.itemId));
  const { showsTitle, onScroll } = useHeaderTitle();
  if (!item) {
    return <DeletedRecordScreen />;
  }
  const picture = <ItemThumbnail item={item} isFullSize />;
  return (
    <Screen
      header={<ItemDetailHeader item={item} showsTitle={showsTitle} />}
      footer={
        item.archive ? <PutBackButton itemId={item.id} /> : <WearTodayButton itemIds={[item.id]} />
      }
    >
      <ScrollBody onScroll={onScroll}>
        <HeroFrame>
          {item.photoUri === null ? (
            picture
          ) : (
            <Touchable
              aria-label="View photo"
              onPress={() => navigation.navigate('PhotoViewer', { itemId: item.id })}
            >
              {picture}
            </Touchable>
          )}
        </HeroFrame>
        <ItemSummary item={item} />
        <ItemWearFigures item={item} />
        <Deferred>
          <ItemOutfits item={item} />
          <NotesCard notes={item.notes} />
          <ItemFacts item={item} />
          <ItemWearHistory item={item} />
        </Deferred>
      </ScrollBody>
    </Screen>
  );
}
