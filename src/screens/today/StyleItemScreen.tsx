import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/headers';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { findById } from '../../domain/collections';
import type { ClothingItem } from '../../domain/records';
import { listSuitableWeathers } from '../../domain/weather';
import { useAppData } from '../../hooks/useAppData';
import { useUpdateItems } from '../../hooks/useUpdateItems';
import type { ScreenProps } from '../../navigation/routes';
import { DeletedRecordScreen } from '../shared/DeletedRecordScreen';
import { IdeaPanel } from './IdeaPanel';

export function StyleItemScreen({ navigation, route }: ScreenProps<'StyleItem'>): ReactElement {
  const item = useAppData((data) => findById(data.items, route.params.itemId));
  if (!item) {
    return <DeletedRecordScreen />;
  }
  return (
    <Screen header={<StackHeader title="Style this" onBack={navigation.goBack} />}>
      <StyleItemBody item={item} />
    </Screen>
  );
}

function StyleItemBody({ item }: { item: ClothingItem }): ReactElement {
  const updateItems = useUpdateItems();
  const [chosenWeather, setChosenWeather] = useState(useAppData((data) => data.settings.weather));
  const weatherOptions = listSuitableWeathers(item);

  if (item.archive) {
    return (
      <EmptyState
        icon="archive-outline"
        title={`${item.name} is archived`}
        message="Ideas use only the clothes in your wardrobe. Put it back to style it."
      />
    );
  }
  if (item.isInLaundry) {
    return (
      <EmptyState
        icon="water-outline"
        title={`${item.name} is in the laundry`}
        message="Ideas use only what you can wear now."
      >
        <Button
          label="Mark as clean"
          onPress={() => void updateItems([item.id], { isInLaundry: false })}
        />
      </EmptyState>
    );
  }
  return (
    <ScrollBody>
      <IdeaPanel
        key={item.id}
        title={`With ${item.name}`}
        weather={weatherOptions.includes(chosenWeather) ? chosenWeather : weatherOptions[0]}
        weatherOptions={weatherOptions}
        onWeatherChange={setChosenWeather}
        anchorId={item.id}
      />
    </ScrollBody>
  );
}
