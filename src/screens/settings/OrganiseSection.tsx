import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { getArchivedItems } from '../../domain/archive';
import { useAppData } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { CurrencyRow } from './CurrencyRow';

export function OrganiseSection(): ReactElement {
  const navigation = useAppNavigation();
  const archivedCount = useAppData((data) => getArchivedItems(data.items).length);
  return (
    <Section title="Your wardrobe">
      <RowGroup>
        <ListRow
          icon="shirt-outline"
          label="Manage categories"
          onPress={() => navigation.navigate('Categories')}
        />
        <ListRow
          icon="wine-outline"
          label="Manage occasions"
          onPress={() => navigation.navigate('Labels', { kind: 'occasions' })}
        />
        <ListRow
          icon="pricetags-outline"
          label="Manage tags"
          onPress={() => navigation.navigate('Labels', { kind: 'tags' })}
        />
        <ListRow
          icon="cube-outline"
          label="Manage locations"
          onPress={() => navigation.navigate('Labels', { kind: 'location' })}
        />
        <ListRow
          icon="unlink-outline"
          label="Pairing rules"
          onPress={() => navigation.navigate('PairingRules')}
        />
        <ListRow
          icon="archive-outline"
          label="Archive"
          value={archivedCount > 0 ? String(archivedCount) : undefined}
          onPress={() => navigation.navigate('Archive')}
        />
        <CurrencyRow />
      </RowGroup>
    </Section>
  );
}
