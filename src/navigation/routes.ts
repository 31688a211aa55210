import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { BatchEntry } from '../domain/batchEntries';
import type { ItemForm } from '../domain/itemForm';

export type OutfitsSegment = 'saved' | 'today' | 'calendar' | 'trips';

export type TabParamList = {
  Wardrobe: undefined;
  Outfits: { segment?: OutfitsSegment } | undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ItemEditor:
    | { itemId?: string; categoryId?: string; recoveredForm?: ItemForm; pendingUris?: string[] }
    | undefined;
  BatchImport:
    { categoryId?: string; recoveredEntries?: BatchEntry[]; pendingUris?: string[] } | undefined;
  ItemDetail: { itemId: string };
  PhotoViewer: { itemId: string };
  ItemList: { title: string; itemIds: string[] };
  Archive: undefined;
  OutfitBuilder: { outfitId?: string; itemIds?: string[]; occasionId?: string } | undefined;
  OutfitDetail: { outfitId: string };
  OutfitCanvas: { outfitId: string };
  WearEditor: { date: string; entryId?: string; outfitId?: string; tripId?: string };
  Insights: undefined;
  StyleItem: { itemId: string };
  TripEditor: { tripId?: string } | undefined;
  TripDetail: { tripId: string };
  TripItems: { tripId: string };
  Categories: undefined;
  Labels: { kind: 'occasions' | 'tags' | 'location' };
  PairingRules: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type AppNavigation = NativeStackNavigationProp<StackParamList>;
