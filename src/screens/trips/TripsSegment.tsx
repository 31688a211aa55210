import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Fill } from '../../components/layout';
import { Section } from '../../components/Section';
import { partitionTrips } from '../../domain/trips/trips';
import { useAppData } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';
import { FLOATING_BUTTON_CLEARANCE } from '../../theme/tokens';
import { TripCard } from './TripCard';

const CONTENT_STYLE = { paddingBottom: FLOATING_BUTTON_CLEARANCE };

export function TripsSegment(): ReactElement {
  const navigation = useAppNavigation();
  const trips = useAppData((data) => data.trips);
  const today = useToday();
  const { upcoming, past } = partitionTrips(trips, today);
  const addTrip = (): void => navigation.navigate('TripEditor');

  if (trips.length === 0) {
    return (
      <EmptyState
        icon="briefcase-outline"
        title="No trips yet"
        message="Give Cedar the dates and the weather. It plans an outfit for each day and writes your packing list."
      >
        <Button label="Plan a trip" onPress={addTrip} />
      </EmptyState>
    );
  }
  return (
    <Fill>
      <CardList
        data={[...upcoming, ...past]}
        initialNumToRender={4}
        contentContainerStyle={CONTENT_STYLE}
        renderItem={({ item: trip }) => {
          const card = <TripCard trip={trip} today={today} />;
          return trip === past[0] ? <Section title="Past trips">{card}</Section> : card;
        }}
      />
      <FloatingButton label="Add trip" onPress={addTrip} />
    </Fill>
  );
}
