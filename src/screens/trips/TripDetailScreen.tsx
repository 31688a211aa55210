import { useState, type ReactElement } from 'react';
import { StackHeader } from '../../components/headers';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentBar } from '../../components/SegmentBar';
import { findById } from '../../domain/collections';
import { useAppData } from '../../hooks/useAppData';
import type { ScreenProps } from '../../navigation/routes';
import { DeletedRecordScreen } from '../shared/DeletedRecordScreen';
import { TripChecklist } from './TripChecklist';
import { TripDays } from './TripDays';
import { TripMenu } from './TripMenu';

const VIEW_OPTIONS = [
  { value: 'days', label: 'Days' },
  { value: 'checklist', label: 'Checklist' },
] as const;

export function TripDetailScreen({ navigation, route }: ScreenProps<'TripDetail'>): ReactElement {
  const { tripId } = route.params;
  const trip = useAppData((data) => findById(data.trips, tripId));
  const [view, setView] = useState<'days' | 'checklist'>('days');

  if (!trip) {
    return <DeletedRecordScreen />;
  }
  return (
    <Screen
      header={
        <StackHeader
          title={view === 'checklist' ? trip.name : undefined}
          onBack={navigation.goBack}
        >
          <IconButton
            icon="create-outline"
            label="Edit"
            onPress={() => navigation.navigate('TripEditor', { tripId })}
          />
          <TripMenu trip={trip} />
        </StackHeader>
      }
    >
      <SegmentBar isCentred label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      {view === 'days' ? <TripDays trip={trip} /> : <TripChecklist trip={trip} />}
    </Screen>
  );
}
