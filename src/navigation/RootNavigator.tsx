import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

type LazyRouteName = Exclude<keyof StackParamList, 'Tabs'>;

const Stack = createNativeStackNavigator<StackParamList>();

/** Each module is evaluated when its screen first opens, not at launch. */
const SCREEN_LOADERS: Record<LazyRouteName, () => ComponentType> = {
  ItemEditor: () => require('../screens/itemEditor/ItemEditorScreen').ItemEditorScreen,
  BatchImport: () => require('../screens/batchImport/BatchImportScreen').BatchImportScreen,
  ItemDetail: () => require('../screens/itemDetail/ItemDetailScreen').ItemDetailScreen,
  PhotoViewer: () => require('../screens/itemDetail/PhotoViewerScreen').PhotoViewerScreen,
  ItemList: () => require('../screens/wardrobe/ItemListScreen').ItemListScreen,
  Archive: () => require('../screens/archive/ArchiveScreen').ArchiveScreen,
  OutfitBuilder: () => require('../screens/outfitBuilder/OutfitBuilderScreen').OutfitBuilderScreen,
  OutfitDetail: () => require('../screens/outfitDetail/OutfitDetailScreen').OutfitDetailScreen,
  OutfitCanvas: () => require('../screens/canvas/OutfitCanvasScreen').OutfitCanvasScreen,
  WearEditor: () => require('../screens/calendar/WearEditorScreen').WearEditorScreen,
  Insights: () => require('../screens/insights/InsightsScreen').InsightsScreen,
  StyleItem: () => require('../screens/today/StyleItemScreen').StyleItemScreen,
  TripEditor: () => require('../screens/trips/TripEditorScreen').TripEditorScreen,
  TripDetail: () => require('../screens/trips/TripDetailScreen').TripDetailScreen,
  TripItems: () => require('../screens/trips/TripItemsScreen').TripItemsScreen,
  Categories: () => require('../screens/settings/CategoriesScreen').CategoriesScreen,
  Labels: () => require('../screens/settings/LabelsScreen').LabelsScreen,
  PairingRules: () => require('../screens/today/PairingRulesScreen').PairingRulesScreen,
};

const ROUTE_NAMES = Object.keys(SCREEN_LOADERS) as LazyRouteName[];

/** On these screens a drag edits, so it must not also swipe back. */
const DRAG_ROUTE_NAMES: LazyRouteName[] = ['OutfitCanvas', 'PhotoViewer'];

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {ROUTE_NAMES.map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={SCREEN_LOADERS[name]}
          options={{ gestureEnabled: !DRAG_ROUTE_NAMES.includes(name) }}
        />
      ))}
    </Stack.Navigator>
  );
}
