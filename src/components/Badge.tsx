import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { getColour, RADIUS, type ColourToken } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  colour?: ColourToken;
  icon?: IconName;
}

/** A read-only tag. */
export function Badge({ label, colour = 'primary', icon }: Props): ReactElement {
  return (
    <Pill>
      {icon && <Icon name={icon} size={13} colour={colour} />}
      <Text variant="label" colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pill>
  );
}

const Pill = styled.View`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  gap: 4px;
  max-width: 100%;
  margin: 2px 0;
  padding: 5px 11px;
  border-radius: ${RADIUS.full}px;
  background-color: ${getColour('surfaceMuted')};
`;
