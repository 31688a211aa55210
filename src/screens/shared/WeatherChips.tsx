import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/layout';
import { WEATHER_LABELS } from '../../domain/weather';
import { WEATHERS, type Weather } from '../../domain/records';

interface Props {
  value: Weather;
  onChange: (weather: Weather) => void;
  options?: readonly Weather[];
}

export function WeatherChips({ value, onChange, options = WEATHERS }: Props): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Weather" $wraps>
      {options.map((weather) => (
        <Chip
          key={weather}
          role="radio"
          label={WEATHER_LABELS[weather]}
          isSelected={weather === value}
          onPress={() => onChange(weather)}
        />
      ))}
    </Row>
  );
}
