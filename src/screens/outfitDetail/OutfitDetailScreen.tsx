import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Deferred } from '../../components/Deferred';
import { FactList } from '../../components/FactList';
import { useHeaderTitle } from '../../components/HeroFrame';
import { Column, Row } from '../../components/layout';
import { NotesCard } from '../../components/NotesCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { findById, resolveIds } from '../../domain/collections';
import { describeUnavailableItems } from '../../domain/items';
import { MIN_OUTFIT_ITEMS } from '../../domain/limits';
import { isIncomplete } from '../../domain/outfits';
import { formatCount } from '../../domain/text';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { OutfitWearFigures } from '../calendar/OutfitWearFigures';
import { WearTodayButton } from '../calendar/WearTodayButton';
import { DeletedRecordScreen } from '../shared/DeletedRecordScreen';
import { OutfitReplacements } from '../today/OutfitReplacements';
import { OutfitDetailHeader } from './OutfitDetailHeader';
import { OutfitItems } from './OutfitItems';
import { OutfitPicture } from './OutfitPicture';

export function OutfitDetailScreen({ route }: ScreenProps<'OutfitDetail'>): ReactElement {
  const outfit = useAppData((data) => findById(data.outfits, route.params.outfitId));
  const occasionName = useAppData((data) => findById(data.occasions, outfit?.occasionId)?.name);
  const allItems = useAppData((data) => data.items);
  const { formatTimestamp } = useFormatters();
  const { showsTitle, onScroll } = useHeaderTitle();
  if (!outfit) {
    return <DeletedRecordScreen />;
  }
  const items = resolveIds(allItems, outfit.itemIds);
  const isOutfitIncomplete = isIncomplete(outfit, allItems);
  const unavailableLines = describeUnavailableItems(items);
  return (
    <Screen
      header={
        <OutfitDetailHeader
          outfit={outfit}
          isIncomplete={isOutfitIncomplete}
          showsTitle={showsTitle}
        />
      }
      footer={items.length > 0 && <WearTodayButton itemIds={outfit.itemIds} outfitId={outfit.id} />}
    >
      <ScrollBody onScroll={onScroll}>
        {items.length > 0 && <OutfitPicture outfit={outfit} items={items} />}
        <Column $gap={4}>
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.5}>
            {outfit.name}
          </Text>
          <Row $wraps>
            {isOutfitIncomplete && <Badge label="Incomplete" colour="warning" />}
            {occasionName && <Badge label={occasionName} />}
            <Text colour="textMuted">{formatCount(items.length, 'item')}</Text>
          </Row>
        </Column>
        {isOutfitIncomplete && (
          <Notice
            icon="alert-circle-outline"
            colour="warning"
            message={`An outfit needs at least ${MIN_OUTFIT_ITEMS} items. Edit it to add more.`}
          />
        )}
        {unavailableLines.length > 0 && (
          <Notice
            icon="alert-circle-outline"
            colour="warning"
            message={unavailableLines.join('\n')}
          />
        )}
        <Deferred>
          <OutfitReplacements outfit={outfit} />
          <OutfitWearFigures outfit={outfit} />
          <NotesCard notes={outfit.notes} />
          <OutfitItems items={items} />
          <FactList
            facts={{
              Created: formatTimestamp(outfit.createdAt),
              Updated: formatTimestamp(outfit.updatedAt),
            }}
          />
        </Deferred>
      </ScrollBody>
    </Screen>
  );
}
