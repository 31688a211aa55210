import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ColourToken } from '../theme/tokens';
import { Row } from './layout';
import { Text } from './Text';
import { getNameLineCount } from './tileFrames';

interface Props {
  title: string;
  /** Undefined omits the second line. */
  detail?: string;
  detailColour?: ColourToken;
  /** Shown before `detail`. */
  leading?: ReactNode;
}

/** At a larger scale, a single word is wider than a tile. */
const MAX_FONT_SCALE = 1.5;

/** The text below the picture of a grid tile. */
export function GridCaption({
  title,
  detail,
  detailColour = 'textMuted',
  leading,
}: Props): ReactElement {
  return (
    <Container>
      <Text
        variant="label"
        numberOfLines={getNameLineCount()}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
      </Text>
      {detail !== undefined && (
        <Row $gap={5}>
          {leading}
          <Text
            variant="caption"
            colour={detailColour}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {/* A space keeps the line's height, so that every tile is as tall. */}
            {detail || ' '}
          </Text>
        </Row>
      )}
    </Container>
  );
}

const Container = styled.View`
  gap: 2px;
  padding: 0 2px;
`;
