import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { ColourDot } from '../../../components/ColourDot';
import { Row } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { matchColourName } from '../../../domain/colours';
import { orderSwatches, resolveColour, type UnsavedItem } from '../../../domain/itemSuggestions';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/tokens';

interface Props {
  item: UnsavedItem;
  onChange: (colour: string) => void;
}

const SWATCH_GAP = 2;
const MAX_COLUMN_COUNT = 7;

export function ColourSwatches({ item, onChange }: Props): ReactElement {
  const selectedName = matchColourName(resolveColour(item));
  return (
    <Grid role="radiogroup" aria-label="Swatches" $gap={SWATCH_GAP} $wraps>
      {orderSwatches(item.detectedColours).map((name) => (
        <Swatch
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={name === selectedName}
          onPress={() => onChange(name)}
          $isSelected={name === selectedName}
        >
          <ColourDot colour={name} size={34} />
        </Swatch>
      ))}
    </Grid>
  );
}

const Grid = styled(Row)`
  max-width: ${MAX_COLUMN_COUNT * (MIN_TOUCH_SIZE + SWATCH_GAP)}px;
`;

const Swatch = styled(Touchable)<{ $isSelected: boolean }>`
  width: ${MIN_TOUCH_SIZE}px;
  height: ${MIN_TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
  border-width: 2px;
  border-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colours.primary : 'transparent')};
  border-radius: ${RADIUS.full}px;
`;
