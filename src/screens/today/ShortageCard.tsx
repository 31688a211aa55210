import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { GarmentIllustration } from '../../components/garments/GarmentIllustration';
import { Card, Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import type { GarmentIcon, GarmentRole } from '../../domain/garments';
import type { Shortage } from '../../domain/ideas/shortages';
import { useAppData } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getColour, RADIUS } from '../../theme/tokens';

interface Props {
  shortage: Shortage;
  /** Set when the user has locked pieces. */
  onUnlock?: () => void;
}

const ROLE_ICONS: Partial<Record<GarmentRole, GarmentIcon>> = {
  top: 'tshirt',
  bottom: 'trousers',
  outerwear: 'coat',
};

export function ShortageCard({ shortage, onUnlock }: Props): ReactElement {
  const navigation = useAppNavigation();
  const hasRules = useAppData((data) => data.pairingRules.length > 0);
  const { title, message, roles, categoryId } = shortage;
  const icons = roles.flatMap((role) => ROLE_ICONS[role] ?? []);
  return (
    <Card $gap={16} $padding={20}>
      <Pictures>
        {(icons.length > 0 ? icons : (['hanger'] as const)).map((icon) => (
          <Picture key={icon}>
            <GarmentIllustration icon={icon} colour={null} />
          </Picture>
        ))}
      </Pictures>
      <Column $gap={6}>
        <Text variant="heading" role="heading" isCentred>
          {title}
        </Text>
        <Text colour="textMuted" isCentred>
          {message}
        </Text>
      </Column>
      <Column>
        <Button
          label="Add an item"
          onPress={() => navigation.navigate('ItemEditor', { categoryId })}
        />
        {onUnlock && <Button label="Unlock pieces" variant="secondary" onPress={onUnlock} />}
        {hasRules && roles.length === 0 && (
          <Button
            label="Pairing rules"
            variant="secondary"
            onPress={() => navigation.navigate('PairingRules')}
          />
        )}
      </Column>
    </Card>
  );
}

const Pictures = styled(Row)`
  justify-content: center;
`;

const Picture = styled.View`
  flex-shrink: 1;
  width: 96px;
  height: 96px;
  padding: 14px;
  border-radius: ${RADIUS.tile}px;
  background-color: ${getColour('photoBackground')};
`;
