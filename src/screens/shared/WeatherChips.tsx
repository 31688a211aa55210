import type { ReactElement } from 'react';
import { ChipGroup } from '../../components/ChipGroup';
import { WEATHERS, type Weather } from '../../domain/records';
import { WEATHER_LABELS } from '../../domain/weather';

interface Props {
  value: Weather;
  onChange: (weather: Weather) => void;
  options?: readonly Weather[];
}

export function WeatherChips({ value, onChange, options = WEATHERS }: Props): ReactElement {
  const chips = options.map((weather) => ({ value: weather, label: WEATHER_LABELS[weather] }));
  return <ChipGroup label="Weather" options={chips} value={value} onChange={onChange} />;
}
