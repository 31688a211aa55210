import type { ReactElement } from 'react';
import { FigureRow } from '../../components/FigureRow';
import type { Outfit } from '../../domain/records';
import { indexWearDatesByOutfit } from '../../domain/wearHistory';
import { useAppData } from '../../hooks/useAppData';
import { useToday } from '../../hooks/useToday';
import { buildWearFigures } from './wearFigures';

export function OutfitWearFigures({ outfit }: { outfit: Outfit }): ReactElement {
  const today = useToday();
  const wearDates = useAppData(({ wears }) => indexWearDatesByOutfit(wears).get(outfit.id)) ?? [];
  return <FigureRow figures={buildWearFigures(wearDates, today)} />;
}
