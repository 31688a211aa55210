import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { createElement, type ComponentType, type ReactElement } from 'react';
import { TabHeader } from '../../components/headers';
import { LayoutToggle } from '../../components/LayoutToggle';
import { Screen } from '../../components/Screen';
import { SegmentBar } from '../../components/SegmentBar';
import type { SegmentOption } from '../../components/SegmentedControl';
import { useAppData } from '../../hooks/useAppData';
import { useUpdateSettings } from '../../hooks/useCommit';
import type { OutfitsSegment, TabParamList } from '../../navigation/routes';
import { SavedOutfits } from './SavedOutfits';

const SEGMENTS: SegmentOption<OutfitsSegment>[] = [
  { value: 'saved', label: 'Saved' },
  { value: 'today', label: 'Today' },
  { value: 'calendar', label: 'Calendar' },
  { value: 'trips', label: 'Trips' },
];

/** Each module is evaluated when its segment first opens. */
const SEGMENT_LOADERS: Record<OutfitsSegment, () => ComponentType> = {
  saved: () => SavedOutfits,
  today: () => require('../today/TodaySegment').TodaySegment,
  calendar: () => require('../calendar/CalendarSegment').CalendarSegment,
  trips: () => require('../trips/TripsSegment').TripsSegment,
};

export function OutfitsScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Outfits'>): ReactElement {
  const segment = route.params?.segment ?? 'saved';
  const isSavedSegment = segment === 'saved';
  const outfitCount = useAppData((data) => data.outfits.length);
  const layout = useAppData((data) => data.settings.outfitLayout);
  const updateSettings = useUpdateSettings();
  return (
    <Screen
      omitsBottomInset
      header={
        <TabHeader title="Outfits" count={isSavedSegment ? outfitCount : undefined}>
          {isSavedSegment && (
            <LayoutToggle
              layout={layout}
              onChange={(outfitLayout) => updateSettings({ outfitLayout })}
            />
          )}
        </TabHeader>
      }
    >
      <SegmentBar
        label="Section"
        options={SEGMENTS}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
      />
      {createElement(SEGMENT_LOADERS[segment]())}
    </Screen>
  );
}
